import {device, launchApp, signedInApp, wait} from '../../testing/runningApp';
import {Mutex} from 'async-mutex';
import {BACKUP_KINDS, QUOTA_EXCEEDED} from '../../../contract';
import {deleteObservation, deleteSpecies} from '../../rules/deleting';
import {OWN} from '../../rules/ledger';
import {ApiError} from '../../services/api/ApiError';
import * as tabs from '../../services/device/tabs';
import {
  type App,
  backedUpApp,
  collect,
  findsIn,
  multiply,
  settle,
} from '../../testing/backedUpApp';
import {LADYBIRD, WASP} from '../../testing/fixtures';
import {chooseBackup, deleteBackup} from '../backup/choices';
import {
  selectIsBackupBehind,
  selectIsBackupUndecided,
} from '../backup/selectors';
import {remove} from '../removing';
import {createStore} from '../createStore';
import {launch} from '../launch';
import {updateUser} from '../ledgerAccess';
import {toggleFavourite} from '../species';
import formatOne from './format-1.json';

const LADYBIRD_ID = 'coccinella septempunctata';
const WASP_ID = 'vespula vulgaris';

const ownId = (app: App) => app.records().backup[OWN].id!;
const speciesIn = (app: App, id: string, backupId = ownId(app)) =>
  app.api.backups
    .records(backupId)
    .find(record => record.kind === 'species' && record.id === id)?.data;
const pointsIn = (app: App, backupId: string) =>
  app.api.backups.records(backupId).find(({kind}) => kind === 'user')?.data;

test('it asks after the first save, once, and sends nothing without a yes', async () => {
  const app = await signedInApp();
  expect(selectIsBackupUndecided(app.state())).toBe(false);
  await collect(app, LADYBIRD, 'first');
  expect(selectIsBackupUndecided(app.state())).toBe(true);
  await settle();
  await app.dispatch(chooseBackup(false));
  await collect(app, WASP, 'second');
  const again = await launchApp(app.api);
  await settle();
  expect(selectIsBackupUndecided(again.state())).toBe(false);
  expect(app.api.backups.steps).toEqual([]);
});

test('no place, consent or waiting photo leaves the device', async () => {
  const app = await signedInApp();
  await app.dispatch(updateUser({locationEnabled: true}));
  await app.dispatch(chooseBackup(true));
  await settle();
  expect(app.api.backups.list()).toEqual([]);
  device.place = {lat: 48.858, lng: 2.294};
  await collect(app, LADYBIRD, 'first');
  const waitingId = await app.shoot('unsaved');
  await settle();

  expect(app.records().observations).toMatchObject([device.place]);
  const sent = app.api.backups.steps.join();
  expect(sent).not.toMatch(/"lat"|"lng"|48\.858|Enabled|example\.com|PhotoUri/);
  expect(sent).not.toContain(waitingId);
  const kinds = app.api.backups.records(ownId(app)).map(({kind}) => kind);
  expect(new Set(kinds)).toEqual(new Set(BACKUP_KINDS));
  expect(app.records().backup[OWN].completedAt).not.toBeNull();
});

test('what format 1 stored is backed up, with the photos that the server lacks', async () => {
  Object.entries(formatOne).forEach(([key, value]) =>
    // The sample's photo keys are the fake's, with a colon that no real one has.
    device.values.set(key, JSON.stringify(value).replace('ann:', 'ann-')),
  );
  const app = await launchApp();
  const finds = app.records().observations;
  finds.forEach(find => device.files.set(find.localPhotoUri, find.id));
  expect(selectIsBackupUndecided(app.state())).toBe(true);
  await app.dispatch(chooseBackup(true));
  await settle();
  expect(findsIn(app.api, ownId(app))).toEqual(finds.map(({id}) => id).sort());
  for (const {id, photoKey} of finds) {
    expect(app.api.photoContents.get(photoKey)).toBe(id);
  }
});

test('a large collection goes in small steps, and then a save costs as little as before', async () => {
  const {app, backupId} = await backedUpApp();
  const costOfSave = async (photo: string) => {
    const id = await app.shoot(photo);
    device.bytesWritten = 0;
    await app.save(id);
    const written = device.bytesWritten;
    await settle();
    return [written, app.api.backups.steps.at(-1)!.length];
  };
  const small = await costOfSave('fourth');
  await app.dispatch(chooseBackup(false));
  await multiply(app, 500);
  expect(app.records().unsent).toEqual({});
  await app.dispatch(chooseBackup(true));
  await settle();
  expect(app.api.backups.steps.length).toBeGreaterThan(6);
  expect(app.api.backups.list()).toMatchObject([
    {id: backupId, finds: 504, isComplete: true},
  ]);
  expect(await costOfSave('fifth')).toEqual(small);
});

test('a new photo calls a step off, and the step follows it', async () => {
  const {app, backupId} = await backedUpApp();
  app.api.delayMs = 5000;
  await app.dispatch(toggleFavourite(WASP_ID));
  await wait(1000);
  app.api.calls.length = 0;
  const {length} = app.api.backups.steps;
  await app.shoot('urgent');
  await wait(9000);
  expect(app.api.calls).toEqual(['uploadPhoto', 'identify']);
  expect(app.api.backups.steps).toHaveLength(length);
  await settle();
  expect(speciesIn(app, WASP_ID, backupId)).toMatchObject({favourite: true});
});

test('a change during a step is sent by the next', async () => {
  const {app} = await backedUpApp();
  app.api.delayMs = 5000;
  await app.dispatch(toggleFavourite(WASP_ID));
  await wait(1000);
  await app.dispatch(toggleFavourite(WASP_ID));
  await settle();
  expect(speciesIn(app, WASP_ID)).toMatchObject({favourite: false});
  expect(selectIsBackupBehind(app.state())).toBe(false);
});

test('after a lost reply, a find deleted since is still removed', async () => {
  const {app, ids, backupId} = await backedUpApp();
  app.api.backups.repliesToLose = 1;
  const id = await collect(app, WASP, 'fourth');
  await wait(1000);
  expect(findsIn(app.api, backupId)).toContain(id);
  await app.dispatch(remove(deleteObservation, id));
  await settle();
  expect(app.api.backups.list()).toHaveLength(1);
  expect(findsIn(app.api, backupId)).toEqual(ids.sort());
});

test('deleting while it is off reaches the backup once it is on', async () => {
  const {app, ids, backupId} = await backedUpApp();
  await app.dispatch(chooseBackup(false));
  await app.dispatch(remove(deleteSpecies, LADYBIRD_ID));
  await app.dispatch(remove(deleteSpecies, WASP_ID));
  const again = await collect(app, WASP, 'fourth');
  await settle();
  expect(findsIn(app.api, backupId)).toEqual(ids.sort());
  await app.dispatch(chooseBackup(true));
  await settle();
  expect(findsIn(app.api, backupId)).toEqual([again]);
  expect(speciesIn(app, LADYBIRD_ID)).toBeUndefined();
  expect(app.api.backups.list()).toMatchObject([{species: 1}]);
});

test('killed at any write, it ends with one whole backup', async () => {
  let finished = false;
  for (let writes = 0; !finished; writes++) {
    device.reset();
    const {app, ids, backupId} = await backedUpApp();
    const id = await app.shoot('fourth');
    device.writesLeft = writes;
    await app.save(id).catch(() => undefined);
    await wait(1000);
    finished = device.writesLeft > 0;
    device.writesLeft = Infinity;
    await (await launchApp(app.api)).save(id);
    await settle();
    expect(app.api.backups.list()).toHaveLength(1);
    expect(findsIn(app.api, backupId)).toEqual([...ids, id].sort());
  }
});

test('records that were lost or damaged stay in the backup', async () => {
  const {app, ids, backupId} = await backedUpApp();
  device.values.delete(`account/ann/observations/${ids[0]}`);
  device.values.set(`account/ann/observations/${ids[2]}`, '{"version":1,"da');
  device.values.delete(`account/ann/species/${WASP_ID}`);
  const damaged = await launchApp(app.api);
  await damaged.dispatch(chooseBackup(true));
  await settle();
  expect(findsIn(app.api, backupId)).toEqual(ids.sort());
  expect(app.api.backups.list()).toMatchObject([{species: 2}]);
});

test('a device that lost its points begins a backup of its own', async () => {
  const {app, backupId} = await backedUpApp();
  const {points} = app.records().user[OWN];
  device.values.delete('account/ann/user/own');
  const damaged = await launchApp(app.api);
  await settle();
  expect(pointsIn(app, backupId)).toEqual({points});
  expect(pointsIn(app, ownId(damaged))).toEqual({points: 0});
});

test('a stale copy of a device gets a backup of its own', async () => {
  const {app, ids, backupId} = await backedUpApp();
  const copy = new Map(device.values);
  const newer = await collect(app, WASP, 'fourth');
  await settle();
  device.values.clear();
  copy.forEach((value, key) => device.values.set(key, value));
  const stale = await launchApp(app.api);
  await stale.dispatch(remove(deleteObservation, ids[0]));
  await settle();
  expect(findsIn(app.api, backupId)).toEqual([...ids, newer].sort());
  expect(findsIn(app.api, ownId(stale))).toEqual(ids.slice(1).sort());
});

test('two tabs share one backup', async () => {
  const lock = jest
    .spyOn(tabs, 'createStorageLock')
    .mockReturnValue(new Mutex());
  const {app, backupId} = await backedUpApp();
  app.api.delayMs = 300;
  await multiply(app, 300);
  await wait(600);
  const other = createStore(app.api);
  lock.mockRestore();
  void other.dispatch(launch());
  await wait(100);
  await other.dispatch(toggleFavourite(WASP_ID));
  await settle();
  expect(app.api.backups.list()).toMatchObject([{id: backupId, finds: 303}]);
  expect(speciesIn(app, WASP_ID)).toMatchObject({favourite: true});
});

test('a server that lost everything gets it again, photos included', async () => {
  const {app, ids} = await backedUpApp();
  app.api.backups.kept.clear();
  app.api.photos.clear();
  await app.dispatch(toggleFavourite(WASP_ID));
  await settle();
  expect(findsIn(app.api, ownId(app))).toEqual(ids.sort());
  expect(app.api.photos.size).toBe(3);
});

test('a full backup says so, stops asking, and goes on after a deletion', async () => {
  const {app, ids, backupId} = await backedUpApp();
  app.api.backups.maxRecords = app.api.backups.records(backupId).length;
  const id = await collect(app, WASP, 'fourth');
  await settle();
  const {length} = app.api.backups.steps;
  await settle();
  expect(app.state().backup.limit).toBe('records');
  expect(app.api.backups.steps).toHaveLength(length);
  await app.dispatch(remove(deleteObservation, ids[0]));
  await settle();
  expect(app.state().backup.limit).toBeNull();
  expect(findsIn(app.api, backupId)).toEqual([...ids.slice(1), id].sort());
});

test('the photo quota is told, and holds up no record', async () => {
  const {app} = await backedUpApp();
  const id = await collect(app, WASP, 'fourth');
  app.api.photos.clear();
  app.api.errors.uploadPhoto = [
    new ApiError('refused', {status: 403, code: QUOTA_EXCEEDED}),
  ];
  await settle();
  await app.dispatch(toggleFavourite(WASP_ID));
  await settle();
  expect(app.state().backup.limit).toBe('photos');
  expect(speciesIn(app, WASP_ID)).toMatchObject({favourite: true});
  await launchApp(app.api);
  await settle();
  const {photoKey} = app.records().observations.find(one => one.id === id)!;
  expect(app.api.photos).toContain(photoKey);
});

test('a backup goes only as it was confirmed, and its device then stops', async () => {
  const {app} = await backedUpApp();
  const [seen] = app.api.backups.list();
  await collect(app, WASP, 'fourth');
  await settle();
  await expect(app.dispatch(deleteBackup(seen))).rejects.toThrow('409');
  await app.dispatch(deleteBackup(app.api.backups.list()[0]));
  await collect(app, WASP, 'fifth');
  await settle();
  expect(app.api.backups.list()).toEqual([]);
  expect(app.records().backup[OWN]).toMatchObject({
    isOn: false,
    completedAt: null,
  });
  expect(app.records().observations).toHaveLength(5);
});
