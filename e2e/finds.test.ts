import sharp from 'sharp';
import {displayName} from '../app/rules/names';
import {packagePath} from '../server/packageRoot';
import {eventually, withRealServer} from './support/session';

const {newPhone, signedInPhone} = withRealServer();

test('a double tap on the shutter and on Save acts once', async () => {
  const phone = await signedInPhone();
  await phone.tap('tabs.Identify', 'tab');
  await phone.control('button', 'Take photo').dblclick();
  await phone.control('button', 'Save to collection').dblclick({delay: 0});
  await eventually(async () =>
    expect(await phone.stored('observations')).toHaveLength(1),
  );
  expect(await phone.stored('waiting')).toEqual([]);

  const [upload] = await phone.server.storedPhotos();
  expect(await sharp(upload).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1600,
    height: 1000,
  });
});

test('a look-alike can be saved in place of the first answer', async () => {
  const phone = await signedInPhone();
  await phone.pick('hornet');
  await phone.sees('Save to collection');
  const [{reply}] = await phone.stored('waiting');
  const other = reply?.isInsect ? reply.alternatives.at(-1)! : null!;

  await phone.page.getByRole('radio', {name: other.scientificName}).click();
  await phone.control('heading', displayName(other)).waitFor();
  await phone.sees('Keep away');
  await phone.save();
  expect(await phone.stored('species')).toMatchObject([
    {scientificName: other.scientificName},
  ]);
  expect(await phone.stored('observations')).toMatchObject([
    {worstDangerLevel: 'dangerous'},
  ]);
});

test('three failures offer Retry, which then identifies the photo', async () => {
  const phone = await signedInPhone();
  await phone.page.route('**/identify', route => route.fulfill({status: 500}), {
    times: 3,
  });
  await phone.pick('ladybird');
  await phone.tap('actions.retry');
  await phone.tap('actions.discard');
  await phone.sees(phone.t('home.empty'));
  await eventually(async () =>
    expect(await phone.stored('waiting')).toEqual([]),
  );
});

test('a file that is no photo is named as such, and nothing is queued', async () => {
  const phone = await signedInPhone();
  await phone.tap('tabs.Identify', 'tab');
  await phone.choose(packagePath('public', 'favicon.svg'));
  await phone.sees(phone.t('capture.unreadable'));
  expect(await phone.stored('waiting')).toEqual([]);
});

test('a failed save is shown, and the find stays saveable', async () => {
  const phone = await signedInPhone();
  await phone.pick('ladybird');
  await phone.sees('Save to collection');
  await phone.page.evaluate(() => {
    const {put} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await phone.tap('result.save');
  await phone.sees(phone.t('errors.storage'));
  await phone.save();
  expect(await phone.stored('observations')).toHaveLength(1);
});

test('both deletions ask first, and free the server', async () => {
  const phone = await signedInPhone();
  const before = (await phone.server.storedPhotos()).length;
  await phone.collect('ladybird');
  await phone.pick('ladybird');
  await phone.tap('capture.addAgain');
  await phone.save();
  await phone.tap('tabs.Collection', 'tab');
  await phone.openSpecies((await phone.stored('species'))[0].commonName);

  await phone
    .control('button', /^Delete the observation/)
    .first()
    .click();
  await phone.tap('actions.delete');
  await phone.sees('1 observation');
  await phone.tap('species.deleteSpecies');
  await phone.tap('actions.delete');
  await phone.sees(phone.t('home.empty'));
  await eventually(async () =>
    expect(await phone.server.storedPhotos()).toHaveLength(before),
  );
});

test("a shared device never shows one person's finds to another", async () => {
  const phone = await signedInPhone();
  await phone.collect('ladybird');
  const switchTo = async (email: string) => {
    await phone.openSettings();
    await phone.tap('settings.signOut');
    await phone.signIn(email);
  };
  await switchTo(`other-${phone.email}`);
  await phone.sees(phone.t('home.empty'));
  expect(await phone.figure('stats.points')).toBe('0');
  await switchTo(phone.email);
  await phone.tap('tabs.Collection', 'tab');
  await phone.sees('1 species');
});

test('photos that all failed on a walk are retried together and saved in a row', async () => {
  const phone = await signedInPhone();
  await phone.page.route('**/photos?*', route => route.fulfill({status: 422}), {
    times: 2,
  });
  for (const sample of ['ladybird', 'hornet']) {
    await phone.pick(sample);
    await phone.sees(phone.t('identifying.failure.unreadable'));
    await phone.tap('actions.back');
  }
  await phone.tap('home.retryAll');
  await phone.control('button', /^Ready to save.*Lady/i).waitFor();
  await phone.control('button', /^Ready to save.*Dangerous/).click();
  await phone.tap('result.save');
  await phone.tap('result.next');
  await phone.tap('result.save');
  await phone.sees(phone.t('result.saved'));
  expect(await phone.text(phone.t('result.next')).count()).toBe(0);
  await phone.tap('actions.done');
  await phone.tap('tabs.Collection', 'tab');
  await phone.sees('2 species');
});

test("one pupil deleting the class's account costs no other tablet its finds", async () => {
  const tablet = await signedInPhone();
  await tablet.collect('ladybird');
  const other = await newPhone();
  await other.signIn(tablet.email);
  await other.openSettings();
  await other.tap('deleteAccount.title');
  await other.control('textbox', 'Type DELETE to confirm').fill('DELETE');
  await other.tap('deleteAccount.confirm');
  await other.sees(other.t('welcome.accountDeleted'));

  await tablet.pick('hornet');
  await tablet.sees(tablet.t('welcome.sessionEnded'));
  await tablet.signIn();
  await tablet.text('Ready to save').click();
  await tablet.save();
  await tablet.tap('tabs.Collection', 'tab');
  await tablet.sees('2 species');
});
