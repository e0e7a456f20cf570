import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { expect, it } from 'vitest';
import { requireSuccess } from '../../../../dev/httpClient';
import { buildSubmission } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/serverPerFile';

// Collected from Fastify itself, so a new route is walked without being listed here.
const routes = [];
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method: methods, url }) => {
    for (const method of [methods].flat()) {
      if (method !== 'OPTIONS' && !url.startsWith('/docs'))
        routes.push({ method, url, name: `${method} ${url}` });
    }
  });
});
const server = await setUpTestServer();

const PUBLIC_URLS = ['/health', '/auth/signup', '/auth/login', '/auth/codes', '/auth/reset'];
const isPublic = (route) => PUBLIC_URLS.includes(route.url);
const isBackOffice = (route) => route.url.startsWith('/backoffice/');
const listNames = (entries) => entries.map((entry) => entry.name);

const owner = await server.signUp();
const backOffice = await server.createBackOffice();
const trip = await requireSuccess(owner.post('/prearrivals', buildSubmission({ tailNumber: 'N1OWNER' })));
await requireSuccess(owner.put('/favorites/teb'));
await requireSuccess(
  backOffice.post(`/backoffice/prearrivals/${trip.id}/status`, {
    id: randomUUID(),
    version: 1,
    status: 'confirmed',
  }),
);
const [message] = (await owner.get('/notifications')).body.items;

/** Valid for every write that can name the owner's records, so that validation does not hide a missing check. */
const REQUEST_BODY = {
  ...buildSubmission({ id: trip.id, pax: 9 }),
  changeId: randomUUID(),
  version: 1,
  ids: [message.id],
};

/** Calls every route with the owner's ids. `getToken` runs for each, since some routes end the session. */
async function walkRoutes(getToken) {
  const results = [];
  for (const route of routes) {
    const path = route.url.replace(/:\w+/g, route.url.includes('prearrivals') ? trip.id : 'teb');
    const token = await getToken();
    const response = await fetch(server.url + path, {
      method: route.method,
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: ['GET', 'HEAD'].includes(route.method) ? undefined : JSON.stringify(REQUEST_BODY),
    });
    results.push({ ...route, status: response.status, text: await response.text() });
  }
  return results;
}

function readOwnerData() {
  const paths = ['/profile', '/prearrivals', '/favorites', '/notifications'];
  return Promise.all(paths.map((path) => requireSuccess(owner.get(path))));
}

const ownerDataBefore = await readOwnerData();
const otherUserResults = await walkRoutes(async () => (await server.signUp()).token);
const listAdmitted = (results) => listNames(results.filter((result) => result.status !== 401));

it('walks the routes of every group', () => {
  expect(listNames(routes)).toEqual(
    expect.arrayContaining(['GET /health', 'DELETE /account', 'GET /backoffice/prearrivals']),
  );
});

it('admits a request without a token to the public routes only', async () => {
  expect(listAdmitted(await walkRoutes(() => undefined))).toEqual(listNames(routes.filter(isPublic)));
});

it("admits a back-office key to no user's route", async () => {
  const expectedRoutes = routes.filter((route) => isPublic(route) || isBackOffice(route));
  expect(listAdmitted(await walkRoutes(() => backOffice.token))).toEqual(listNames(expectedRoutes));
});

it("admits a user's token to no back-office route", () => {
  expect(listAdmitted(otherUserResults)).toEqual(listNames(routes.filter((route) => !isBackOffice(route))));
});

it("answers 404 on every route of another user's trip", () => {
  const tripResults = otherUserResults.filter((result) => result.url.startsWith('/prearrivals/:id'));
  expect(new Set(tripResults.map((result) => result.status))).toEqual(new Set([404]));
});

it("shows another user none of the owner's data", () => {
  const ownerData = new RegExp(
    [owner.id, owner.email, trip.tailNumber, trip.reference, message.id].join('|'),
  );
  expect(listNames(otherUserResults.filter((result) => ownerData.test(result.text)))).toEqual([]);
});

it("lets no walk change the owner's data", async () => {
  expect(await readOwnerData()).toEqual(ownerDataBefore);
});
