import {device, launchApp, signedInApp, wait} from '../../testing/runningApp';
import {byId, OWN} from '../../rules/ledger';
import {LADYBIRD, replyOf, WASP} from '../../testing/fixtures';
import {signOut} from '../account';
import {changeAppearance} from '../preferences';
import {refreshProfiles, toggleFavourite, translateSpecies} from '../species';
import formatOne from './format-1.json';

const LADYBIRD_ID = 'coccinella septempunctata';

// Draws the first challenges, a red insect and a ladybird.
jest.spyOn(Math, 'random').mockReturnValue(0.14);

jest.mock('../../services/device/ids', () => {
  let count = 100_000;
  return {newId: () => `id${count++}`};
});

test('what format 1 stored opens whole', async () => {
  Object.entries(formatOne).forEach(([key, value]) =>
    device.values.set(key, JSON.stringify(value)),
  );
  const app = await launchApp();
  expect(app.state().ledger.unreadable).toBe(0);
  const opened = {
    ...app.records(),
    observations: byId(app.records().observations),
  };
  const stored = Object.entries(formatOne).filter(([key]) =>
    /^account\/ann\/(?!removals)\w+\//.test(key),
  );
  expect(stored.length).toBeGreaterThan(8);
  for (const [key, {data}] of stored) {
    expect(opened).toHaveProperty(key.split('/').slice(2), data);
  }
  expect(app.api.calls).toContain('deletePhoto');
});

test('killed at any write, the app comes back with the photo, once', async () => {
  let finished = false;
  for (let writes = 1; !finished; writes++) {
    device.reset();
    const killed = await signedInApp();
    device.writesLeft = writes;
    await killed
      .shoot()
      .then(killed.save)
      .catch(() => undefined);
    finished = device.writesLeft > 0;
    device.writesLeft = Infinity;

    const app = await launchApp(killed.api);
    for (const id of Object.keys(app.records().waiting)) {
      await app.save(id);
    }
    const {observations, waiting, species, user} = (
      await launchApp(app.api)
    ).records();
    expect({
      writes,
      counts: [observations, species, waiting].map(
        records => Object.keys(records).length,
      ),
      points: user[OWN].points,
      photos: [device.files.size, app.api.photos.size],
    }).toEqual({writes, counts: [1, 1, 0], points: 45, photos: [1, 1]});
  }
});

test('on a full disk a save fails, and the find stays saveable', async () => {
  const app = await signedInApp();
  const id = await app.shoot();
  device.writesLeft = 0;
  await expect(app.save(id)).rejects.toThrow('No space');
  expect(app.records().species).toEqual({});
  device.writesLeft = Infinity;
  expect(await app.save(id)).toMatchObject({points: 45});
});

test('a save that the disk cuts short is finished by the next write', async () => {
  const app = await signedInApp();
  const id = await app.shoot();
  device.writesLeft = 3;
  await app.save(id);
  device.writesLeft = Infinity;
  await app.dispatch(toggleFavourite(LADYBIRD_ID));
  expect((await launchApp()).records()).toEqual(app.records());
});

test('a double tap on Save acts once', async () => {
  const app = await signedInApp();
  const id = await app.shoot();
  const rewards = await Promise.all([app.save(id), app.save(id)]);
  expect(rewards.map(reward => reward?.points)).toEqual([45, undefined]);
});

test('a damaged record is set aside and reported, and the rest opens', async () => {
  const first = await signedInApp();
  await first.save(await first.shoot());
  first.api.reply = replyOf(WASP);
  await first.save(await first.shoot('wasp'));
  device.values.set(`account/ann/species/${LADYBIRD_ID}`, '{"version":1,"da');

  const app = await launchApp();
  expect(app.state().ledger.unreadable).toBe(1);
  expect(Object.keys(app.records().species)).toEqual(['vespula vulgaris']);
  expect(device.files.size).toBe(2);
  await app.save(await app.shoot('again'));
  expect([...device.values.values()]).toContain('{"version":1,"da');
});

test('a failed read is shown, and is never saved back as empty', async () => {
  const first = await signedInApp();
  await first.save(await first.shoot());
  const before = new Map(device.values);
  device.readsFail = true;
  const app = await launchApp();
  expect(app.state().session.phase).toBe('unreadable');
  await expect(app.shoot()).rejects.toThrow();
  expect(device.values).toEqual(before);
});

test('a save writes no more in a large collection, and no value grows', async () => {
  const app = await signedInApp();
  const sizes: number[] = [];
  for (let index = 100; index < 200; index++) {
    app.api.reply = replyOf({...LADYBIRD, scientificName: `Species ${index}`});
    const id = await app.shoot(`photo ${index}`);
    device.bytesWritten = 0;
    await app.save(id);
    sizes.push(device.bytesWritten);
  }
  expect(sizes[99]).toBe(sizes[12]);
  expect(
    Math.max(...[...device.values.values()].map(value => value.length)),
  ).toBeLessThan(1000);
});

test('two tabs of one account lose nothing of each other', async () => {
  const one = await signedInApp();
  const two = await launchApp(one.api);
  await one.save(await one.shoot());
  one.api.reply = replyOf(WASP);
  await two.save(await two.shoot('wasp'));
  expect((await launchApp()).records().user[OWN].points).toBe(50);
});

test("the language starts as the device's, and each account keeps its own", async () => {
  const app = await launchApp();
  expect(app.state().appearance).toMatchObject({
    languageCode: 'fr',
    chosen: false,
  });
  await app.signIn('ann');
  await app.dispatch(changeAppearance({languageCode: 'de'}));
  await app.dispatch(signOut());
  expect((await launchApp()).state().appearance.languageCode).toBe('de');
  await app.signIn('ben');
  await app.dispatch(changeAppearance({languageCode: 'es'}));
  await app.dispatch(signOut());
  await app.signIn('ann');
  expect((await launchApp()).state().appearance.languageCode).toBe('de');
});

test('a corrected catalogue reaches stored species, in their own language', async () => {
  const app = await signedInApp();
  await app.save(await app.shoot());
  await app.dispatch(toggleFavourite(LADYBIRD_ID));
  await app.dispatch(refreshProfiles());
  await app.dispatch(refreshProfiles());
  expect(app.api.calls.filter(route => route === 'species')).toHaveLength(1);

  app.api.catalogueVersion = 'second';
  app.api.profile = {...LADYBIRD, dangerLevel: 'mild'};
  await app.dispatch(refreshProfiles());
  const species = () => app.records().species[LADYBIRD_ID];
  expect(species()).toMatchObject({
    dangerLevel: 'mild',
    profileLanguage: 'en',
    favourite: true,
  });

  await app.dispatch(translateSpecies(species()));
  await wait();
  expect(species()).toMatchObject({profileLanguage: 'fr', favourite: true});
});
