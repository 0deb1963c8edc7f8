import {once} from 'node:events';
import {get} from 'node:http';
import fc from 'fast-check';
import {errorReplySchema} from '../../../contract';
import {
  newEmail,
  startTestServer,
  stopTestServers,
  type TestServer,
} from '../../testing/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(stopTestServers);

describe('bad input', () => {
  const json = {'content-type': 'application/json'};

  test.each([
    [400, 'POST /auth/refresh', {body: '{', headers: json}],
    [400, 'GET /species/%E0%A4%A', {}],
    [401, 'POST /identify', {json: {}}],
    [401, 'DELETE /account', {token: 'x'}],
    [404, 'GET /nowhere', {}],
    [413, 'POST /translate', {json: {text: 'a'.repeat(40_000)}}],
    [414, `GET /species/${'a'.repeat(200)}`, {}],
    [415, 'POST /auth/email-link', {body: '{"email":"a@example.org"}'}],
    [422, 'POST /auth/email-link', {json: {email: 'a@example.org\r\nBcc: b'}}],
    [422, 'POST /auth/email-link/verify', {}],
    [431, 'GET /health', {token: 'a'.repeat(20_000)}],
  ])('gets %d in the one shape', async (status, route, options) => {
    const reply = await server.api.call(route, options);
    expect(reply.status).toBe(status);
    expect(
      errorReplySchema.strict().safeParse(reply.body).error,
    ).toBeUndefined();
  });

  test('never gets a 5xx from any documented route', async () => {
    const {accessToken: token} = await server.signIn();
    const {paths} = (await server.api.call('GET /openapi.json')).body;
    const routes = Object.keys(paths).filter(path => paths[path].post);
    expect(routes).toHaveLength(11);
    const field = fc.constantFrom(
      ...'email code token attempt provider client refreshToken'.split(' '),
      ...'photoKey language lat lng text scientificName'.split(' '),
    );
    const value = fc.oneof(
      fc.jsonValue(),
      fc.string({unit: 'binary'}),
      fc.constantFrom('en', 'phone', '123456', '\0', 'a.b.c.d.e', newEmail()),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...routes),
        fc.oneof(fc.jsonValue(), fc.dictionary(field, value, {minKeys: 6})),
        async (path, body) => {
          const reply = await server.api.call(`POST ${path}`, {
            token,
            json: body,
          });
          expect(reply.status).toBeLessThan(500);
        },
      ),
      {seed: 1, numRuns: 300},
    );
  });
});

describe('the browser app', () => {
  test.each(['/', '/sign-in'])(
    '%s is its page, held to its origin',
    async path => {
      const {bytes, headers} = await server.api.call(`GET ${path}`);
      expect(bytes.toString()).toContain('The browser app');
      expect(headers.get('cache-control')).toBe('no-cache');
      const policy = headers.get('content-security-policy');
      expect(policy).toContain("default-src 'self'");
      expect(policy).not.toContain('upgrade-insecure-requests');
      expect(headers.has('strict-transport-security')).toBe(false);
    },
  );

  test('hashed files are compressed and cached for good', async () => {
    const {headers, bytes} = await server.api.call(
      'GET /bundle-0123456789abcdef0123456789abcdef.txt',
    );
    expect(bytes.toString()).toContain('Line 30');
    expect(headers.get('content-encoding')).toMatch(/gzip|br/);
    expect(headers.get('cache-control')).toContain('immutable');
  });
});

describe('without a mail server', () => {
  let local: TestServer;
  beforeAll(async () => {
    local = await startTestServer({env: {SMTP_URL: ''}});
  });

  test('the code goes to the terminal alone', async () => {
    const email = newEmail();
    const asked = await local.api.call('POST /auth/email-link', {
      json: {email},
    });
    expect(asked.body).toEqual({emailDelivery: 'terminal'});
    const [, code] = /^Code: (\d{6})$/m.exec(local.terminal.join('\n'))!;
    const {body} = await local.api.call('POST /auth/email-link/verify', {
      json: {email, code},
    });
    expect(body.user.email).toBe(email);
    expect(local.logs.join()).not.toMatch(/Code:|token=/);
  });

  test.each([
    [200, {host: 'localhost:8080'}],
    [200, {host: '[::1]:8080'}],
    [403, {host: 'rebound.example.org'}],
    [403, {'x-forwarded-for': '192.0.2.1'}],
    [403, {forwarded: 'for=192.0.2.1'}],
  ])('it answers %d to %j', async (status, headers) => {
    const request = get(`${local.url}/auth/options`, {headers});
    const [response] = await once(request, 'response');
    expect(response.resume().statusCode).toBe(status);
  });
});

describe('a proxy', () => {
  async function warningsWith(env: Record<string, string>, headers = {}) {
    const {api, logs} = await startTestServer({env});
    await api.call('GET /health', {headers});
    await api.call('GET /health', {headers});
    return logs.filter(line => line.includes('Set TRUST_PROXY')).length;
  }
  const relayed = {'x-forwarded-for': '192.0.2.1'};

  test.each([
    [1, {}, relayed],
    [1, {TRUST_PROXY: '10.0.0.1', PUBLIC_URL: 'http://school'}, relayed],
    [1, {PUBLIC_URL: 'https://example.org'}, {}],
    [0, {TRUST_PROXY: 'loopback', PUBLIC_URL: 'https://example.org'}, relayed],
    [0, {}, {}],
  ])('gets %d warnings with %j and %j', async (count, env, headers) => {
    expect(await warningsWith(env, headers)).toBe(count);
  });
});
