import {replyOf} from '../app/testing/fixtures';
import {answerNext, candidate, watchRequests} from './support/answers';
import type {Phone} from './support/Phone';
import {eventually, withRealServer} from './support/session';

const {signedInPhone} = withRealServer();
const NO_INSECT = {isInsect: false, confidence: 0.9, lookedLike: null} as const;

const wholePhoto = async (phone: Phone) =>
  (await phone.page.getByTestId('whole-photo').boundingBox())!;

/** Where a spot of the photo is on the screen. */
async function onScreen(
  phone: Phone,
  spot: {x: number; y: number},
): Promise<[number, number]> {
  const {x, y, width, height} = await wholePhoto(phone);
  return [x + spot.x * width, y + spot.y * height];
}

test('a finger zooms and points, and no second upload is made', async () => {
  const phone = await signedInPhone();
  const {page} = phone;
  const requests = watchRequests(phone);
  await phone.pick('ladybird');
  await phone.sees('Save to collection');
  await phone.tap('viewer.open');
  const {width} = await wholePhoto(phone);

  const [x, y] = await onScreen(phone, {x: 0.5, y: 0.5});
  const devTools = await page.context().newCDPSession(page);
  const touch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    gaps: number[],
  ) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: gaps.map((gap, id) => ({id, x: x + gap, y})),
    });
  await touch('touchStart', [-20, 20]);
  for (const gap of [30, 40, 50, 70, 90, 110]) {
    await touch('touchMove', [-gap, gap]);
  }
  await touch('touchEnd', []);
  await eventually(async () =>
    expect((await wholePhoto(phone)).width).toBeGreaterThan(width * 1.5),
  );

  await page.touchscreen.tap(...(await onScreen(phone, {x: 0.45, y: 0.55})));
  await phone.tap('viewer.identify');
  await phone.sees('Save to collection');
  expect(requests).toMatchObject({
    uploads: 1,
    identify: [
      {region: 'europe'},
      {focus: {x: expect.closeTo(0.45, 1.7), y: expect.closeTo(0.55, 1.7)}},
    ],
  });
});

test('a refused photo is pointed at with the keyboard, also after being offline', async () => {
  const phone = await signedInPhone();
  const {keyboard} = phone.page;
  const requests = watchRequests(phone);
  await answerNext(phone, NO_INSECT);
  await phone.pick('ladybird');
  await phone.sees('Don’t touch what you can’t name.');
  await phone.tap('viewer.point');
  await phone.control('button', 'Move right').press('Enter');
  await keyboard.press('ArrowUp');
  await phone.sees('The ring is 60% from the left and 40% from the top.');

  await phone.page.context().setOffline(true);
  await phone.control('button', 'Identify this one').press('Enter');
  await phone.sees(phone.t('viewer.offline'));
  await phone.page.context().setOffline(false);
  await phone.control('button', 'Identify this one').press('Enter');
  await phone.save();
  await phone.sees(phone.t('home.headline'));
  expect(requests.uploads).toBe(1);
  expect(await phone.stored('species')).toMatchObject([
    {family: 'Coccinellidae'},
  ]);
});

test('both animals are marked, and pointing or a new region keeps the warning', async () => {
  const phone = await signedInPhone();
  const {page} = phone;
  const requests = watchRequests(phone);
  const wasp = await candidate(phone, 'Vespula vulgaris');
  const ladybird = await candidate(phone, 'Coccinella septempunctata');
  const subjects = [0.1, 0.6].map((x, index) => ({
    box: {x, y: 0.4, width: 0.25, height: 0.25},
    named: index === 0,
    scientificName: wasp.scientificName,
    dangerLevel: wasp.dangerLevel,
  }));
  await answerNext(phone, replyOf(wasp, {subjects}));
  await phone.pick('flower');
  await page.getByTestId('named-mark').waitFor();
  await page.getByTestId('neighbour-mark').waitFor();

  await phone.tap('viewer.open');
  const {width} = await wholePhoto(phone);
  await page.mouse.dblclick(...(await onScreen(phone, {x: 0.5, y: 0.1})));
  await eventually(async () =>
    expect((await wholePhoto(phone)).width).toBeCloseTo(width * 3),
  );
  await page.mouse.click(...(await onScreen(phone, {x: 0.5, y: 0.1})));
  await answerNext(phone, replyOf(ladybird));
  await phone.tap('viewer.identify');
  await phone.sees(`There may also be ${wasp.phrase} in the photo.`);

  await answerNext(phone, replyOf(ladybird));
  await phone.control('button', 'Region: Europe').click();
  await phone.tap('regions.australia', 'radio');
  await phone.sees('Region: Australia');
  expect(requests.identify[2]).toEqual({
    ...requests.identify[1],
    region: 'australia',
  });

  await page.reload();
  await phone.text('Ready to save').click();
  await phone.control('heading', ladybird.commonName).waitFor();
  await phone.sees('Don’t touch');
  await phone.tap('actions.back');
  await phone.openSettings();
  await phone.sees('Australia');
});
