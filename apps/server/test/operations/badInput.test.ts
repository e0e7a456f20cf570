// A seeded fuzz of every route in the OpenAPI description, so that a new route is covered by itself.
import { randomUUID } from 'node:crypto';
import { REQUEST_FIELDS, toRequestChanges } from '@planeside/domain/requestChanges';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildSubmission, createEmail, TEST_PASSWORD } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/serverPerFile';
import { postAnswer, submitTrip, waitForTripMail } from '../../../../test/support/tripSteps';

const SEED = 20270108;

const server = await setUpTestServer({ environment: { RATE_LIMIT_FACTOR: '1000' } });
const backOffice = await server.createBackOffice();
const { paths } = (await server.anonymous.get('/docs/json')).body;
const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({ path, method, operation })),
);

const textArbitrary = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\u0000',
    'a\ud800',
    'a\r\nb',
    `'"\\%_{},`,
    'constructor',
    '😀'.repeat(40),
    'x'.repeat(1500),
  ),
  fc.constantFrom('0000-01-01T00:00Z', '9999-12-31T23:59:59-23:59', '2027-02-30T00:00Z', '2999-01-01T00:00Z'),
  fc.uuid().map((id) => `99999999999999_${id}`),
  fc.uuid(),
  fc.bigInt().map(String),
  fc.string({ unit: 'binary' }),
);
const valueArbitrary = fc.oneof(
  { arbitrary: textArbitrary, weight: 3 },
  fc.constantFrom(null, undefined, true, -1, 0, 1.5, 2 ** 31, 1e308, 5e-324),
  fc.array(textArbitrary, { maxLength: 3 }),
  fc.jsonValue({ maxDepth: 2 }),
);

const encodeText = (text) => encodeURIComponent(text.toWellFormed());

function expectNoServerError({ status, body }) {
  expect(status).toBeLessThan(500);
  if (status >= 400) expect(body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
}

/** Valid values for `fieldNames`, so that one bad field gets past the checks of the others. */
function buildValidBody(fieldNames) {
  const validValues = {
    ...buildSubmission(),
    email: createEmail(),
    password: TEST_PASSWORD,
    purpose: 'reset',
    code: '123456',
    changeId: randomUUID(),
    version: 1,
    status: 'changed',
    kind: 'delayed',
    time: new Date().toISOString(),
  };
  return Object.fromEntries(fieldNames.map((name) => [name, validValues[name]]));
}

it.each(routes.filter(({ operation }) => operation.parameters?.length))(
  '$method $path survives any path and query parameters',
  async ({ path, method, operation }) => {
    const client = path.startsWith('/backoffice') ? backOffice : await server.signUp();
    const property = fc.asyncProperty(
      fc.constantFrom(...operation.parameters),
      textArbitrary,
      async ({ name }, text) => {
        const url = `${path.replace(/\{.+?\}/g, () => encodeText(text))}?${name}=${encodeText(text)}`;
        expectNoServerError(await client[method](url));
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: 40 });
  },
);

it.each(routes.filter(({ operation }) => operation.requestBody))(
  '$method $path survives any value in a field or as the body',
  async ({ path, method, operation }) => {
    const user = await server.signUp();
    const client = path.startsWith('/backoffice') ? backOffice : user;
    const url = path.replace('{id}', (await submitTrip(user)).id);
    const { schema } = operation.requestBody.content['application/json'];
    const fieldNames = Object.keys((schema.anyOf?.[0] ?? schema).properties);

    const property = fc.asyncProperty(
      fc.constantFrom(...fieldNames),
      valueArbitrary,
      async (fieldName, value) => {
        expectNoServerError(await client[method](url, { ...buildValidBody(fieldNames), [fieldName]: value }));
        expectNoServerError(await client[method](url, value));
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: 40 });
  },
);

it('any value in a request field is refused, or else stored and mailed', async () => {
  const user = await server.signUp();
  const trips = [];
  const property = fc.asyncProperty(
    fc.constantFrom(...REQUEST_FIELDS),
    valueArbitrary,
    async (field, value) => {
      const changes = toRequestChanges([{ field, to: value }]);
      const trip = await submitTrip(user, { travel: { rooms: 1, carClass: 'SUV' } });
      trips.push(trip);
      expectNoServerError(
        await user.patch(`/prearrivals/${trip.id}`, { changeId: 'a', version: 1, ...changes }),
      );
      expectNoServerError(await postAnswer(backOffice, trip, { status: 'changed', changes }));
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 120 });

  for (const trip of trips) expect(await waitForTripMail(server, trip)).not.toHaveLength(0);
});
