import {displayName} from '../app/rules/names';
import type {Phone} from './support/Phone';
import {axeFindings, edgeBrightness} from './support/inspect';
import {withMap} from './support/maps';
import {eventually, withRealServer} from './support/session';
import {readStorage, writeStorage} from './support/storage';
import {tour} from './support/tour';

const {newPhone, signedInPhone} = withRealServer();

const cardNames = async (phone: Phone) => {
  const stars = await phone.control('checkbox', /^Favourite: /).all();
  const labels = await Promise.all(
    stars.map(star => star.getAttribute('aria-label')),
  );
  return labels.map(label => label!.replace('Favourite: ', '')).sort();
};

async function setChallenges(phone: Phone, daily: object, weekly: object) {
  const entries = Object.entries(await readStorage(phone.page))
    .filter(([key]) => key.includes('/challenges/'))
    .map(([key, value]) => {
      const record = JSON.parse(value);
      Object.assign(record.data, key.includes('daily') ? daily : weekly);
      return [key, JSON.stringify(record)];
    });
  await writeStorage(phone.page, Object.fromEntries(entries));
  await phone.page.reload();
}
const challenge = (kind: string, target: string) => ({
  kind,
  target,
  titleKey: `challengeTitles.${target}`,
});

test('1. First identification', async () => {
  const phone = await signedInPhone();
  await phone.shoot();
  await phone.save();

  const completed = (await phone.stored('challenges')).filter(
    ({status}) => status === 'completed',
  );
  expect(await phone.figure('stats.points')).toBe(
    String(completed.reduce((sum, {points}) => sum + points, 5)),
  );
  expect(await phone.figure('stats.streak')).toBe('1 day');
  await phone.tap('tabs.Collection', 'tab');
  await phone.sees('1 species');
  await phone.openSpecies((await cardNames(phone))[0]);
  await phone.sees(/\(Coccinellidae\)$/);
});

test('2. Gallery import', async () => {
  const phone = await signedInPhone({permissions: []});
  await phone.tap('tabs.Identify', 'tab');
  await phone.sees('The camera is not allowed');
  await phone.tap('actions.back');
  await phone.pick('bee');
  await phone.sees('Save to collection');

  const [{reply}] = await phone.stored('waiting');
  if (!reply?.isInsect) {
    throw new Error('The bee was refused.');
  }
  const screen = await phone.page.getByRole('main').innerText();
  for (const field of [
    reply.commonName,
    reply.scientificName,
    reply.family,
    reply.description,
  ]) {
    expect(screen).toContain(field);
  }
  expect(screen).toMatch(/Body length [\d.–]+ mm/);
  expect(screen).toMatch(
    /Where it mainly lives[^]*(range is not known|worldwide|Europe|America|Asia|Africa|Australia)/,
  );
  expect(screen).toMatch(/Caution\nDon’t touch|Dangerous\nKeep away/);
});

test('3. Offline capture', async () => {
  const phone = await signedInPhone();
  await phone.page.context().setOffline(true);
  await phone.shoot();
  await phone.sees(
    'You’re offline. The photo is saved as pending and will be identified when you reconnect.',
  );
  expect(await phone.stored('waiting')).toMatchObject([
    {status: 'pending', failures: 0},
  ]);
  await phone.tap('actions.back');

  await phone.page.context().setOffline(false);
  await phone.text('Ready to save').click({timeout: 30_000});
  await phone.save();
  expect(await phone.stored('species')).toHaveLength(1);
});

test('4. Non-insect photo', async () => {
  const phone = await signedInPhone();
  const photosBefore = await phone.server.storedPhotos();
  await phone.pick('spider');
  await phone.sees('No insect recognised');
  await phone.sees(/^It may be a spider or a tick/);
  await phone.tap('actions.retake');

  await eventually(async () => {
    for (const kind of [
      'waiting',
      'observations',
      'species',
      'removals',
    ] as const) {
      expect(await phone.stored(kind)).toEqual([]);
    }
    expect(await phone.server.storedPhotos()).toHaveLength(photosBefore.length);
  });
});

test('5. Filter', async () => {
  const phone = await signedInPhone();
  await phone.collect('ladybird', 'hornet', 'dragonfly');
  const species = await phone.stored('species');
  const ladybird = species.find(({family}) => family === 'Coccinellidae')!;
  const hornet = species.find(({family}) => family === 'Vespidae')!;

  await phone.tap('tabs.Collection', 'tab');
  await phone.tap('collection.filter');
  await phone.control('checkbox', ladybird.familyCommonName).click();
  await phone.control('checkbox', 'Harmless').click();
  await phone.tap('actions.done');
  expect(await cardNames(phone)).toEqual([ladybird.commonName]);

  await phone.control('button', 'Filter (2)').click();
  await phone.control('checkbox', ladybird.familyCommonName).click();
  await phone.control('checkbox', hornet.familyCommonName).click();
  await phone.tap('actions.done');
  await phone.sees('Nothing matches these filters');
  await phone.tap('actions.clear');
  expect(await cardNames(phone)).toEqual(species.map(displayName).sort());
});

test('6. Favourites', async () => {
  const phone = await signedInPhone();
  await phone.collect('ladybird', 'bee');
  await phone.tap('tabs.Collection', 'tab');
  const [name] = await cardNames(phone);
  const star = phone.page.getByRole('checkbox', {name: `Favourite: ${name}`});
  await star.click();
  await star.and(phone.page.getByRole('checkbox', {checked: true})).waitFor();

  await phone.page.reload();
  await phone.tap('tabs.Collection', 'tab');
  await phone.tap('collection.filter');
  await phone.tap('collection.favouritesOnly', 'switch');
  await phone.tap('actions.done');
  expect(await cardNames(phone)).toEqual([name]);
  expect(await star.isChecked()).toBe(true);
});

test('7. Colour challenge', async () => {
  const phone = await signedInPhone();
  await setChallenges(
    phone,
    challenge('colour', 'red'),
    challenge('order', 'Odonata'),
  );
  await phone.sees('Find a red insect');
  await phone.shoot();
  await phone.tap('result.save');
  await phone.sees('+15 points');
  await phone.sees('+10');
  await phone.tap('actions.done');
  await phone.sees('Completed');
  expect(await phone.figure('stats.points')).toBe('15');
});

test('8. Expiry and success rate', async () => {
  const phone = await signedInPhone({now: '2027-01-06T23:50:00+01:00'});
  await setChallenges(
    phone,
    challenge('order', 'Diptera'),
    challenge('family', 'Coccinellidae'),
  );
  await phone.tap('tabs.Stats', 'tab');
  expect(await phone.figure('stats.successRate')).toBe('—');
  await phone.collect('ladybird');
  expect(await phone.figure('stats.successRate')).toBe('100%');

  await phone.page.clock.fastForward('11:00');
  await phone.sees('50%');
  await phone.tap('tabs.Challenges', 'tab');
  await phone.sees('Expired');
});

test('9. Language switch', async () => {
  const phone = await signedInPhone();
  await phone.collect('ladybird');
  const [english] = await phone.stored('species');
  let loads = 0;
  phone.page.on('load', () => loads++);

  await phone.openSettings();
  await phone.control('radio', 'Français').click();
  phone.language = 'fr';
  await phone.sees('Réglages');
  await phone.tap('actions.back');
  await phone.sees('Défi du jour');
  await phone.sees('1 jour');
  await phone.tap('tabs.Collection', 'tab');
  await phone.openSpecies(english.commonName);
  await phone.sees(english.description);
  await phone.tap('species.translate');
  await phone.text(english.description).waitFor({state: 'detached'});

  const [french] = await phone.stored('species');
  expect(french.profileLanguage).toBe('fr');
  await phone.sees(french.description);
  expect(loads).toBe(0);
});

test('10. Location off', async () => {
  const phone = await signedInPhone({
    permissions: ['camera', 'geolocation'],
    geolocation: {latitude: 48.858372, longitude: 2.294481},
  });
  await withMap(phone);
  await phone.shoot();
  await phone.sees('Save to collection');
  expect(await phone.page.locator('iframe').count()).toBe(0);
  await phone.save();
  expect(await phone.stored('observations')).toMatchObject([
    {lat: null, lng: null},
  ]);

  // The same phone does give its place once asked to.
  await phone.openSettings();
  await phone.page.getByRole('switch', {name: /^Location/}).click();
  await phone.page.getByRole('switch', {checked: true}).waitFor();
  await phone.tap('actions.back');
  await phone.shoot();
  await phone.page.locator('iframe').waitFor();
  await phone.save();
  expect(await phone.stored('observations')).toContainEqual(
    expect.objectContaining({lat: 48.858, lng: 2.294}),
  );
});

test('11. Account deletion', async () => {
  const phone = await signedInPhone();
  const before = (await phone.server.storedPhotos()).length;
  await phone.collect('ladybird', 'bee');
  expect(await phone.server.storedPhotos()).toHaveLength(before + 2);

  await phone.openSettings();
  await phone.tap('deleteAccount.title');
  expect(await phone.control('button', 'Delete everything').isDisabled()).toBe(
    true,
  );
  await phone.control('textbox', 'Type DELETE to confirm').fill('DELETE');
  await phone.tap('deleteAccount.confirm');
  await phone.sees(phone.t('welcome.accountDeleted'));
  expect(await phone.server.storedPhotos()).toHaveLength(before);
  expect(
    Object.keys(await readStorage(phone.page)).filter(key =>
      key.startsWith('account/'),
    ),
  ).toEqual([]);

  await phone.signIn();
  await phone.tap('tabs.Collection', 'tab');
  await phone.sees('No discoveries yet. Photograph your first insect.');
});

test('12. Dark mode', async () => {
  const phone = await newPhone({colorScheme: 'dark'});
  await tour(phone, async screen => {
    if (screen === 'home-empty') {
      // From here on it is the setting that is dark, on a light phone.
      await phone.openSettings();
      await phone.tap('settings.themes.dark', 'radio');
      await phone.page.emulateMedia({colorScheme: 'light'});
      await phone.tap('actions.back');
    }
    const {findings, contrastsMeasured} = await axeFindings(phone.page);
    // Capture's ground is the camera's picture, against which axe can't measure.
    const isCamera = screen === 'capture';
    expect({
      screen,
      findings,
      measured: isCamera || contrastsMeasured > 0,
      dark: isCamera || (await edgeBrightness(phone.page)) < 50,
    }).toEqual({screen, findings: [], measured: true, dark: true});
  });
}, 300_000);
