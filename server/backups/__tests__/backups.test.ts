import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {
  BACKUP_FULL,
  BACKUP_KINDS,
  type BackupRecord,
  MAX_BACKUP_MEGABYTES,
  type Session,
  STALE_BACKUP,
  UNKNOWN_BACKUP,
} from '../../../contract';
import {DAY} from '../../durations';
import {MEGABYTE} from '../../sizes';
import {sweep} from '../../sweeper';
import type {Reply} from '../../testing/ApiClient';
import {BackupDevice, NOON, savedFind} from '../../testing/backups';
import {onSharedBackends} from '../../testing/storage';
import {
  advanceClock,
  newPhoto,
  startTestServer,
  stopTestServers,
  type TestServer,
} from '../../testing/testServer';
import {MAX_ACCOUNT_MEGABYTES, MAX_BACKUPS} from '../sizeLimit';

let server: TestServer;
let session: Session;
let phone: BackupDevice;
beforeEach(async () => {
  server = await startTestServer();
  session = await server.signIn();
  phone = newDevice();
});
afterEach(stopTestServers);

const newDevice = ({accessToken} = session) =>
  new BackupDevice(server.api, accessToken);
const call = (route: string, token = session.accessToken) =>
  server.api.call(route, {token});
const list = async (token?: string) =>
  (await call('GET /backups', token)).body.backups;
const refusal = ({status, body}: Reply) => [status, body?.error];
const finds = (count: number, from = 0) =>
  Array.from({length: count}, (_, n) => savedFind(`find-${from + n}`));
const upload = async (): Promise<string> =>
  (await server.api.upload(session.accessToken, await newPhoto())).body
    .photoKey;
const photoCount = async () => (await server.storage.storedPhotos()).length;
const storedRecords = () =>
  server.services.db.selectFrom('backupRecords').selectAll().execute();

async function deleteBackup({id}: BackupDevice, query = '') {
  const {revision} = (await list()).find((one: any) => one.id === id);
  return call(`DELETE /backups/${id}?revision=${revision}${query}`);
}

async function collection(): Promise<BackupRecord[]> {
  const id = 'apis mellifera';
  const profile = (await call('GET /species/Apis%20mellifera')).body;
  const own = {favourite: true, firstSeenAt: NOON, catalogueVersion: null};
  return [
    {kind: 'user', id: 'own', data: {points: 15}},
    {
      kind: 'streak',
      id: 'own',
      data: {current: 1, best: 4, lastActiveDate: '2027-01-06'},
    },
    {kind: 'badges', id: 'b', data: {id: 'b', code: 'b', earnedAt: NOON}},
    {
      kind: 'challenges',
      id: 'daily',
      data: {
        id: 'daily',
        period: 'daily',
        kind: 'anyNew',
        target: '',
        titleKey: 'challengeTitles.anyNew',
        startsAt: NOON,
        endsAt: NOON,
        points: 10,
        status: 'completed',
        completedByObservationId: 'bee',
      },
    },
    {kind: 'discoveries', id, data: {discoveredAt: NOON}},
    {kind: 'species', id, data: {...profile, id, ...own}},
    savedFind('bee'),
  ];
}

test('another device of the account finds and restores every kind', async () => {
  const records = await collection();
  expect(records.map(({kind}) => kind)).toEqual(BACKUP_KINDS);
  await phone.send({put: records});
  const tablet = await server.signIn(session.user.email);

  const backups = await list(tablet.accessToken);
  expect(backups).toMatchObject([{id: phone.id, finds: 1, species: 1}]);
  expect(JSON.stringify(backups)).not.toContain(phone.after);
  expect(await newDevice(tablet).restore(phone.id)).toEqual(records);
  expect((await phone.page(phone.id, 'kind=streak')).body.records).toEqual([
    records[1],
  ]);
  expect(await list()).toEqual(backups);
});

test('coordinates, consents and waiting photos are never stored', async () => {
  const records = await collection();
  const secrets = {lat: 51.507, lng: -0.128, locationEnabled: true};
  const put = records.map(record => ({
    ...record,
    ...secrets,
    data: {...record.data, ...secrets},
  })) as BackupRecord[];
  await phone.send({put});
  expect(JSON.stringify(await storedRecords())).not.toMatch(/51\.507|Enabled/);
  expect(await phone.restore()).toEqual(records);

  const waiting = {...savedFind('a'), kind: 'waiting'} as any;
  expect((await phone.send({put: [waiting]})).status).toBe(422);
});

test("another account can't see, change or delete a backup", async () => {
  await phone.send({put: finds(1)});
  const other = await server.signIn();
  const intruder = Object.assign(phone.clone(), {token: other.accessToken});
  expect(await list(other.accessToken)).toEqual([]);
  expect((await intruder.page(phone.id)).status).toBe(404);
  expect((await intruder.send({remove: finds(1)})).status).toBe(404);
  await call(`DELETE /backups/${phone.id}?revision=2`, other.accessToken);
  expect((await call('GET /backups', 'x')).status).toBe(401);
  expect(await phone.restore()).toEqual(finds(1));
});

test('a step whose reply was lost can be repeated, also with more in it', async () => {
  for (const count of [1, 3]) {
    const {after, step} = phone;
    await phone.send({put: finds(count)});
    Object.assign(phone, {after, step});
    const {body} = await phone.send({put: finds(count + 1)});
    expect(body.backup.finds).toBe(count + 1);
  }
  expect(await phone.restore()).toEqual(finds(4));
});

test('neither an empty nor a stale device overwrites a backup', async () => {
  await phone.send({put: finds(2)});
  const stale = phone.clone();
  await phone.send({put: finds(1, 2)});
  const empty = Object.assign(newDevice(), {id: phone.id});
  for (const device of [stale, empty]) {
    const reply = await device.send({remove: finds(3)});
    expect(refusal(reply)).toEqual([409, STALE_BACKUP]);
  }
  await newDevice().send({put: finds(2)});
  expect(await list()).toMatchObject([{finds: 2}, {finds: 3}]);
  expect(await phone.restore()).toEqual(finds(3));
});

test('of two copies of a device that write at once, one wins whole', async () => {
  await phone.send({});
  // Two SQLite connections in one process would block each other's thread.
  const replica = onSharedBackends
    ? await startTestServer({storage: server.storage})
    : server;
  const twin = Object.assign(phone.clone(), {api: replica.api});
  const sent = [finds(20), finds(30, 20)];
  const replies = await Promise.all(
    [phone, twin].map((device, n) => device.send({put: sent[n]})),
  );
  const statuses = replies.map(({status}) => status);
  expect([...statuses].sort()).toEqual([200, 409]);
  expect(await twin.restore()).toEqual(sent[statuses.indexOf(200)]);
});

test('a restore that resumes misses nothing that changed meanwhile', async () => {
  for (let from = 0; from < 300; from += 100) {
    await phone.send({put: finds(100, from)});
  }
  const first = (await phone.page(phone.id)).body;
  expect(first.isLast).toBe(false);
  const changed = [savedFind('find-0', 'new'), savedFind('find-299', 'new')];
  await phone.send({put: changed, remove: finds(50, 1)});

  const rest = await phone.restore(phone.id, first.cursor);
  expect(new Set([...first.records, ...rest].map(({id}) => id)).size).toBe(300);
  expect(rest.slice(-2)).toEqual(changed);
});

test('any run of steps leaves the records and totals that it should', async () => {
  const find = fc
    .tuple(fc.constantFrom('a', 'é b', "c'/%", '__proto__'), fc.nat(3))
    .map(([id, photo]) => savedFind(id, `photo-${photo}`));
  const step = fc.record({put: fc.array(find), remove: fc.array(find)});
  await fc.assert(
    fc.asyncProperty(fc.array(step, {minLength: 1}), async steps => {
      const device = newDevice();
      const expected = new Map<string, BackupRecord>();
      for (const {put, remove} of steps) {
        remove.forEach(({id}) => expected.delete(id));
        put.forEach(record => expected.set(record.id, record));
        const {body} = await device.send({put, remove});
        const json = [...expected.values()].map(one => JSON.stringify(one));
        expect(body.backup).toMatchObject({
          finds: expected.size,
          bytes: Buffer.byteLength(json.join('')),
        });
      }
      const restored = await device.restore();
      expect(new Map(restored.map(one => [one.id, one]))).toEqual(expected);
    }),
    {seed: 1, numRuns: 15},
  );
});

test('a step that is too large, of another version or broken changes nothing', async () => {
  expect((await phone.send({put: finds(200)})).status).toBe(413);
  expect((await phone.send({version: 2 as 1})).status).toBe(422);
  expect((await phone.send({put: [savedFind('\0', 'a')]})).status).toBe(422);
  expect(await list()).toEqual([]);
});

describe('at the size limit', () => {
  const pretendBytes = ({id}: BackupDevice, megabytes: number) =>
    server.services.db
      .updateTable('backups')
      .set({bytes: megabytes * MEGABYTE})
      .where('id', '=', id)
      .execute();

  test('a backup refuses to grow, stays whole and can shrink', async () => {
    await phone.send({put: finds(2)});
    await pretendBytes(phone, MAX_BACKUP_MEGABYTES);
    const grown = await phone.send({put: finds(2, 2), remove: finds(1)});
    expect(refusal(grown)).toEqual([403, BACKUP_FULL]);
    expect(await phone.restore()).toEqual(finds(2));
    expect((await phone.send({remove: finds(1)})).status).toBe(200);
  });

  test("an account's backups count together", async () => {
    await phone.send({});
    await pretendBytes(phone, MAX_ACCOUNT_MEGABYTES);
    expect((await newDevice().send({put: finds(1)})).status).toBe(403);
    await deleteBackup(phone);
    expect((await newDevice().send({put: finds(1)})).status).toBe(200);
  });

  test('so does their number', async () => {
    await phone.send({});
    const {db} = server.services;
    const [row] = await db.selectFrom('backups').selectAll().execute();
    const copies = Array.from({length: MAX_BACKUPS - 1}, () => ({
      ...row,
      id: randomUUID(),
    }));
    await db.insertInto('backups').values(copies).execute();
    expect(refusal(await newDevice().send({}))).toEqual([403, BACKUP_FULL]);
    expect((await phone.send({put: finds(1)})).status).toBe(200);
  });
});

describe('a photo', () => {
  let key: string;
  let find: BackupRecord;
  beforeEach(async () => {
    key = await upload();
    find = savedFind('a', key);
    await phone.send({put: [find]});
  });

  test('that was deleted stays until no backup names it', async () => {
    const tablet = newDevice();
    await tablet.send({put: [find]});
    expect((await call(`DELETE /photos/${key}`)).status).toBe(204);
    await phone.send({put: [find]});
    await phone.send({remove: [find]});
    expect((await call(`GET /photos/${key}`)).status).toBe(200);
    await tablet.send({remove: [find]});
    expect(await photoCount()).toBe(0);
  });

  test('that was deleted goes with the last backup', async () => {
    await call(`DELETE /photos/${key}`);
    await deleteBackup(phone);
    expect(await photoCount()).toBe(0);
  });

  test('is never swept just because no backup names it', async () => {
    await phone.send({remove: [find]});
    await deleteBackup(phone);
    advanceClock(100 * DAY);
    await sweep(server.services);
    jest.useRealTimers();
    expect(await photoCount()).toBe(1);
  });

  test('goes with its backup on request, unless another names it', async () => {
    const shared = savedFind('b', await upload());
    await upload();
    await phone.send({put: [shared]});
    await newDevice().send({put: [shared]});
    await deleteBackup(phone, '&photos=delete');
    expect((await call(`GET /photos/${key}`)).status).toBe(404);
    expect(await photoCount()).toBe(2);
  });

  test('that the server lacks is asked for', async () => {
    const {body} = await phone.send({put: [find, savedFind('b', 'lost')]});
    expect(body.missingPhotos).toEqual(['lost']);
  });

  test('goes with the account, as do all backups', async () => {
    await newDevice().send({put: [find]});
    await call('DELETE /account');
    expect(await photoCount()).toBe(0);
    expect(await storedRecords()).toEqual([]);
    const successor = await server.signIn(session.user.email);
    expect(await list(successor.accessToken)).toEqual([]);
  });
});

test('a backup is deleted only as it was when the user confirmed', async () => {
  const {revision} = (await phone.send({put: finds(1)})).body.backup;
  await phone.send({remove: finds(1, 5)});
  const route = `DELETE /backups/${phone.id}`;
  expect((await call(route)).status).toBe(422);
  expect((await call(`${route}?revision=${revision}`)).status).toBe(409);
  expect((await deleteBackup(phone)).status).toBe(204);
  expect((await call(`${route}?revision=${revision}`)).status).toBe(204);

  expect(await storedRecords()).toEqual([]);
  expect(refusal(await phone.page(phone.id))).toEqual([404, UNKNOWN_BACKUP]);
  expect(refusal(await phone.send({}))).toEqual([404, UNKNOWN_BACKUP]);
});
