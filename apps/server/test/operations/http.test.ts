import { describe, expect, it, onTestFinished } from 'vitest';
import { buildSubmission, TEST_PASSWORD } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/serverPerFile';

const server = await setUpTestServer();
const user = await server.signUp();

function sendRequest(path, { headers, ...options } = {}) {
  return fetch(server.url + path, {
    ...options,
    headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/json', ...headers },
  });
}

describe('a malformed request', () => {
  it.each([
    [400, 'bad_request', { body: '{"pax":' }],
    [400, 'bad_request', { body: '{"__proto__":{"pax":1}}' }],
    [413, 'payload_too_large', { body: JSON.stringify({ notes: 'x'.repeat(64 * 1024) }) }],
    [415, 'unsupported_media_type', { body: 'pax=1', headers: { 'content-type': 'text/plain' } }],
    [422, 'validation_failed', { body: '' }],
    [422, 'validation_failed', { body: '['.repeat(30_000) + ']'.repeat(30_000) }],
  ])('body gives %i %s', async (status, code, options) => {
    const response = await sendRequest('/prearrivals', { method: 'POST', ...options });
    expect([response.status, (await response.json()).code]).toEqual([status, code]);
  });

  it.each([
    ['/nowhere', 'not_found'],
    ['/prearrivals/not-a-uuid', 'not_found'],
    ['/stations/%00', 'not_found'],
    ['/stations/%E0%A4%A', 'bad_request'],
  ])('path %s gives %s', async (path, code) => {
    expect((await user.get(path)).body.code).toBe(code);
  });
});

describe('headers', () => {
  it.each(['/health', '/nowhere', '/prearrivals'])('of %s include the security headers', async (path) => {
    expect(Object.fromEntries((await server.anonymous.get(path)).headers)).toMatchObject({
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
      'strict-transport-security': expect.stringContaining('max-age='),
      'content-security-policy': expect.stringContaining('default-src'),
    });
  });

  it('answer a browser preflight without a token', async () => {
    const headers = { origin: 'https://ops.fbo.example', 'access-control-request-method': 'PATCH' };
    const response = await fetch(`${server.url}/prearrivals/1`, { method: 'OPTIONS', headers });
    expect(response.headers.get('access-control-allow-methods')).toContain('PATCH');
  });

  it('give 304 for an unchanged network', async () => {
    const etag = (await user.get('/network')).headers.get('etag');
    expect((await sendRequest('/network', { headers: { 'if-none-match': etag } })).status).toBe(304);
  });
});

describe('the log', () => {
  async function findLogEntries(response) {
    const listLines = () =>
      server.logLines.filter((line) => line.includes(response.headers.get('x-request-id')));
    await expect.poll(() => listLines().join('')).toContain('durationMs');
    return listLines().map((line) => JSON.parse(line));
  }

  it("has one entry under the response's request id", async () => {
    expect(await findLogEntries(await user.get('/stations/teb'))).toMatchObject([
      { req: { method: 'GET', route: '/stations/:id' }, status: 200 },
    ]);
  });

  it('names the cause of a failed query without personal data', async () => {
    await server.querySql('alter table trips add constraint always_fails check (false) not valid');
    onTestFinished(() => server.querySql('alter table trips drop constraint always_fails'));
    await user.get('/stations?q=PrivateSearch');

    const response = await user.post('/prearrivals', buildSubmission({ contactName: 'PrivateName' }));

    expect(JSON.stringify(await findLogEntries(response))).toContain('"code":"23514"');
    for (const personalText of ['Private', 'N123AB', user.email, user.token, TEST_PASSWORD]) {
      expect(server.logLines.join('') + JSON.stringify(response.body)).not.toContain(personalText);
    }
  });
});

describe('the API docs', async () => {
  const { paths } = (await server.anonymous.get('/docs/json')).body;

  it('describe a route by its schemas and guard', () => {
    const { security, requestBody, responses } = paths['/backoffice/prearrivals/{id}/status'].post;
    expect(security).toEqual([{ backOfficeKey: [] }]);
    expect(requestBody.content['application/json'].schema.required).toEqual(['id', 'version', 'status']);
    expect(Object.keys(responses)).toEqual(['200', 'default']);
  });

  it('show that only the health check and sign-in routes are public', () => {
    const publicPaths = Object.keys(paths).filter((path) =>
      Object.values(paths[path]).some((route) => !route.security),
    );
    expect(publicPaths.filter((path) => !path.startsWith('/auth/'))).toEqual(['/health']);
  });

  it('have a page whose scripts and styles all come from this server', async () => {
    const page = await fetch(`${server.url}/docs`);
    const assetUrls = [...(await page.text()).matchAll(/(?:src|href)="([^"]+)"/g)].map(
      ([, link]) => new URL(link, page.url),
    );
    expect(new Set(assetUrls.map((url) => url.origin))).toEqual(new Set([server.url]));
    for (const url of assetUrls) expect((await fetch(url, { method: 'HEAD' })).status).toBe(200);
  });
});
