import sharp from 'sharp';
import {sample} from '../server/images/testing/photos';
import {MAP_KEY, withMap} from './support/maps';
import type {Phone} from './support/Phone';
import {withRealServer} from './support/session';
import {chooseFiles} from './support/gallery';

const {signedInPhone} = withRealServer();

const IN_PARIS = {
  permissions: ['camera', 'geolocation'],
  geolocation: {latitude: 48.858372, longitude: 2.294481},
};

async function switchLocation(phone: Phone, checked: boolean) {
  await phone.openSettings();
  const name = phone.t('settings.location');
  await phone.page.getByRole('switch', {name}).click();
  await phone.page.getByRole('switch', {name, checked}).waitFor();
  await phone.tap('actions.back');
}

test('the map shows the rounded place, and goes with Location, as does the place', async () => {
  const phone = await signedInPhone(IN_PARIS);
  const asked = await withMap(phone);
  await switchLocation(phone, true);
  await phone.shoot();
  const map = phone.page.locator('iframe');
  await map.scrollIntoViewIfNeeded();
  await map.contentFrame().getByText('A map').waitFor();
  expect(asked.map(url => Object.fromEntries(url.searchParams))).toEqual([
    {key: MAP_KEY, q: '48.858,2.294', zoom: '14'},
  ]);

  await phone.tap('actions.back');
  await switchLocation(phone, false);
  await phone.text(phone.t('home.status.identified')).click();
  await phone.sees(phone.t('result.save'));
  expect(await map.count()).toBe(0);
  await phone.save();
  expect(await phone.stored('observations')).toMatchObject([
    {lat: null, lng: null},
  ]);
});

test('an evening in Lima keeps its date in Berlin', async () => {
  const phone = await signedInPhone();
  const IFD2 = {
    DateTimeOriginal: '2026:04:10 18:25:00',
    OffsetTimeOriginal: '-05:00',
  };
  await chooseFiles(phone, {
    'lima.jpg': await sharp(sample('ladybird')).withExif({IFD2}).toBuffer(),
  });
  await phone.save();
  await phone.tap('tabs.Collection', 'tab');
  await phone.page.getByRole('button', {name: /lady/i}).first().click();
  await phone.sees('Apr 10, 2026');
});
