import {decodeJwt, UnsecuredJWT} from 'jose';
import {DAY, MINUTE} from '../../durations';
import {
  advanceClock,
  startTestServer,
  stopTestServers,
  type TestServer,
} from '../../testing/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => jest.useRealTimers());
afterAll(stopTestServers);

const refresh = (refreshToken: string) =>
  server.api.call('POST /auth/refresh', {json: {refreshToken}});
const isAccepted = async (token: string) =>
  (await server.api.call('DELETE /photos/none', {token})).status === 204;

test('an access token names its user and lasts 15 minutes', async () => {
  const {accessToken, refreshToken, user} = await server.signIn();
  expect(decodeJwt(accessToken).sub).toBe(user.id);
  expect(await isAccepted(accessToken)).toBe(true);
  advanceClock(15 * MINUTE);
  expect(await isAccepted(accessToken)).toBe(false);
  const {body} = await refresh(refreshToken);
  expect(await isAccepted(body.accessToken)).toBe(true);
});

test('no other token passes for an access token', async () => {
  const {accessToken, refreshToken, deletionToken} = await server.signIn();
  const unsigned = new UnsecuredJWT(decodeJwt(accessToken)).encode();
  for (const token of [refreshToken, deletionToken, unsigned]) {
    expect(await isAccepted(token)).toBe(false);
  }
  expect((await refresh(accessToken)).status).toBe(401);
  expect((await refresh(refreshToken.replace('.0.', '.1.'))).status).toBe(401);
  expect((await refresh(refreshToken)).status).toBe(200);
});

test('a refresh whose reply was lost can be repeated days later', async () => {
  const {refreshToken} = await server.signIn();
  await Promise.all([refresh(refreshToken), refresh(refreshToken)]);
  advanceClock(3 * DAY);
  const {body} = await refresh(refreshToken);
  expect(body.refreshToken).not.toBe(refreshToken);
  expect((await refresh(body.refreshToken)).status).toBe(200);
});

test('a refresh token whose successor was used ends the session', async () => {
  const first = await server.signIn();
  const {body: second} = await refresh(first.refreshToken);
  const {body: third} = await refresh(second.refreshToken);
  expect((await refresh(first.refreshToken)).status).toBe(401);
  expect((await refresh(third.refreshToken)).status).toBe(401);
  expect(await isAccepted(third.accessToken)).toBe(false);
});

test('a session ends after 180 days without use', async () => {
  const {refreshToken} = await server.signIn();
  advanceClock(181 * DAY);
  expect((await refresh(refreshToken)).status).toBe(401);
});

test('signing out ends that device at once, and no other', async () => {
  const leaving = await server.signIn();
  const staying = await server.signIn(leaving.user.email);
  const signOut = () =>
    server.api.call('POST /auth/sign-out', {
      json: {refreshToken: leaving.refreshToken},
    });
  expect((await signOut()).status).toBe(204);
  expect((await signOut()).status).toBe(204);
  expect(await isAccepted(leaving.accessToken)).toBe(false);
  expect((await refresh(leaving.refreshToken)).status).toBe(401);
  expect(await isAccepted(staying.accessToken)).toBe(true);
});

test("another server's tokens are worthless", async () => {
  const other = await startTestServer();
  const {deletionToken: token} = await other.signIn();
  expect((await server.api.call('DELETE /account', {token})).status).toBe(401);
});
