import { DAY_MS } from '@planeside/domain/time';
import { describe, expect, it } from 'vitest';
import { buildStation, buildSubmission, TEST_STATIONS } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/serverPerFile';
import { waitForTripMail } from '../../../../test/support/tripSteps';

const server = await setUpTestServer({
  network: [...TEST_STATIONS, buildStation({ id: 'old', retired: true })],
});
const user = await server.signUp();

describe('POST /prearrivals', () => {
  it('stores one trip and sends one mail for 20 simultaneous copies', async () => {
    const submission = buildSubmission();
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => user.post('/prearrivals', submission)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([...Array(19).fill(200), 201]);
    expect(await waitForTripMail(server, responses[0].body)).toHaveLength(1);
  });

  it('answers a retry after the ETA with the stored trip and no second mail', async () => {
    const submission = buildSubmission();
    await user.post('/prearrivals', submission);
    server.clock.offsetMs = 2 * DAY_MS;

    const retry = await user.post('/prearrivals', submission);

    expect(retry).toMatchObject({ status: 200, body: { id: submission.id, status: 'submitted' } });
    expect(await waitForTripMail(server, retry.body)).toHaveLength(1);
  });

  it('treats an upper-case id as the same id', async () => {
    const submission = buildSubmission();
    await user.post('/prearrivals', submission);
    expect((await user.post('/prearrivals', { ...submission, id: submission.id.toUpperCase() })).status).toBe(
      200,
    );
  });

  it('keeps text outside ASCII in the list and the mail', async () => {
    const notes = 'Zoë’s 寿司 😀 "quoted" \\u0000 \\é';
    const { body: trip } = await user.post('/prearrivals', buildSubmission({ notes }));
    expect((await user.get('/prearrivals')).body.items).toContainEqual({ ...trip, notes });
    expect((await waitForTripMail(server, trip))[0].text).toContain(notes);
  });

  it('generates an id when the body has none', async () => {
    const { body } = await user.post('/prearrivals', buildSubmission({ id: undefined }));
    expect((await user.get(`/prearrivals/${body.id}`)).status).toBe(200);
  });

  it.each([
    ['stationId', 'nowhere'],
    ['stationId', 'old'],
    ['etaUtc', '2027-06-01T10:00:00'],
    ['notes', 'a\u0000b'],
    ['notes', 'x'.repeat(2001)],
    ['fuelQty', '1,200'],
  ])('refuses an invalid %s on its field', async (field, value) => {
    const { status, body } = await user.post('/prearrivals', buildSubmission({ [field]: value }));
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });
});
