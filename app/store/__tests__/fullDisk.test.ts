import {device, launchApp, signedInApp, wait} from '../../testing/runningApp';
import {
  deleteObservation,
  deleteSpecies,
  discardWaiting,
} from '../../rules/deleting';
import {keyValue} from '../../services/device/keyValue';
import {remove} from '../removing';

const {setMany} = keyValue;
afterEach(() => Object.assign(keyValue, {setMany}));

/** Deleting still works on such a disk, as it takes no room. */
function fillDisk(hasRoom: () => boolean): void {
  keyValue.setMany = entries =>
    hasRoom() ? setMany(entries) : Promise.reject(new Error('No space'));
}

describe.each([
  ["a photo's room is enough", () => device.files.size < 3],
  ['it stays full', () => false],
])('on a full disk where %s', (_, hasRoom) => {
  test.each([
    ['an observation', deleteObservation, 'saved', [1, 1, 1]],
    ['a species', deleteSpecies, 'species', [0, 0, 1]],
    ['a waiting photo', discardWaiting, 'waiting', [2, 1, 0]],
  ] as const)('%s can be deleted', async (__, rule, target, left) => {
    const app = await signedInApp();
    const saved = await app.shoot('first');
    await app.save(saved);
    await app.save(await app.shoot('second'));
    const waiting = await app.shoot('third');
    const ids = {saved, waiting, species: 'coccinella septempunctata'};

    fillDisk(hasRoom);
    await app.dispatch(remove(rule, ids[target]));
    await wait();
    const photos = left[0] + left[2];
    expect([device.files.size, app.api.photos.size]).toEqual([photos, photos]);

    const shown = app.records();
    for (const ledger of [shown, (await launchApp(app.api)).records()]) {
      expect(
        [ledger.observations, ledger.species, ledger.waiting].map(
          records => Object.keys(records).length,
        ),
      ).toEqual(left);
    }
  });
});
