import fs from 'node:fs/promises';
import path from 'node:path';
import {BACKUP_KINDS} from '../contract';
import type {Phone} from './support/Phone';
import {eventually, withRealServer} from './support/session';

const {newPhone, signedInPhone} = withRealServer();

const IN_PARIS = {
  permissions: ['camera', 'geolocation'],
  geolocation: {latitude: 48.858372, longitude: 2.294481},
};
const LAST_BACKUP = /^Last backup: \w{3} \d+, \d{4}, \d+:\d\d/;
const OF_THE_DEVICE = [
  'lat',
  'lng',
  'localPhotoUri',
  'locationEnabled',
  'catalogueVersion',
];

async function collectionOf(phone: Phone): Promise<unknown> {
  const kinds = await Promise.all(BACKUP_KINDS.map(kind => phone.stored(kind)));
  const json = JSON.stringify(kinds, (key, value) =>
    OF_THE_DEVICE.includes(key) ? undefined : value,
  );
  return JSON.parse(json);
}

async function serverData({server}: Phone): Promise<string> {
  const entries = await fs.readdir(server.dataDir, {
    recursive: true,
    withFileTypes: true,
  });
  const files = entries
    .filter(entry => entry.isFile())
    .map(({parentPath, name}) =>
      fs.readFile(path.join(parentPath, name), 'latin1'),
    );
  return (await Promise.all(files)).join() + server.output();
}

async function backedUp(phone: Phone): Promise<void> {
  await eventually(async () => {
    expect(await phone.stored('backup')).toMatchObject([
      {pass: null, step: null, completedAt: expect.any(String)},
    ]);
    expect(await phone.stored('unsent')).toEqual([]);
  });
}

async function confirm(phone: Phone, key: string): Promise<void> {
  await phone.tap(key);
  await phone.page
    .getByRole('dialog')
    .getByRole('button', {name: phone.t(key)})
    .click();
}

test('a collection is restored whole in another profile, and its place stays behind', async () => {
  const first = await signedInPhone(IN_PARIS);
  await first.openSettings();
  await first.page.getByRole('switch', {name: /^Location/}).click();
  await first.page
    .getByRole('switch', {name: /^Location/, checked: true})
    .waitFor();
  await first.tap('actions.back');
  await first.shoot();
  await first.tap('result.save');
  await first.sees(first.t('backup.terms', {email: first.email}));
  await first.page
    .getByRole('dialog')
    .getByRole('button', {name: 'Back up'})
    .click();
  await first.tap('actions.done');
  await first.pick('bee');
  await first.tap('result.save');
  await first.sees(first.t('result.saved'));
  expect(await first.text(first.t('backup.question')).count()).toBe(0);
  await first.tap('result.viewSpecies');
  await first.page.getByRole('checkbox', {name: /favourite/i}).click();
  await first.tap('actions.back');
  await first.openSettings();
  await backedUp(first);
  await first.sees(LAST_BACKUP);
  const made = await collectionOf(first);
  expect(await first.stored('observations')).toContainEqual(
    expect.objectContaining({lat: 48.858, lng: 2.294}),
  );

  const second = await newPhone();
  let isCutOff = true;
  await second.page.route('**/photos/*', route =>
    isCutOff ? route.abort() : route.continue(),
  );
  await second.signIn(first.email);
  await second.sees('2 finds');
  await confirm(second, 'restore.action');
  await second.sees(second.t('backup.obstacle.server'));
  await second.page.reload();
  await second.sees('Photos: 0 of 2');
  await second.tap('tabs.Collection', 'tab');
  await second.sees('2 species');
  isCutOff = false;
  await second.page.locator('button:visible img').nth(1).waitFor();
  await second.tap('tabs.Home', 'tab');
  await second.sees(second.t('restore.done'));

  expect(await collectionOf(second)).toEqual(made);
  expect(await collectionOf(first)).toEqual(made);
  expect(await second.stored('species')).toContainEqual(
    expect.objectContaining({favourite: true}),
  );
  expect(await second.stored('observations')).toMatchObject([
    {lat: null},
    {lat: null},
  ]);
  const data = await serverData(first);
  expect(data).toContain('"savedAt"');
  expect(data).not.toMatch(/48\.858|2\.294\b|"lat"|"lng"|locationEnabled/);
});

test('an old backup goes by a confirmed action, with its photos', async () => {
  const lost = await signedInPhone();
  const photosBefore = (await lost.server.storedPhotos()).length;
  await lost.collect('ladybird');
  await lost.tap('tabs.Home', 'tab');
  await lost.tap('backup.yes');
  await backedUp(lost);

  const next = await newPhone();
  await next.signIn(lost.email);
  await next.openSettings();
  await next.tap('backup.all');
  await next.sees('1 find');
  await confirm(next, 'actions.delete');
  await next.sees(next.t('backup.none'));
  expect(await lost.server.storedPhotos()).toHaveLength(photosBefore);
  expect(await lost.stored('observations')).toHaveLength(1);
});
