import { DAY_MS } from '@planeside/domain/time';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../../test/support/serverPerFile';
import { postAnswer, postFlightEvent, submitTrip } from '../../../../test/support/tripSteps';
import { createKey, revokeKey } from '../../src/services/backOfficeKeys';

const server = await setUpTestServer();
const { database } = server.context;
const user = await server.signUp();
const backOffice = await server.createBackOffice();

const fetchTrip = async (trip) => (await user.get(`/prearrivals/${trip.id}`)).body;

async function listTripMessages(trip) {
  const { items } = (await user.get('/notifications')).body;
  return items.filter((message) => message.preArrivalId === trip.id);
}

describe('an answer', () => {
  it("stores the station's message with each old and new value", async () => {
    const trip = await submitTrip(user);
    await postAnswer(backOffice, trip, { status: 'changed', message: 'Van seats 3', changes: { pax: 3 } });
    expect((await fetchTrip(trip)).timeline[1]).toMatchObject({
      message: 'Van seats 3',
      changes: [{ field: 'pax', from: 4, to: 3 }],
    });
  });

  it.each([
    ['changes', { status: 'changed', changes: { passengers: 3 } }],
    ['changes.travel', { status: 'changed', changes: { travel: { room: 3 } } }],
    ['changes', { status: 'confirmed', changes: { pax: 3 } }],
    ['status', { status: 'cancelled' }],
    ['version', { version: undefined }],
  ])('is refused on %s for %j', async (field, answer) => {
    const { status, body } = await postAnswer(backOffice, await submitTrip(user), answer);
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });

  it("completes a trip once its ETA has passed on the server's clock", async () => {
    const trip = await submitTrip(user);
    server.clock.offsetMs = 2 * DAY_MS;
    expect((await postAnswer(backOffice, trip, { status: 'completed' })).body.status).toBe('completed');
  });
});

describe('a flight event', () => {
  it('outside the US is not recorded and adds no inbox message', async () => {
    const trip = await submitTrip(user, { stationId: 'syd' });
    expect((await postFlightEvent(backOffice, trip)).body).toEqual({ recorded: false });
    expect(await listTripMessages(trip)).toEqual([]);
  });
});

describe('simultaneous writes', () => {
  it.each([
    ['answer', postAnswer],
    ['flight event', postFlightEvent],
  ])('of one %s give one inbox message', async (_name, postRequest) => {
    const trip = await submitTrip(user);
    const responses = await Promise.all(
      Array.from({ length: 8 }, () => postRequest(backOffice, trip, { id: 'same' })),
    );
    expect(responses.map((response) => response.status)).toEqual(Array(8).fill(200));
    expect(await listTripMessages(trip)).toHaveLength(1);
  });

  it('never confirm a trip after its cancellation', { repeats: 7 }, async () => {
    const trip = await submitTrip(user);
    const [answer] = await Promise.all([
      postAnswer(backOffice, trip),
      user.post(`/prearrivals/${trip.id}/cancel`),
    ]);
    const timelineKinds = (await fetchTrip(trip)).timeline.map((entry) => entry.kind);
    expect([answer.status, timelineKinds]).toBeOneOf([
      [200, ['submitted', 'confirmed', 'cancelled']],
      [409, ['submitted', 'cancelled']],
    ]);
  });

  it('to one version have one winner', { repeats: 5 }, async () => {
    const trip = await submitTrip(user);
    const responses = await Promise.all([
      user.patch(`/prearrivals/${trip.id}`, { changeId: 'phone', version: 1, pax: 1 }),
      user.patch(`/prearrivals/${trip.id}`, { changeId: 'tablet', version: 1, pax: 2 }),
      postAnswer(backOffice, trip, { status: 'changed', changes: { pax: 3 } }),
    ]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409]);
    expect(await fetchTrip(trip)).toEqual(responses.find((response) => response.status === 200).body);
  });
});

describe('a key', () => {
  it.each([
    ['read', (client, trip) => client.get(`/backoffice/prearrivals/${trip.id}`)],
    ['answer', postAnswer],
    ['report on', postFlightEvent],
  ])("limited to a station can %s that station's trips only", async (_action, sendRequest) => {
    const sydneyOffice = await server.createBackOffice(['syd']);
    expect((await sendRequest(sydneyOffice, await submitTrip(user, { stationId: 'syd' }))).status).toBe(200);
    expect((await sendRequest(sydneyOffice, await submitTrip(user, { stationId: 'teb' }))).status).toBe(404);
  });

  it('is refused as soon as it is revoked', async () => {
    const client = await server.createBackOffice();
    await client.get('/backoffice/prearrivals');
    await revokeKey(database, client.keyName);
    expect((await client.get('/backoffice/prearrivals')).status).toBe(401);
  });

  it('is not interchangeable with a session token', async () => {
    expect((await user.get('/backoffice/prearrivals')).status).toBe(401);
    expect((await backOffice.get('/prearrivals')).status).toBe(401);
  });

  it('is not stored in readable form', async () => {
    expect(JSON.stringify(await server.querySql('select * from back_office_keys'))).not.toContain(
      backOffice.token,
    );
  });

  it.each([
    ['Unknown station id: nowhere.', 'new', ['teb', 'nowhere']],
    ['already exists', backOffice.keyName, []],
    ['A key name is one line', '', []],
    ['A key name is one line', 'two\nlines', []],
  ])('is not created: %s', async (message, name, stationIds) => {
    await expect(createKey(database, name, stationIds)).rejects.toThrow(message);
  });
});
