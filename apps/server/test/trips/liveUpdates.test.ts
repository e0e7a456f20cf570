import { describe, expect, it } from 'vitest';
import { createHttpClient } from '../../../../dev/httpClient';
import { TEST_PASSWORD } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/serverPerFile';
import { connectSocket, postAnswer, postFlightEvent, submitTrip } from '../../../../test/support/tripSteps';

const server = await setUpTestServer();
const backOffice = await server.createBackOffice();
// Writes go to the first instance and sockets to this one.
const { url } = await server.startInstance();

async function connectNewUser() {
  const user = await server.signUp();
  return { user, ...(await connectSocket(url, user.token)) };
}

/** Events arrive in commit order, so this one shows that every earlier event has been delivered. */
async function sendMarkerEvent(user) {
  const trip = await submitTrip(user);
  await postAnswer(backOffice, trip);
  return ['notification', expect.objectContaining({ preArrivalId: trip.id })];
}

describe('a socket on another instance', () => {
  it.each([
    ['an answer', (trip) => postAnswer(backOffice, trip)],
    [
      'an answer with the longest message',
      (trip) => postAnswer(backOffice, trip, { message: '確'.repeat(1000) }),
    ],
    ['a flight event', (trip) => postFlightEvent(backOffice, trip)],
  ])('receives the inbox row of %s', async (_name, sendUpdate) => {
    const { user, events } = await connectNewUser();
    await sendUpdate(await submitTrip(user));
    const [message] = (await user.get('/notifications')).body.items;
    await expect.poll(() => events).toEqual([['notification', message]]);
  });

  it("receives nothing of another user's trip", async () => {
    const { user, events } = await connectNewUser();
    await postAnswer(backOffice, await submitTrip(await server.signUp()));
    const markerEvent = await sendMarkerEvent(user);
    await expect.poll(() => events).toEqual([markerEvent]);
  });

  it('receives nothing from a station outside the US', async () => {
    const { user, events } = await connectNewUser();
    await postAnswer(backOffice, await submitTrip(user, { stationId: 'syd' }));
    const markerEvent = await sendMarkerEvent(user);
    await expect.poll(() => events).toEqual([markerEvent]);
  });

  it.each([
    ['no token', undefined],
    ['an unknown token', 'pss_unknown'],
    ['a token that is not text', { token: 1 }],
    ['a back-office key', backOffice.token],
  ])('is refused with %s', async (_name, token) => {
    await expect(connectSocket(url, token)).rejects.toThrow('unauthorized');
  });

  it('closes on sign-out', async () => {
    const { user, socket } = await connectNewUser();
    await user.post('/auth/logout');
    await expect.poll(() => socket.connected).toBe(false);
  });

  it("stays open when the user's other device signs out", async () => {
    const { user, events } = await connectNewUser();
    const { body } = await server.anonymous.post('/auth/login', {
      email: user.email,
      password: TEST_PASSWORD,
    });
    await createHttpClient(server.url, body.token).post('/auth/logout');
    const markerEvent = await sendMarkerEvent(user);
    await expect.poll(() => events).toEqual([markerEvent]);
  });
});

describe('after the event listener has lost its connection', () => {
  async function interruptListener() {
    const observer = await connectNewUser();
    await sendMarkerEvent(observer.user);
    await server.temporaryDatabase.terminateConnections();
    await expect.poll(() => observer.events).toContainEqual(['resync']);
    return observer;
  }

  it('a socket is told to resync and then receives events again', async () => {
    const { user, events } = await interruptListener();
    const markerEvent = await sendMarkerEvent(user);
    await expect.poll(() => events.slice(-2)).toEqual([['resync'], markerEvent]);
  });

  it('a socket closes if the end of its session was missed', async () => {
    const { user, socket } = await connectNewUser();
    await sendMarkerEvent(user);
    await server.querySql('delete from sessions where user_id = $1', [user.id]);
    await interruptListener();
    await expect.poll(() => socket.connected).toBe(false);
  });
});
