import { DAY_MS } from '@planeside/domain/time';
import { describe, expect, it } from 'vitest';
import { buildStation, buildSubmission, TEST_STATIONS } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/serverPerFile';

const server = await setUpTestServer({
  network: [...TEST_STATIONS, buildStation({ id: 'old', retired: true })],
});
const user = await server.signUp();

async function waitForStationMail(trip) {
  const pendingQuery = 'select from trip_changes where trip_id = $1 and is_mail_pending';
  await expect.poll(() => server.querySql(pendingQuery, [trip.id])).toHaveLength(0);
  return server.mail.messages.filter((mail) => mail.subject.includes(trip.reference));
}

describe('POST /prearrivals', () => {
  it('stores one trip and sends one mail for 20 simultaneous copies', async () => {
    const submission = buildSubmission();
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => user.post('/prearrivals', submission)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([...Array(19).fill(200), 201]);
    expect(await waitForStationMail(responses[0].body)).toHaveLength(1);
  });

  it('answers a retry after the ETA with the stored trip and no second mail', async () => {
    const submission = buildSubmission();
    await user.post('/prearrivals', submission);
    server.clock.offsetMs = 2 * DAY_MS;

    const retry = await user.post('/prearrivals', submission);

    expect(retry).toMatchObject({ status: 200, body: { id: submission.id, status: 'submitted' } });
    expect(await waitForStationMail(retry.body)).toHaveLength(1);
  });

  it('treats an upper-case id as the same id', async () => {
    const submission = buildSubmission();
    await user.post('/prearrivals', submission);
    expect((await user.post('/prearrivals', { ...submission, id: submission.id.toUpperCase() })).status).toBe(
      200,
    );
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

describe('station mail', () => {
  it('goes to the service contact with Reply-To set to the user', async () => {
    const { body: trip } = await user.post('/prearrivals', buildSubmission());
    expect(await waitForStationMail(trip)).toMatchObject([
      { recipients: ['teb.ops@fbo.example'], replyTo: user.email },
    ]);
  });

  it('describes the request', async () => {
    const fuel = { fuelType: 'JetA', fuelQty: 1200, fuelUnit: 'USG' };
    const [mail] = await waitForStationMail((await user.post('/prearrivals', buildSubmission(fuel))).body);
    expect(mail.text).toContain('Fuel: 1,200 USG Jet A');
  });

  it("escapes the user's text in HTML", async () => {
    const { body: trip } = await user.post('/prearrivals', buildSubmission({ notes: '<img src=x> & more' }));
    const [mail] = await waitForStationMail(trip);
    expect(mail.html).toContain('&lt;img src=x&gt; &amp; more');
  });

  it('lists what an amendment changed', async () => {
    const { body: trip } = await user.post('/prearrivals', buildSubmission());
    await user.patch(`/prearrivals/${trip.id}`, { changeId: 'a', version: 1, pax: 9 });
    const [, amendmentMail] = await waitForStationMail(trip);
    expect(amendmentMail.text).toContain('Passengers: 9 (was 4)');
  });

  it('follows in order after an outage', async () => {
    server.mail.setAvailable(false);
    const { body: trip } = await user.post('/prearrivals', buildSubmission());
    await expect.poll(() => server.logLines.join('')).toContain('job failed');
    server.mail.setAvailable(true);
    await user.post(`/prearrivals/${trip.id}/cancel`);

    const headings = (await waitForStationMail(trip)).map((mail) => mail.subject.split(':')[0]);
    expect(headings).toEqual(['Pre-arrival request', 'Cancelled request']);
  });
});
