import {device, launchApp, signedInApp, wait} from '../../testing/runningApp';
import {signOut} from '../account';
import {importPhotos} from '../importing';
import {updateUser} from '../ledgerAccess';

describe('a slow fix', () => {
  const PLACED = {lat: 48.858, lng: 2.294};

  async function shootWithLocation() {
    const app = await signedInApp();
    await app.dispatch(updateUser({locationEnabled: true}));
    Object.assign(device, {
      place: {lat: 48.858372, lng: 2.294481},
      fixTakesMs: 50_000,
    });
    return {app, id: await app.shoot()};
  }

  test('holds nothing up, and is added to the waiting photo', async () => {
    const {app, id} = await shootWithLocation();
    expect(app.records().waiting[id]).toMatchObject({
      status: 'identified',
      lat: null,
    });
    await wait(50_000);
    expect(app.records().waiting[id]).toMatchObject({
      status: 'identified',
      ...PLACED,
    });
  });

  test('is added to a find that was saved meanwhile', async () => {
    const {app, id} = await shootWithLocation();
    await app.save(id);
    await wait(50_000);
    expect((await launchApp()).records().observations).toMatchObject([PLACED]);
  });

  test('is dropped when Location was switched off meanwhile', async () => {
    const {app, id} = await shootWithLocation();
    await app.dispatch(updateUser({locationEnabled: false}));
    await wait(50_000);
    expect(app.records().waiting[id].lat).toBeNull();
  });
});

describe('a pick from the gallery', () => {
  const WALK = Array.from({length: 60}, (_, at) => `walk-${at}`);
  const pick = (names: string[], options = {}) =>
    importPhotos(
      names.map(name => ({uri: name, name, byteCount: 1})),
      {allowRepeats: false, onProgress() {}, ...options},
    );

  test('sends 60 photos through the queue, whatever one bad file does', async () => {
    const app = await signedInApp();
    const report = await app.dispatch(
      pick([WALK[0], 'broken', ...WALK.slice(1)]),
    );
    await wait();
    expect(report.refused).toMatchObject([{file: {name: 'broken'}}]);
    expect(
      Object.values(app.records().waiting).map(({status}) => status),
    ).toEqual(WALK.map(() => 'identified'));
    expect(app.api.mostAtOnce).toBe(1);
  });

  test('notices a photo that is saved, waiting or chosen twice, and adds it only if asked', async () => {
    const first = await signedInApp();
    const [saved, waiting] = (await first.dispatch(pick(['a', 'b']))).addedIds;
    await wait();
    await first.save(saved);

    const app = await launchApp(first.api);
    const {addedIds, repeats} = await app.dispatch(pick(['a', 'b', 'c', 'c']));
    expect(repeats.map(({known}) => known.id)).toEqual([
      saved,
      waiting,
      ...addedIds,
    ]);
    const again = await app.dispatch(pick(['a'], {allowRepeats: true}));
    expect(again.addedIds).toHaveLength(1);
  });

  test('keeps what fitted on a full disk, and names the rest', async () => {
    const app = await signedInApp();
    const onProgress = (done: number) => done === 2 && (device.writesLeft = 0);
    const {addedIds, refused} = await app.dispatch(pick(WALK, {onProgress}));
    expect([addedIds.length, refused.length]).toEqual([2, 58]);
  });

  test('gives no photo to whoever signs in next', async () => {
    const app = await signedInApp();
    const importing = app.dispatch(pick(WALK));
    await app.dispatch(signOut());
    await app.signIn('ben');
    expect((await importing).refused.length).toBeGreaterThan(0);
    expect(app.records().waiting).toEqual({});
  });
});
