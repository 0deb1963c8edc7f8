import fs from 'node:fs';
import path from 'node:path';
import {decodeJwt} from 'jose';
import {ACCOUNT_DELETED_HEADER, type Session} from '../../../contract';
import {DAY} from '../../durations';
import type {PhotoStore} from '../../photos/PhotoStore';
import {sweep} from '../../sweeper';
import {
  advanceClock,
  newPhoto,
  startTestServer,
  stopTestServers,
  type TestServer,
} from '../../testing/testServer';

let server: TestServer;
let session: Session;
let store: PhotoStore;
beforeEach(async () => {
  server = await startTestServer();
  session = await server.signIn();
  store = Reflect.get(server.services.photos, 'store');
  await upload(session);
});
afterEach(stopTestServers);

const upload = async ({accessToken}: Session) =>
  server.api.upload(accessToken, await newPhoto());
const remove = async (token: string) =>
  (await server.api.call('DELETE /account', {token})).status;
const stored = () => server.storage.storedPhotos();
const rowsLeft = async () => {
  const tables = ['users', 'sessions', 'identities', 'photos'] as const;
  const {db} = server.services;
  const rows = tables.map(table => db.selectFrom(table).selectAll().execute());
  return (await Promise.all(rows)).flat();
};

test("photos, rows and every device's tokens go at once", async () => {
  const tablet = await server.signIn(session.user.email);
  await upload(tablet);
  expect(await remove(session.accessToken)).toBe(204);

  expect(await stored()).toEqual([]);
  expect(await rowsLeft()).toEqual([]);
  expect((await upload(tablet)).status).toBe(401);
  const json = {refreshToken: tablet.refreshToken};
  expect((await server.api.call('POST /auth/refresh', {json})).status).toBe(
    401,
  );
  const {dataDir} = server.storage;
  for (const file of fs
    .readdirSync(dataDir)
    .filter(name => name.includes('.'))) {
    const bytes = fs.readFileSync(path.join(dataDir, file));
    expect(bytes.includes(session.user.email)).toBe(false);
  }
});

test('the deletion token outlives the session', async () => {
  advanceClock(1000 * DAY);
  await sweep(server.services);
  // An S3 store refuses a request that is signed with a wrong date.
  jest.useRealTimers();
  expect(decodeJwt(session.deletionToken).exp).toBeUndefined();
  expect(await remove(session.accessToken)).toBe(401);
  expect(await remove(session.deletionToken)).toBe(204);
  expect(await stored()).toEqual([]);
});

test('a repeat never touches a new account with the same address', async () => {
  await remove(session.deletionToken);
  const successor = await server.signIn(session.user.email);
  await upload(successor);
  expect(await remove(session.deletionToken)).toBe(204);
  expect(await stored()).toHaveLength(1);
  expect((await upload(successor)).status).toBe(200);
});

test('the reply says whether anything was deleted', async () => {
  const tablet = await server.signIn(session.user.email);
  const answers = [];
  for (const {deletionToken: token} of [session, tablet]) {
    const {bytes, headers} = await server.api.call('DELETE /account', {token});
    answers.push([bytes.length, headers.get(ACCOUNT_DELETED_HEADER)]);
  }
  expect(answers).toEqual([
    [0, 'true'],
    [0, 'false'],
  ]);
});

test('an upload in flight leaves nothing behind', async () => {
  const {put} = store;
  jest.spyOn(store, 'put').mockImplementationOnce(async (id, jpeg) => {
    await remove(session.accessToken);
    await put(id, jpeg);
  });
  expect((await upload(session)).status).toBe(401);
  expect(await stored()).toEqual([]);
  expect(await rowsLeft()).toEqual([]);
});

test.each([
  ['a retry', () => remove(session.deletionToken)],
  ['the sweep', () => sweep(server.services)],
])('when the store fails, %s finishes the deletion', async (_name, finish) => {
  jest.spyOn(store, 'remove').mockRejectedValueOnce(new Error('unreachable'));
  expect(await remove(session.accessToken)).toBe(503);
  expect((await upload(session)).status).toBe(401);
  expect(await stored()).toHaveLength(1);
  await finish();
  expect(await stored()).toEqual([]);
  expect(await rowsLeft()).toEqual([]);
});
