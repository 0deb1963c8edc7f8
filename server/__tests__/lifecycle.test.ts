import {EventEmitter, once} from 'node:events';
import {sql} from 'kysely';
import {healthSchema} from '../../contract';
import {onSharedBackends} from '../testing/storage';
import {
  newEmail,
  newPhoto,
  startTestServer,
  stopTestServers,
  testStorage,
} from '../testing/testServer';
import {waitFor} from '../testing/waitFor';

afterEach(stopTestServers);

test('while the model loads, health says so and photos wait', async () => {
  const {api, signIn} = await startTestServer({modelLoaded: false});
  const {accessToken: token} = await signIn();
  const {photoKey} = (await api.upload(token, await newPhoto())).body;
  const json = {photoKey, language: 'en'};
  expect((await api.call('GET /health')).status).toBe(503);
  expect((await api.call('POST /identify', {token, json})).status).toBe(429);
});

test('sessions and photos outlive a restart', async () => {
  const before = await startTestServer();
  const {accessToken: token} = await before.signIn();
  const {photoKey} = (await before.api.upload(token, await newPhoto())).body;
  await before.close();
  const {api} = await startTestServer({storage: before.storage});
  expect((await api.call(`GET /photos/${photoKey}`, {token})).status).toBe(200);
  const health = healthSchema.parse((await api.call('GET /health')).body);
  expect(health.model).toBe('test double');
});

test('closing finishes the requests under way and takes no more', async () => {
  const {api, signIn, identify, close} = await startTestServer();
  const {accessToken: token} = await signIn();
  const {photoKey} = (await api.upload(token, await newPhoto())).body;
  const model = new EventEmitter();
  identify.mockImplementation(async () => (await once(model, 'answer'))[0]);
  const underWay = api.call('POST /identify', {
    token,
    json: {photoKey, language: 'en'},
  });
  await waitFor('the model', () => identify.mock.calls.length > 0);

  const closed = close();
  await waitFor(
    '503',
    async () => (await api.call('GET /health')).status === 503,
  );
  model.emit('answer', {isInsect: false, confidence: 1, lookedLike: null});
  expect((await underWay).status).toBe(200);
  await closed;
});

test('a port in use stops the start, by name', async () => {
  const {url} = await startTestServer();
  await expect(
    startTestServer({env: {PORT: new URL(url).port}}),
  ).rejects.toThrow(/PORT \d+ .* already in use/);
});

test('a database of a newer version is refused', async () => {
  const {services, storage} = await startTestServer();
  await sql`insert into kysely_migration values ('999-later', '2100')`.execute(
    services.db,
  );
  await expect(startTestServer({storage})).rejects.toThrow(/999-later/);
});

test('replicas share sign-in, guesses and photos', async () => {
  const storage = await testStorage();
  const start = () => startTestServer({storage});
  // Two SQLite connections in one process would block each other's thread.
  const [one, two] = onSharedBackends
    ? await Promise.all([start(), start()])
    : [await start(), await start()];
  const email = newEmail();
  const ask = async () => {
    await one.api.call('POST /auth/email-link', {json: {email}});
    return (await one.smtp.nextMail(email)).code;
  };
  const verify = ({api}: typeof one, code: string) =>
    api.call('POST /auth/email-link/verify', {json: {email, code}});

  const {accessToken: token} = (await verify(two, await ask())).body;
  const {photoKey} = (await one.api.upload(token, await newPhoto())).body;
  expect((await two.api.call(`GET /photos/${photoKey}`, {token})).status).toBe(
    200,
  );

  const code = await ask();
  for (const replica of [one, two, one, two, one, two]) {
    await verify(replica, code === '000000' ? '000001' : '000000');
  }
  expect((await verify(one, code)).status).toBe(401);
});

describe('an unfinished upload', () => {
  async function serverWithOne() {
    const server = await startTestServer();
    await server.api.upload(
      (await server.signIn()).accessToken,
      await newPhoto(),
    );
    await server.services.db
      .updateTable('photos')
      .set({state: 'incoming'})
      .execute();
    return server;
  }

  test('outlives a second start, on the same port or another', async () => {
    const {storage, url} = await serverWithOne();
    const env = {PORT: new URL(url).port};
    await expect(startTestServer({storage, env})).rejects.toThrow('PORT');
    await startTestServer({storage});
    expect(await storage.storedPhotos()).toHaveLength(1);
  });

  test('goes at a restart, unless there may be replicas', async () => {
    const {storage, close} = await serverWithOne();
    await close();
    await startTestServer({storage});
    expect(await storage.storedPhotos()).toHaveLength(onSharedBackends ? 1 : 0);
  });
});

(onSharedBackends ? test : test.skip)(
  'through PgBouncer, an idle transaction has a limit that stays within it',
  async () => {
    const {db} = (await startTestServer()).services;
    const show = sql`select current_setting('idle_in_transaction_session_timeout') as limit`;
    const inside = await db.transaction().execute(one => show.execute(one));
    expect(inside.rows).toEqual([{limit: '10s'}]);
    expect((await show.execute(db)).rows).toEqual([{limit: '0'}]);
  },
);
