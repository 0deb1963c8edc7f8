import {randomBytes, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import sharp from 'sharp';
import {
  MAX_UPLOAD_BYTES,
  QUOTA_EXCEEDED,
  type Session,
} from '../../../contract';
import {MINUTE} from '../../durations';
import type {Caller} from '../../http/Caller';
import {BusyError} from '../../identification/Identifier';
import {sweep} from '../../sweeper';
import {photoForm} from '../../testing/ApiClient';
import {FORM_START, slowUpload} from '../../testing/slowUpload';
import {
  advanceClock,
  newPhoto,
  startTestServer,
  stopTestServers,
  type TestServer,
} from '../../testing/testServer';
import {waitFor} from '../../testing/waitFor';
import type {PhotoStore} from '../PhotoStore';

let server: TestServer;
let owner: Session;
let token: string;
beforeEach(async () => {
  server = await startTestServer({env: {PHOTO_QUOTA: '3'}});
  owner = await server.signIn();
  token = owner.accessToken;
});
afterEach(stopTestServers);

const upload = async (photo?: Buffer) =>
  server.api.upload(token, photo ?? (await newPhoto()));
const identify = (json: object, as = token) =>
  server.api.call('POST /identify', {
    token: as,
    json: {language: 'en', ...json},
  });
const stored = () => server.storage.storedPhotos();

test('a photo is stored without its metadata', async () => {
  const tagged = await sharp(await newPhoto())
    .withExif({
      IFD0: {Artist: 'A pupil'},
      IFD3: {GPSLatitude: '51/1 30/1 3230/100'},
    })
    .toBuffer();
  const {photoKey} = (await upload(tagged)).body;
  const [file] = await stored();
  expect(tagged.includes('A pupil')).toBe(true);
  expect(file.includes('A pupil')).toBe(false);
  expect((await sharp(file).metadata()).exif).toBeUndefined();

  const reply = await server.api.call(`GET /photos/${photoKey}`, {token});
  expect(reply.bytes.equals(file)).toBe(true);
  expect(reply.headers.get('content-type')).toBe('image/jpeg');
  expect(reply.headers.get('cache-control')).toBe('no-store');
});

test('a repeated upload is stored once, also at the same moment', async () => {
  const photo = await newPhoto();
  const replies = await Promise.all([1, 2, 3, 4].map(() => upload(photo)));
  replies.push(await upload(photo));
  expect(replies.map(({status}) => status)).toEqual(Array(5).fill(200));
  expect(new Set(replies.map(({body}) => body.photoKey)).size).toBe(1);
  expect(await stored()).toHaveLength(1);
});

test('only its owner can read, identify or delete a photo', async () => {
  const photo = await newPhoto();
  const {photoKey} = (await upload(photo)).body;
  const {accessToken: other} = await server.signIn();
  const call = (method: string, as?: string) =>
    server.api.call(`${method} /photos/${photoKey}`, {token: as});

  expect((await server.api.upload(other, photo)).body.photoKey).not.toBe(
    photoKey,
  );
  expect((await call('GET')).status).toBe(401);
  expect((await call('GET', other)).status).toBe(404);
  expect((await identify({photoKey}, other)).status).toBe(404);
  await call('DELETE', other);
  expect((await call('GET', token)).status).toBe(200);
});

test('deleting removes the file, and can be repeated', async () => {
  const {photoKey} = (await upload()).body;
  const remove = () => server.api.call(`DELETE /photos/${photoKey}`, {token});
  expect((await remove()).status).toBe(204);
  expect((await remove()).status).toBe(204);
  expect(await stored()).toEqual([]);
  expect((await identify({photoKey})).status).toBe(404);
});

test('the quota holds against simultaneous uploads', async () => {
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => upload()));
  const refused = replies.filter(({status}) => status === 403);
  expect(refused.map(({body}) => body.error)).toEqual([
    QUOTA_EXCEEDED,
    QUOTA_EXCEEDED,
  ]);
  expect(await stored()).toHaveLength(3);
});

test('so does the quota in bytes, which a deletion frees', async () => {
  const {api, signIn} = await startTestServer({env: {PHOTO_QUOTA_MB: '1'}});
  const {accessToken} = await signIn();
  const raw = {width: 900, height: 900, channels: 3} as const;
  const send = async () =>
    api.upload(
      accessToken,
      await sharp(randomBytes(900 * 900 * 3), {raw})
        .jpeg({quality: 90})
        .toBuffer(),
    );
  const [kept, refused] = (await Promise.all([send(), send()])).sort(
    (a, b) => a.status - b.status,
  );
  expect([kept.status, refused.body.error]).toEqual([200, QUOTA_EXCEEDED]);
  await api.call(`DELETE /photos/${kept.body.photoKey}`, {token: accessToken});
  expect((await send()).status).toBe(200);
});

describe('an upload that names its own key', () => {
  const uploadAs = async (key: string, signal?: AbortSignal) =>
    server.api.call(`POST /photos?key=${key}`, {
      token,
      signal,
      body: photoForm(await newPhoto()),
    });
  const remove = () => server.api.call('DELETE /photos/mine', {token});

  function whileStoring(happen: () => Promise<unknown>) {
    const store: PhotoStore = Reflect.get(server.services.photos, 'store');
    const {put} = store;
    jest.spyOn(store, 'put').mockImplementationOnce(async (id, jpeg) => {
      await put(id, jpeg);
      await happen();
    });
  }

  test('is stored once, and can be deleted without its reply', async () => {
    await uploadAs('mine');
    const first = await stored();
    expect((await uploadAs('mine')).body).toEqual({photoKey: 'mine'});
    expect(await stored()).toEqual(first);
    await remove();
    expect(await stored()).toEqual([]);
    expect((await uploadAs('..%2Fmine')).status).toBe(422);
  });

  test('is not kept when its deletion overtakes it', async () => {
    whileStoring(remove);
    expect((await uploadAs('mine')).body.error).toBe('upload_cancelled');
    expect(await stored()).toEqual([]);
    expect((await uploadAs('mine')).status).toBe(200);
  });

  test('is not kept once its sender has given up', async () => {
    const sender = new AbortController();
    const add = jest.spyOn(server.services.photos, 'add');
    whileStoring(async () => {
      sender.abort();
      await once(add.mock.calls[0][2]!.signal!, 'abort');
    });
    await expect(uploadAs('mine', sender.signal)).rejects.toBeDefined();
    await expect(add.mock.results[0].value).rejects.toThrow('given up');
    expect(await stored()).toEqual([]);
  });
});

test('5 MB is accepted and a byte more gets 413', async () => {
  const photo = await newPhoto();
  const padded = (size: number) => upload(Buffer.concat([photo], size));
  for (const size of [MAX_UPLOAD_BYTES + 1, MAX_UPLOAD_BYTES * 4]) {
    const {status, body} = await padded(size);
    expect([status, body.error]).toEqual([413, 'photo_too_large']);
  }
  expect(await stored()).toEqual([]);
  expect((await padded(MAX_UPLOAD_BYTES)).status).toBe(200);
});

test('what is not a readable photo gets 422', async () => {
  const photo = await newPhoto();
  for (const bytes of ['', 'text', '<svg ></svg>', photo.subarray(0, 900)]) {
    const {status, body} = await upload(Buffer.from(bytes));
    expect([status, body.error]).toEqual([422, 'unreadable_photo']);
  }
  expect(await stored()).toEqual([]);
});

test('a broken form gets its own 4xx', async () => {
  const status = async (body: BodyInit | undefined, type?: string) =>
    (
      await server.api.call('POST /photos', {
        token,
        body,
        headers: type ? {'content-type': type} : {},
      })
    ).status;
  expect(await status(photoForm(await newPhoto(), 'picture'))).toBe(422);
  expect(await status(FORM_START, 'multipart/form-data; boundary=x')).toBe(400);
  expect(await status('ab', 'multipart/form-data')).toBe(400);
  expect(await status('{}', 'application/json')).toBe(415);
  expect(await status(undefined)).toBe(415);
});

const stalledUpload = () => slowUpload(server.url, token);

test('uploads past the memory budget wait, and dropped ones free it', async () => {
  const stalled = Array.from({length: 33}, stalledUpload);
  const [refusal] = await Promise.race(
    stalled.map(one => once(one, 'response')),
  );
  stalled.forEach(one => one.destroy());
  expect([refusal.statusCode, refusal.headers['retry-after']]).toEqual([
    429,
    '3',
  ]);
  await waitFor('room', async () => (await upload()).status === 200, 1000);
  expect(await stored()).toHaveLength(1);
});

test('uploads dropped while their token is checked free it too', async () => {
  const {sessions} = server.services;
  const checks: ((caller: Caller) => void)[] = [];
  const check = jest
    .spyOn(sessions, 'callerOf')
    .mockImplementation(() => new Promise(resolve => checks.push(resolve)));
  const stalled = Array.from({length: 32}, stalledUpload);
  await waitFor('the uploads', () => checks.length === stalled.length);
  stalled.forEach(one => one.destroy());
  check.mockRestore();
  expect((await upload()).status).toBe(200);
  checks.forEach(finish => finish({userId: owner.user.id, sessionId: 'a'}));
  expect((await upload()).status).toBe(200);
});

test('the sweep removes an abandoned upload, but not one under way', async () => {
  await upload();
  const {db} = server.services;
  await db
    .updateTable('photos')
    .set({state: 'incoming', key: randomUUID()})
    .execute();
  await upload();
  await sweep(server.services);
  expect(await stored()).toHaveLength(2);
  advanceClock(6 * MINUTE);
  await sweep(server.services);
  expect(await stored()).toHaveLength(1);
});

test('identifying passes on the photo, language and place, and logs none', async () => {
  const {photoKey} = (await upload()).body;
  const reply = await identify({
    photoKey,
    language: 'fr-CA',
    lat: 0,
    lng: 2.3517,
  });
  expect(reply.body.isInsect).toBe(false);
  const [[photo, options]] = server.identify.mock.calls;
  expect(photo.equals((await stored())[0])).toBe(true);
  expect(options).toEqual({language: 'fr', place: {lat: 0, lng: 2.3517}});

  const requests = server.logs.filter(line => JSON.parse(line).reqId).join();
  expect(requests).toContain('/identify');
  const {refreshToken, user} = owner;
  for (const secret of [
    '2.3517',
    token,
    refreshToken,
    user.email,
    '127.0.0.1',
  ]) {
    expect(requests).not.toContain(secret);
  }
});

test('a busy model gives 429 with Retry-After', async () => {
  server.identify.mockRejectedValue(new BusyError(7));
  const {status, headers} = await identify((await upload()).body);
  expect([status, headers.get('retry-after')]).toEqual([429, '7']);
});

test('a reply that breaks the contract is sent as an error', async () => {
  server.identify.mockResolvedValue({
    isInsect: false,
    confidence: 2,
    lookedLike: null,
  });
  const {status, body} = await identify((await upload()).body);
  expect([status, body.error]).toEqual([500, 'server_error']);
});
