import sharp from 'sharp';
import {heic, sample} from '../server/images/testing/photos';
import {chooseFiles} from './support/gallery';
import {eventually, withRealServer} from './support/session';

const {signedInPhone} = withRealServer();

const ladybird = sample('ladybird');

test('HEIC, TIFF and a JPEG without its end get the answer of the JPEG', async () => {
  const phone = await signedInPhone();
  const workers: string[] = [];
  phone.page.on(
    'request',
    request => /worker/.test(request.url()) && workers.push(request.url()),
  );
  await phone.page.reload();
  await chooseFiles(phone, {
    'clean.jpg': ladybird,
    'no-end.jpg': ladybird.subarray(0, -2),
  });
  await phone.sees(phone.t('home.waiting', {count: 2}));
  expect(workers).toEqual([]);

  await chooseFiles(phone, {
    'IMG_0001.HEIC': heic('iphone'),
    'scan.tiff': await sharp(ladybird).tiff({compression: 'lzw'}).toBuffer(),
  });
  await phone.sees(phone.t('home.waiting', {count: 4}));
  expect(workers).not.toEqual([]);
  await phone.text(phone.t('home.showAll')).click();
  await phone.text(phone.t('home.status.identified')).nth(3).waitFor();
  expect((await phone.stored('waiting')).map(({reply}) => reply)).toMatchObject(
    Array(4).fill({family: 'Coccinellidae'}),
  );
});

test("a walk's 50 photos wait on Home, and a bad file is named", async () => {
  const phone = await signedInPhone();
  await phone.page.context().setOffline(true);
  const walk: Record<string, Buffer> = {
    'notes.jpg': Buffer.from('Not a photo'),
  };
  for (let at = 0; at < 50; at++) {
    walk[`${at}.jpg`] = await sharp(ladybird)
      .resize(200 + at)
      .toBuffer();
  }
  await chooseFiles(phone, walk);
  await phone.sees(phone.t('capture.added', {count: 50}));
  await phone.sees('notes.jpg');
  await phone.tap('actions.done');
  await phone.sees(phone.t('home.waiting', {count: 50}));
});

test('a photo that is chosen again is shown, or added only when asked', async () => {
  const phone = await signedInPhone();
  await phone.collect('ladybird');
  await phone.pick('ladybird');
  await phone.sees(phone.t('capture.repeat', {count: 1}));
  await phone.tap('capture.showKnown');
  await phone.sees(phone.t('species.noPlace'));
  expect(await phone.stored('waiting')).toEqual([]);

  await phone.tap('actions.back');
  await phone.pick('ladybird');
  await phone.tap('capture.addAgain');
  await phone.save();
  await eventually(async () =>
    expect(await phone.stored('observations')).toHaveLength(2),
  );
});
