import fs from 'node:fs';
import path from 'node:path';
import type {Session} from '../../../contract';
import {onSharedBackends} from '../../testing/storage';
import {
  startTestServer,
  stopTestServers,
  type TestServer,
} from '../../testing/testServer';
import {SECRET_FILE} from '../signingSecret';

let server: TestServer;
let session: Session;
beforeEach(async () => {
  server = await startTestServer();
  session = await server.signIn();
});
afterEach(stopTestServers);

const SIGNING_SECRET = 'another secret, of at least 32 characters';

async function restart(env = {}) {
  await server.close();
  server = await startTestServer({storage: server.storage, env});
}
const isSignedIn = async () =>
  (await server.api.call('GET /backups', {token: session.accessToken}))
    .status === 200;

test('after a change, the next sign-in can finish a pending deletion', async () => {
  await restart({SIGNING_SECRET});
  const remove = ({deletionToken: token}: Session) =>
    server.api.call('DELETE /account', {token});
  expect((await remove(session)).status).toBe(401);

  const again = await server.signIn(session.user.email);
  expect(again.user.id).toBe(session.user.id);
  expect((await remove(again)).headers.get('account-deleted')).toBe('true');
});

(onSharedBackends ? describe.skip : describe)('on SQLite', () => {
  const inDataDir = (name: string) => path.join(server.storage.dataDir, name);
  const file = () => inDataDir(SECRET_FILE);

  test.each([[{}], [{SIGNING_SECRET}]])(
    'a secret in the database moves out and leaves no trace, with %j',
    async env => {
      const value = fs.readFileSync(file(), 'utf8').trim();
      fs.rmSync(file());
      await server.services.db.updateTable('secrets').set({value}).execute();
      await restart(env);
      for (const name of ['database.sqlite', 'database.sqlite-wal']) {
        expect(fs.readFileSync(inDataDir(name)).includes(value)).toBe(false);
      }
      expect(fs.statSync(file()).mode.toString(8)).toMatch(/600$/);
      await restart();
      expect(await isSignedIn()).toBe(true);
    },
  );

  test('a missing or empty file stops the start, until it is back', async () => {
    const secret = fs.readFileSync(file());
    fs.rmSync(file());
    await expect(restart()).rejects.toThrow(`missing from ${file()}`);
    fs.writeFileSync(file(), '');
    await expect(restart()).rejects.toThrow('SIGNING_SECRET');
    fs.writeFileSync(file(), secret);
    await restart();
    expect(await isSignedIn()).toBe(true);
  });

  test('a new secret in the file signs everyone out', async () => {
    fs.writeFileSync(file(), SIGNING_SECRET);
    await restart();
    expect(await isSignedIn()).toBe(false);
  });
});
