import { DAY_MS, HOUR_MS } from '@planeside/domain/time';
import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../../dev/httpClient';
import { getTimeFromNow } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/serverPerFile';
import { postAnswer, submitTrip } from '../../../../test/support/tripSteps';

const server = await setUpTestServer();
const user = await server.signUp();
const backOffice = await server.createBackOffice();

// 35 trips share each ETA, so both page boundaries fall between equal times.
const etas = [1, 2, 3].map((dayCount) => getTimeFromNow(dayCount * DAY_MS));
const trips = [];
for (let index = 0; index < 105; index += 1) {
  const trip = await submitTrip(user, { etaUtc: etas[index % etas.length] });
  trips.push(await requireSuccess(postAnswer(backOffice, trip)));
}
trips.sort((left, right) => (left.etaUtc + left.id < right.etaUtc + right.id ? -1 : 1));

async function readPages(path, cursor = '') {
  const { items, nextCursor } = await requireSuccess(user.get(`${path}&cursor=${cursor}`));
  return nextCursor ? [items, ...(await readPages(path, nextCursor))] : [items];
}

it.each(['/prearrivals?', '/notifications?'])('%s has 50 items a page', async (path) => {
  expect((await readPages(path)).map((items) => items.length)).toEqual([50, 50, 5]);
});

it.each(['/prearrivals', '/notifications'])('%s refuses a malformed cursor', async (path) => {
  expect((await user.get(`${path}?cursor=12_x`)).body.fields).toEqual({
    cursor: 'Use the nextCursor of an earlier reply.',
  });
});

describe('the trip list', () => {
  it('is empty for a new user', async () => {
    expect((await (await server.signUp()).get('/prearrivals')).body).toEqual({ items: [] });
  });

  it('holds every trip once, latest first', async () => {
    expect((await readPages('/prearrivals?scope=all')).flat()).toEqual(trips.toReversed());
  });

  it('keeps a trip upcoming 11 hours past its ETA, earliest first', async () => {
    server.clock.offsetMs = DAY_MS + 11 * HOUR_MS;
    expect((await readPages('/prearrivals?scope=upcoming')).flat()).toEqual(trips);
  });

  it('counts a trip as past 13 hours after its ETA', async () => {
    server.clock.offsetMs = 2 * DAY_MS + 13 * HOUR_MS;
    expect((await readPages('/prearrivals?scope=past')).flat()).toEqual(trips.slice(0, 70).reverse());
  });
});

describe('the inbox', () => {
  it('holds every message once', async () => {
    const messages = (await readPages('/notifications?')).flat();
    expect(messages.map((message) => message.preArrivalId).sort()).toEqual(
      trips.map((trip) => trip.id).sort(),
    );
  });

  it("is not marked read by another user's request", async () => {
    const [message] = (await user.get('/notifications')).body.items;
    await (await server.signUp()).post('/notifications/read', { ids: [message.id] });
    expect((await user.get('/notifications')).body.unreadCount).toBe(105);
  });

  it.each([
    [undefined, 0],
    [{ ids: [] }, 1],
  ])('marked read with the body %j has %i unread', async (body, expectedCount) => {
    const reader = await server.signUp();
    await postAnswer(backOffice, await submitTrip(reader));
    await requireSuccess(reader.post('/notifications/read', body));
    expect((await reader.get('/notifications')).body.unreadCount).toBe(expectedCount);
  });
});
