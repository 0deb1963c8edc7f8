import {device, launchApp, signedInApp, wait} from '../../testing/runningApp';
import {deleteObservation, discardWaiting} from '../../rules/deleting';
import {ApiError} from '../../services/api/ApiError';
import {signOut} from '../account';
import {addPhoto, retryPhotos} from '../finds';
import {updateUser} from '../ledgerAccess';
import {finishDiscard, remove} from '../removing';
import {connectionChanged} from '../slices/queue';

const fault = () => new ApiError('fault', {status: 500});

test('twenty photos taken offline cost no tries, then go one at a time', async () => {
  const app = await signedInApp();
  app.api.offline = true;
  for (let index = 0; index < 20; index++) {
    await app.shoot(`photo ${index}`);
  }
  await wait(600_000);
  const states = () =>
    new Set(
      Object.values(app.records().waiting).map(
        ({status, failures}) => `${status} ${failures}`,
      ),
    );
  expect(states()).toEqual(new Set(['pending 0']));
  expect(app.state().queue.obstacle).toBe('offline');

  Object.assign(app.api, {offline: false, delayMs: 100});
  app.dispatch(connectionChanged(true));
  await wait(4100);
  expect(states()).toEqual(new Set(['identified 0']));
  expect(app.api.mostAtOnce).toBe(1);
});

test('a timer sends the photo when the device wrongly says it is offline', async () => {
  const app = await signedInApp();
  app.dispatch(connectionChanged(false));
  app.api.offline = true;
  const id = await app.shoot();
  app.api.offline = false;
  await wait(10_000);
  expect(app.records().waiting[id].status).toBe('identified');
});

test('the third failure waits for a manual retry', async () => {
  const app = await signedInApp();
  app.api.errors.identify = [fault(), fault(), fault()];
  const id = await app.shoot();
  expect(app.records().waiting[id]).toMatchObject({
    status: 'pending',
    failures: 1,
  });
  await wait(600_000);
  expect(app.records().waiting[id]).toMatchObject({
    status: 'failed',
    failures: 3,
  });

  await app.dispatch(retryPhotos([id]));
  await wait();
  expect(app.records().waiting[id].status).toBe('identified');
  expect(app.api.calls.filter(route => route === 'uploadPhoto')).toHaveLength(
    1,
  );
});

test.each([
  [{status: 413}, 'tooLarge'],
  [{status: 422}, 'unreadable'],
  [{status: 403, code: 'quota_exceeded'}, 'quota'],
])('%j fails at once', async (details, failure) => {
  const app = await signedInApp();
  app.api.errors.uploadPhoto = [new ApiError('refused', details)];
  const id = await app.shoot();
  expect(app.records().waiting[id]).toMatchObject({status: 'failed', failure});
});

test('a busy server is left alone for as long as it asks, at no cost', async () => {
  const app = await signedInApp();
  app.api.errors.identify = Array(4).fill(
    new ApiError('busy', {retryAfterSeconds: 20}),
  );
  const id = await app.shoot();
  const callsSoFar = app.api.calls.length;
  app.dispatch(connectionChanged(true));
  await wait(19_000);
  expect(app.api.calls).toHaveLength(callsSoFar);
  await wait(70_000);
  expect(app.records().waiting[id]).toMatchObject({
    status: 'identified',
    failures: 0,
  });
});

test('a session that ends keeps the photo for the next sign-in', async () => {
  const app = await signedInApp();
  app.api.errors.uploadPhoto = [new ApiError('signedOut')];
  const id = await app.shoot();
  expect(app.state().session).toMatchObject({
    phase: 'signedOut',
    farewell: 'sessionEnded',
  });
  await app.signIn();
  await wait();
  expect(app.records().waiting[id]).toMatchObject({
    status: 'identified',
    failures: 0,
  });
});

test("switching accounts in mid-upload gives nobody another's photo", async () => {
  const app = await signedInApp();
  app.api.delayMs = 5000;
  const id = await app.shoot('from ann');
  app.api.delayMs = 0;
  await app.dispatch(signOut());
  await app.signIn('ben');
  const own = await app.shoot('from ben');
  await wait(60_000);
  expect(Object.keys(app.records().waiting)).toEqual([own]);
  expect([...app.api.photos]).toEqual([own]);

  await app.dispatch(signOut());
  await app.signIn('ann');
  await wait();
  expect(Object.values(app.records().waiting)).toMatchObject([
    {id, status: 'identified', photoKey: id},
  ]);
});

test('a photo discarded in mid-upload leaves the server too', async () => {
  const app = await signedInApp();
  app.api.delayMs = 1000;
  await app.dispatch(remove(discardWaiting, await app.shoot()));
  await wait(5000);
  expect(app.api.calls.slice(-2)).toEqual(['uploadPhoto', 'deletePhoto']);
  expect([app.api.photos.size, device.files.size]).toEqual([0, 0]);
  expect(app.records().removals).toEqual({});
});

test("a photo whose upload's reply was lost leaves the server on discard", async () => {
  const app = await signedInApp();
  const {uploadPhoto} = app.api;
  app.api.uploadPhoto = async (...request) => {
    await uploadPhoto(...request);
    throw new ApiError('unreachable');
  };
  const id = await app.shoot();
  expect(app.api.photos.size).toBe(1);
  await app.dispatch(finishDiscard(id));
  await wait(10_000);
  expect(app.api.photos.size).toBe(0);
});

test('discarding a photo that crawls lets the next one go at once', async () => {
  const app = await signedInApp();
  app.api.delayMs = 200_000;
  const discarded = await app.shoot('slow');
  app.api.delayMs = 0;
  const id = await app.shoot('next');
  await app.dispatch(finishDiscard(discarded));
  await wait();
  expect(app.records().waiting[id].status).toBe('identified');
  expect([...app.api.photos]).toEqual([id]);
});

test("a server's full disk is named, and costs the photo no try", async () => {
  const app = await signedInApp();
  app.api.errors.uploadPhoto = Array(5).fill(
    new ApiError('busy', {status: 503, code: 'storage_full'}),
  );
  const id = await app.shoot();
  expect(app.state().queue.obstacle).toBe('serverFull');
  await wait(60_000);
  expect(app.records().waiting[id]).toMatchObject({
    status: 'identified',
    failures: 0,
  });
});

test('a deletion made offline reaches the server after a restart', async () => {
  const app = await signedInApp();
  const id = await app.shoot();
  await app.save(id);
  app.api.offline = true;
  await app.dispatch(remove(deleteObservation, id));
  await wait();
  expect([app.api.photos.size, device.files.size]).toEqual([1, 0]);
  app.api.offline = false;
  await launchApp(app.api);
  expect(app.api.photos.size).toBe(0);
});

test('discarding a second copy keeps the first one on the server', async () => {
  const app = await signedInApp();
  const first = await app.shoot('same');
  await app.save(first);
  await app.dispatch(remove(discardWaiting, await app.shoot('same')));
  await wait();
  expect([...app.api.photos]).toEqual([first]);
});

test('a photo that the server has lost is uploaded again', async () => {
  const app = await signedInApp();
  app.api.errors.identify = [fault()];
  const id = await app.shoot();
  app.api.photos.clear();
  await wait(10_000);
  expect(app.records().waiting[id].status).toBe('identified');
});

test('a place needs consent, is rounded, and a gallery photo keeps its own', async () => {
  const app = await signedInApp();
  device.place = {lat: 48.858372, lng: 2.294481};
  const takenAt = '2020-06-01T10:00:00.000Z';
  const abroad = {uri: 'old', takenAt, place: {lat: -33.85678, lng: 151.2153}};
  const added = async (...args: Parameters<typeof addPhoto>) => {
    const id = await app.dispatch(addPhoto(...args));
    await wait();
    return app.records().waiting[id];
  };

  expect(await added({uri: 'a'}, 'camera')).toMatchObject({
    lat: null,
    lng: null,
  });
  expect(await added(abroad, 'gallery')).toMatchObject({lat: null, takenAt});
  expect(app.api.identifyRequests.filter(request => 'lat' in request)).toEqual(
    [],
  );

  await app.dispatch(updateUser({locationEnabled: true}));
  expect(await added({uri: 'b'}, 'gallery')).toMatchObject({lat: null});
  expect(await added(abroad, 'gallery')).toMatchObject({
    lat: -33.857,
    lng: 151.215,
  });
  expect(await added({uri: 'c'}, 'camera')).toMatchObject({
    lat: 48.858,
    lng: 2.294,
  });
  expect(app.api.identifyRequests.at(-1)).toMatchObject({
    lat: 48.858,
    lng: 2.294,
  });
});

test('a place is not sent once consent has been withdrawn', async () => {
  const app = await signedInApp();
  device.place = {lat: 1, lng: 2};
  await app.dispatch(updateUser({locationEnabled: true}));
  app.api.offline = true;
  const id = await app.shoot();
  await app.dispatch(updateUser({locationEnabled: false}));
  app.api.offline = false;
  await wait(10_000);
  expect(app.api.identifyRequests).toEqual([{photoKey: id, language: 'fr'}]);
});

test('a new photo is not called offline because a discarded one was', async () => {
  const app = await signedInApp();
  app.api.offline = true;
  await app.dispatch(remove(discardWaiting, await app.shoot()));
  await wait(60_000);
  Object.assign(app.api, {offline: false, delayMs: 1000});
  const id = await app.shoot();
  expect(app.state().queue).toMatchObject({activeId: id, obstacle: null});
});
