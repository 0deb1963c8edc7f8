import type {Locator} from 'playwright-core';
import type {Phone} from './support/Phone';
import {eventually, withRealServer} from './support/session';

const {signedInPhone} = withRealServer();

const A_PAUSE_MS = 600;

/** Two touches 200 ms apart, stamped so, however busy the machine is. */
async function doubleTap(phone: Phone, control: Locator): Promise<void> {
  const {page} = phone;
  await control.click({trial: true});
  const box = (await control.boundingBox())!;
  const spot = {x: box.x + box.width / 2, y: box.y + box.height / 2};
  const devTools = await page.context().newCDPSession(page);
  await page.waitForTimeout(A_PAUSE_MS);
  const start = Date.now() / 1000;
  for (const timestamp of [start, start + 0.2]) {
    const touch = (
      type: 'touchStart' | 'touchEnd',
      touchPoints: (typeof spot)[],
    ) =>
      devTools.send('Input.dispatchTouchEvent', {type, touchPoints, timestamp});
    await touch('touchStart', [spot]);
    await touch('touchEnd', []);
    await page.waitForTimeout(A_PAUSE_MS);
  }
}

test('a double tap never reaches what the first tap opened', async () => {
  const phone = await signedInPhone();
  const button = (key: string) => phone.control('button', phone.t(key));
  await phone.pick('ladybird');
  await doubleTap(phone, button('actions.discard'));
  expect(await phone.text(phone.t('home.headline')).count()).toBe(1);

  await phone.pick('ladybird');
  await doubleTap(phone, button('result.save'));
  expect(await phone.text(phone.t('result.saved')).count()).toBe(1);
  await phone.tap('actions.done');

  await phone.tap('tabs.Collection', 'tab');
  const star = phone.page.getByRole('checkbox');
  await doubleTap(phone, star);
  expect(await star.isChecked()).toBe(true);
  await star.press('Enter');
  await star.press('Enter');
  await star.press('Enter');
  await eventually(async () => expect(await star.isChecked()).toBe(false));

  await phone.openSpecies((await phone.stored('species'))[0].commonName);
  await doubleTap(phone, phone.control('button', /^Delete the observation/));
  expect(await button('actions.cancel').count()).toBe(1);
  expect(await phone.stored('observations')).toHaveLength(1);
});

test('Discard and Retake can be undone, and a kill meanwhile keeps the photo', async () => {
  const phone = await signedInPhone();
  await phone.pick('ladybird');
  for (const slip of ['actions.discard', 'actions.retake']) {
    await phone.tap(slip);
    await phone.tap('identifying.undo');
  }
  await phone.tap('actions.discard');
  await phone.sees(phone.t('identifying.discarded'));
  expect(await phone.text('Ready to save').count()).toBe(0);
  await phone.page.reload();
  await phone.text('Ready to save').click();
  await phone.save();
  expect(await phone.stored('observations')).toHaveLength(1);
});

test('Back keeps a photo in which no insect was recognised', async () => {
  const phone = await signedInPhone();
  await phone.pick('spider');
  await phone.sees('No insect recognised');
  await phone.tap('actions.back');
  await phone.control('button', /^No insect recognised/).click();
  expect(await phone.stored('waiting')).toHaveLength(1);
  await phone.tap('actions.discard');
  await eventually(async () =>
    expect(await phone.stored('waiting')).toEqual([]),
  );
});

test("a find can be deleted when the browser's storage is full", async () => {
  const phone = await signedInPhone();
  await phone.collect('ladybird');
  await phone.tap('tabs.Collection', 'tab');
  await phone.openSpecies((await phone.stored('species'))[0].commonName);
  await phone.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await phone.tap('species.deleteSpecies');
  await phone.tap('actions.delete');
  await phone.sees(phone.t('home.empty'));
  await phone.page.reload();
  await phone.sees(phone.t('home.empty'));
  expect(await phone.stored('observations')).toEqual([]);
});

test("a family's filter goes with its last species", async () => {
  const phone = await signedInPhone();
  await phone.collect('ladybird', 'hornet');
  const [{familyCommonName, commonName}] = await phone.stored('species');
  await phone.tap('tabs.Collection', 'tab');
  await phone.tap('collection.filter');
  await phone.control('checkbox', familyCommonName).click();
  await phone.tap('actions.done');
  await phone.openSpecies(commonName);
  await phone.tap('species.deleteSpecies');
  await phone.tap('actions.delete');
  await phone.control('button', phone.t('collection.filter')).waitFor();
  await phone.sees('1 species');
});
