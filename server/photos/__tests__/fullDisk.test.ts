import fs from 'node:fs/promises';
import {sql} from 'kysely';
import {STORAGE_FULL} from '../../../contract';
import {MINUTE} from '../../durations';
import type {Reply} from '../../testing/ApiClient';
import {BackupDevice, savedFind} from '../../testing/backups';
import {onSharedBackends} from '../../testing/storage';
import {
  advanceClock,
  newPhoto,
  startTestServer,
  stopTestServers,
  type TestServer,
} from '../../testing/testServer';

(onSharedBackends ? describe.skip : describe)('a full disk', () => {
  let server: TestServer;
  let token: string;
  beforeEach(async () => {
    server = await startTestServer();
    token = (await server.signIn()).accessToken;
  });
  afterEach(() => {
    jest.restoreAllMocks();
    return stopTestServers();
  });

  const upload = async () => server.api.upload(token, await newPhoto());
  const health = async () => {
    const {status, body} = await server.api.call('GET /health');
    return [status, body.storageIsFull];
  };
  async function expectFull({status, body, headers}: Reply) {
    expect([status, body.error]).toEqual([503, STORAGE_FULL]);
    expect(headers.get('retry-after')).toBe('60');
    expect(await health()).toEqual([200, true]);
  }

  test('is seen coming, while there is room to sign in and delete', async () => {
    const {photoKey} = (await upload()).body;
    const real = await fs.statfs(server.storage.dataDir);
    const statfs = jest.spyOn(fs, 'statfs');
    statfs.mockResolvedValue({...real, bavail: 10});
    await expectFull(await upload());
    expect((await server.signIn()).accessToken).toBeDefined();
    await server.api.call(`DELETE /photos/${photoKey}`, {token});
    expect(await server.storage.storedPhotos()).toEqual([]);

    statfs.mockRestore();
    expect(await health()).toEqual([200, false]);
    expect((await upload()).status).toBe(200);
  });

  test('in the middle of a photo leaves none of it', async () => {
    const {writeFile} = fs;
    jest.spyOn(fs, 'writeFile').mockImplementationOnce(async file => {
      await writeFile(file, 'half');
      throw Object.assign(new Error('no space'), {code: 'ENOSPC'});
    });
    await expectFull(await upload());
    expect(await server.storage.storedPhotos()).toEqual([]);
    advanceClock(MINUTE);
    expect(await health()).toEqual([200, false]);
  });

  test("in the middle of a backup's step leaves none of it", async () => {
    const device = new BackupDevice(server.api, token);
    await device.send({put: [savedFind('first')]});
    await sql`pragma max_page_count = 1`.execute(server.services.db);
    const put = Array.from({length: 100}, (_, n) => savedFind(`find-${n}`));
    await expectFull(await device.send({put}));
    expect(await device.restore()).toEqual([savedFind('first')]);
  });
});
