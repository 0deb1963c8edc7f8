import {device, launchApp, wait} from '../../testing/runningApp';
import {deleteObservation} from '../../rules/deleting';
import {byId, OWN} from '../../rules/ledger';
import {
  type App,
  backedUpApp,
  collect,
  findsIn,
  multiply,
  secondDevice,
  settle,
} from '../../testing/backedUpApp';
import {HOVERFLIES, WASP} from '../../testing/fixtures';
import {chooseBackup, fetchBackups, restoreBackup} from '../backup/choices';
import {selectCanRestore, selectIsBackupUndecided} from '../backup/selectors';
import {remove} from '../removing';
import {toggleFavourite} from '../species';

/** All that a backup promises, with each photo's content in place of its path. */
function collectionOf(app: App) {
  const {user, streak, challenges, species, discoveries, badges, observations} =
    app.records();
  const finds = observations.map(({localPhotoUri, ...find}) => ({
    ...find,
    photo: device.files.get(localPhotoUri),
  }));
  const {points} = user[OWN];
  return {
    points,
    streak,
    challenges,
    species,
    discoveries,
    badges,
    finds: byId(finds),
  };
}

async function restoreFirst(app: App) {
  const [backup] = await app.dispatch(fetchBackups());
  await app.dispatch(restoreBackup(backup));
}

test('a restore copies everything, and leaves the backup as it was', async () => {
  const {app, ids, backupId} = await backedUpApp();
  await app.dispatch(toggleFavourite('vespula vulgaris'));
  await settle();
  const made = collectionOf(app);
  const kept = app.api.backups.kept.get(backupId);

  const second = await secondDevice(app.api);
  expect(selectCanRestore(second.state())).toBe(true);
  await restoreFirst(second);
  await settle();
  expect(collectionOf(second)).toEqual(made);
  expect(second.records().restore[OWN]).toMatchObject({
    stage: 'done',
    photosGone: 0,
  });

  expect(selectIsBackupUndecided(second.state())).toBe(true);
  await second.dispatch(chooseBackup(true));
  await second.dispatch(remove(deleteObservation, ids[0]));
  await settle();
  expect(app.api.backups.kept.get(backupId)).toBe(kept);
  expect(app.api.backups.list()).toMatchObject([{finds: 3}, {finds: 2}]);
  expect(app.api.photos.size).toBe(3);
});

test('killed at any write, a restore resumes and ends whole', async () => {
  const {app} = await backedUpApp();
  app.api.backups.pageSize = 2;
  const made = collectionOf(app);
  let finished = false;
  for (let writes = 0; !finished; writes++) {
    const killed = await secondDevice(app.api);
    await restoreFirst(killed);
    device.writesLeft = writes;
    await wait(1000);
    finished = device.writesLeft > 0;
    device.writesLeft = Infinity;
    const resumed = await launchApp(app.api);
    await wait(1000);
    expect({writes, ...collectionOf(resumed)}).toEqual({writes, ...made});
    expect([device.files.size, resumed.records().waiting]).toEqual([3, {}]);
  }
});

test('cut off by the network, it says so and fetches nothing twice', async () => {
  const {app} = await backedUpApp();
  const second = await secondDevice(app.api);
  await restoreFirst(second);
  app.api.delayMs = 1000;
  await wait(9000);
  app.api.offline = true;
  await wait(1000);
  expect(second.state().backup.obstacle).toBe('server');
  expect(device.files.size).toBe(1);
  app.api.offline = false;
  app.api.calls.length = 0;
  await settle();
  expect(app.api.calls).toEqual(['downloadPhoto', 'downloadPhoto']);
  expect(device.files.size).toBe(3);
});

test('a find saved during a restore is kept, with its points', async () => {
  const {app, ids} = await backedUpApp();
  const made = collectionOf(app);
  const second = await secondDevice(app.api);
  jest.setSystemTime(new Date('2027-01-07T12:00'));
  await second.dispatch(chooseBackup(true));
  await restoreFirst(second);
  const id = await collect(second, WASP, 'fourth');
  const earned = second.records().user[OWN].points;
  await settle();
  expect(collectionOf(second)).toMatchObject({
    points: made.points + earned,
    streak: {[OWN]: {current: 2, best: 2}},
  });
  expect(findsIn(app.api, second.records().backup[OWN].id!)).toEqual(
    [...ids, id].sort(),
  );
});

test('a collection with finds takes no backup', async () => {
  const {app} = await backedUpApp();
  const second = await secondDevice(app.api);
  await collect(second, HOVERFLIES, 'fourth');
  await restoreFirst(second);
  await settle();
  expect(second.records().observations).toHaveLength(1);
});

test('a device that lost its finds gets them back, and no points twice', async () => {
  const {app, ids} = await backedUpApp();
  const made = collectionOf(app);
  ids.forEach(id => device.values.delete(`account/ann/observations/${id}`));
  device.files.clear();
  const emptied = await launchApp(app.api);
  await restoreFirst(emptied);
  await settle();
  expect(collectionOf(emptied)).toEqual(made);
  expect(app.api.backups.list()).toMatchObject([{finds: 3}]);
});

test("another's finds never enter a device's earlier backup", async () => {
  const {app} = await backedUpApp();
  const second = await secondDevice(app.api);
  const id = await collect(second, HOVERFLIES, 'fourth');
  await second.dispatch(chooseBackup(true));
  await settle();
  const earlierId = second.records().backup[OWN].id!;
  device.values.delete(`account/ann/observations/${id}`);
  await restoreFirst(await launchApp(app.api));
  await settle();
  expect(findsIn(app.api, earlierId)).toEqual([id]);
  expect(app.api.backups.list()).toHaveLength(3);
});

test('a lost find whose species was deleted since comes back with it', async () => {
  const {app, ids} = await backedUpApp();
  device.values.delete(`account/ann/observations/${ids[0]}`);
  const damaged = await launchApp(app.api);
  await damaged.dispatch(remove(deleteObservation, ids[1]));
  await settle();
  const second = await secondDevice(app.api);
  await restoreFirst(second);
  await settle();
  const {finds, species} = collectionOf(second);
  expect(Object.keys(finds).sort()).toEqual([ids[0], ids[2]].sort());
  expect(species[finds[ids[0]].speciesId].family).toBe('Coccinellidae');
});

test('a photo that is gone is counted, and its find kept', async () => {
  const {app} = await backedUpApp();
  app.api.photos.delete(app.records().observations[0].photoKey);
  const second = await secondDevice(app.api);
  await restoreFirst(second);
  await settle();
  expect(second.records().observations).toHaveLength(3);
  expect(second.records().restore[OWN]).toMatchObject({
    stage: 'done',
    photosGone: 1,
  });
});

test('a backup deleted meanwhile ends the restore with what has come', async () => {
  const {app} = await backedUpApp();
  await multiply(app, 10);
  await settle();
  app.api.backups.pageSize = 5;
  const second = await secondDevice(app.api);
  await restoreFirst(second);
  app.api.delayMs = 1000;
  await wait(8000);
  app.api.backups.kept.clear();
  await settle();
  expect(second.records().observations).toHaveLength(5);
  expect(second.records().restore[OWN]).toMatchObject({
    stage: 'done',
    wasCutShort: true,
  });
});
