import {Kysely, Migrator} from 'kysely';
import {accountsAndPhotos} from '../database/migrations/accountsAndPhotos';
import {openPostgres} from '../database/postgres';
import {openSqlite} from '../database/sqlite';
import {openBucketStore} from '../photos/bucketStore';
import {openFolderStore} from '../photos/folderStore';
import {readSettings} from '../settings';
import {sweep} from '../sweeper';
import {BackupDevice, savedFind} from '../testing/backups';
import {
  startTestServer,
  stopTestServers,
  testStorage,
} from '../testing/testServer';
// Frozen: what a server at the first migration stored, and gave to a device.
import frozen from './format-001.json';

afterEach(stopTestServers);

const jpeg = Buffer.from(frozen.jpeg, 'base64');

async function storageOfFirstFormat() {
  const storage = await testStorage();
  const {bucket, databaseUrl, dataDir} = readSettings(storage.env);
  const db = new Kysely<any>(
    databaseUrl ? openPostgres(databaseUrl) : openSqlite(dataDir),
  );
  const first = {'001-accounts-and-photos': {up: accountsAndPhotos}};
  const provider = {getMigrations: async () => first};
  await new Migrator({db, provider}).migrateToLatest();
  for (const [table, row] of Object.entries(frozen.rows)) {
    await db.insertInto(table).values(row).execute();
  }
  await db.updateTable('sessions').set({refreshed_at: Date.now()}).execute();
  await db.destroy();
  const store = bucket ? openBucketStore(bucket) : openFolderStore(dataDir);
  await (await store).put(frozen.rows.photos.id, jpeg);
  return storage;
}

test('the first format opens whole, and signs nobody out', async () => {
  const storage = await storageOfFirstFormat();
  await (await startTestServer({storage})).close();
  const {api, services, signIn} = await startTestServer({storage});
  const {key, user_id: userId} = frozen.rows.photos;

  const json = {refreshToken: frozen.refreshToken};
  const token = (await api.call('POST /auth/refresh', {json})).body.accessToken;
  expect((await api.call(`GET /photos/${key}`, {token})).bytes).toEqual(jpeg);
  expect((await signIn(frozen.rows.users.email)).user.id).toBe(userId);

  const put = [savedFind('a', key)];
  const {body} = await new BackupDevice(api, token).send({put});
  expect(body.missingPhotos).toEqual([]);

  await sweep(services);
  expect(
    await services.db.selectFrom('photos').select('bytes').execute(),
  ).toEqual([{bytes: jpeg.length}]);

  await api.call('DELETE /account', {token: frozen.deletionToken});
  expect(await storage.storedPhotos()).toEqual([]);
});
