import {type OpenIdProvider, startOpenIdProvider} from '../../testing';
import {
  newEmail,
  startTestServer,
  stopTestServers,
  type TestServer,
} from '../../testing/testServer';

const FORM = {'content-type': 'application/x-www-form-urlencoded'};

let provider: OpenIdProvider;
let server: TestServer;
beforeAll(async () => {
  provider = await startOpenIdProvider();
  server = await startTestServer({env: provider.env});
});
afterAll(async () => {
  await provider.stop();
  await stopTestServers();
});

const start = (client = 'browser', id = 'school', {api} = server) =>
  api.call('POST /auth/social/start', {json: {provider: id, client}});

async function visitProvider(form: Record<string, string>, client?: string) {
  const {authorizationUrl, attempt} = (await start(client)).body;
  const callback = await provider.logIn(authorizationUrl, form);
  const forwarded = await fetch(callback, {redirect: 'manual'});
  const [page, token] = forwarded.headers.get('location')!.split('#social=');
  return {page, attempt, token};
}
const finish = (json: object) => server.api.call('POST /auth/social', {json});
const signIn = async (email: string) => finish(await visitProvider({email}));

test('the provider has a button', async () => {
  expect((await server.api.call('GET /auth/options')).body).toEqual({
    emailDelivery: 'email',
    providers: [{id: 'school', name: 'School'}],
  });
  expect((await start('browser', 'other')).status).toBe(404);
});

test('the answer goes back to the kind of app that asked', async () => {
  const form = {email: newEmail()};
  expect((await visitProvider(form)).page).toBe(`${server.url}/sign-in`);
  expect((await visitProvider(form, 'phone')).page).toBe(
    'insectencyclopedia://sign-in',
  );
});

test('a verified email joins the account with that address', async () => {
  const {user} = await server.signIn();
  expect((await signIn(user.email.toUpperCase())).body.user).toEqual(user);
  expect((await signIn(user.email.toUpperCase())).body.user).toEqual(user);
});

test('an unverified email neither joins nor makes an account', async () => {
  const {user} = await server.signIn();
  for (const email of [user.email, newEmail()]) {
    const {status, body} = await signIn(`unverified:${email}`);
    expect([status, body.error]).toEqual([403, 'email_not_verified']);
  }
});

test.each([
  'wrong-issuer',
  'wrong-audience',
  'wrong-nonce',
  'wrong-key',
  'expired',
])('an ID token is refused: %s', async fault => {
  expect((await signIn(`${fault}@example.org`)).status).toBe(401);
});

test('an answer works once, and only on the device that asked', async () => {
  const answer = await visitProvider({email: newEmail()});
  const {attempt} = (await start()).body;
  expect((await finish({...answer, attempt})).status).toBe(401);
  expect((await finish(answer)).status).toBe(200);
  expect((await finish(answer)).status).toBe(401);
  const code = new URLSearchParams(
    Buffer.from(answer.token, 'base64url').toString(),
  ).get('code');
  expect(server.logs.join()).not.toContain(code);
});

test('cancelling at the provider signs nobody in', async () => {
  expect((await finish(await visitProvider({cancel: 'yes'}))).status).toBe(401);
});

test('after deletion the same identity gets a new account', async () => {
  const email = newEmail();
  const {body: before} = await signIn(email);
  await server.api.call('DELETE /account', {token: before.accessToken});
  const {body: after} = await signIn(email);
  expect(after.user.id).not.toBe(before.user.id);
});

test('a broken provider gives 502, and does not stop the start', async () => {
  const env = {...provider.env, OIDC_SCHOOL_ISSUER: `${provider.issuer}/gone`};
  const reply = await start('browser', 'school', await startTestServer({env}));
  expect([reply.status, reply.body.error]).toEqual([502, 'provider_failed']);
});

test('email_verified may be the text "true", and not "false"', async () => {
  expect((await signIn('unverified:as-text@example.org')).status).toBe(403);
  expect((await signIn('as-text@example.org')).status).toBe(200);
});

describe('a provider that answers by form_post', () => {
  async function signInByForm(issuer: OpenIdProvider, env = {}) {
    const own = await startTestServer({env: {...issuer.env, ...env}});
    const started = await start('browser', 'school', own);
    const {authorizationUrl, attempt} = started.body;
    expect(authorizationUrl).toContain('response_mode=form_post');
    const email = newEmail();
    const answer = new URL(await issuer.logIn(authorizationUrl, {email}));
    const {status, headers} = await own.api.call(`POST ${answer.pathname}`, {
      body: String(answer.searchParams),
      headers: FORM,
    });
    expect(status).toBe(303);
    const [, token] = headers.get('location')!.split('#social=');
    const json = {attempt, token};
    const {body} = await own.api.call('POST /auth/social', {json});
    expect(body.user.email).toBe(email);
  }

  test('is noticed when it offers nothing else', async () => {
    const strict = await startOpenIdProvider('form_post');
    await signInByForm(strict).finally(strict.stop);
  });

  test('can be named by a setting', () =>
    signInByForm(provider, {OIDC_SCHOOL_RESPONSE_MODE: 'form_post'}));

  test('opens no other route to forms', async () => {
    const form = {body: 'email=a%40example.org', headers: FORM};
    const {status} = await server.api.call('POST /auth/email-link', form);
    expect(status).toBe(415);
  });
});
