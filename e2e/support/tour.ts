import {displayName} from '../../app/rules/names';
import {samplePath} from './browser';
import type {Phone} from './Phone';

/** Takes a new user through every screen and state, stopping at each. */
export async function tour(
  phone: Phone,
  stopAt: (name: string) => Promise<void>,
): Promise<void> {
  const {page} = phone;
  const stop = async (name: string, key: string): Promise<void> => {
    await phone.sees(phone.t(key));
    await stopAt(name);
  };
  const back = () => phone.tap('actions.back');

  await stop('language', 'welcome.chooseLanguage');
  await phone.askForCode('not an address');
  await stop('email', 'welcome.emailInvalid');
  await phone.askForCode();
  await stop('code', 'welcome.code');
  await phone.enterCode((await phone.server.nextCode()).code);
  await stop('home-empty', 'home.empty');
  await phone.tap('tabs.Collection', 'tab');
  await stop('collection-empty', 'home.empty');

  await phone.tap('tabs.Identify', 'tab');
  await phone
    .control('button', phone.t('capture.shutter'))
    .click({trial: true});
  await stop('capture', 'capture.hint');
  let release = (): void => undefined;
  const held = new Promise<void>(resolve => (release = resolve));
  await page.route('**/identify', route => held.then(() => route.continue()), {
    times: 1,
  });
  await phone.tap('capture.shutter');
  await stop('identifying', 'identifying.working');
  release();
  await stop('result', 'result.save');
  await phone.tap('viewer.open');
  await phone.tap('viewer.move.up');
  await stop('viewer', 'viewer.identify');
  await phone.tap('actions.close');
  await phone
    .control(
      'button',
      phone.t('region.chip', {region: phone.t('regions.europe')}),
    )
    .click();
  await stop('region', 'region.hint');
  await phone.tap('actions.close');
  await phone.tap('naming.search');
  await stop('browse', 'search.browse');
  await phone.control('searchbox', phone.t('search.field')).fill('Vespa');
  const hornet = page.getByRole('button', {name: 'Vespa crabro'});
  await hornet.waitFor();
  await stopAt('search');
  await hornet.click();
  await stop('profile', 'naming.choose');
  await phone.tap('firstAid.title');
  await phone.control('heading', phone.t('firstAid.title')).waitFor();
  await stopAt('first-aid');
  await back();
  await back();
  await back();
  await phone.tap('result.save');
  await stop('reward', 'result.saved');
  await phone.tap('actions.done');

  for (const sample of ['hornet', 'hoverfly', 'dragonfly']) {
    await phone.pick(sample);
    await stop(`result-${sample}`, 'result.save');
    await phone.save();
  }
  await phone.pick('spider');
  await stop('unrecognised', 'home.status.unrecognised');
  await phone.tap('actions.retake');
  await page.route('**/photos?*', route => route.fulfill({status: 422}), {
    times: 1,
  });
  await phone.choose(samplePath('moth'));
  await stop('failed', 'identifying.failure.unreadable');
  await back();
  await page.context().setOffline(true);
  await phone.pick('bee');
  await stop('offline', 'identifying.offline');
  await back();

  // The rest needs no network.
  await phone.tap('tabs.Home', 'tab');
  await stop('home', 'home.status.pending');
  await phone.tap('tabs.Collection', 'tab');
  await stop('collection', 'collection.sort');
  await phone.tap('collection.sort');
  await stop('sort', 'collection.order.rarest');
  await phone.tap('collection.order.oldest', 'radio');
  await phone.tap('collection.filter');
  await stop('filter', 'collection.favouritesOnly');
  await phone.tap('collection.favouritesOnly', 'switch');
  await phone.tap('actions.done');
  await stop('no-match', 'collection.noMatch');
  await phone.tap('actions.clear');
  const [species] = await phone.stored('species');
  await phone.openSpecies(displayName(species));
  await stop('species', 'profile.behaviour');
  await phone.tap('species.deleteSpecies');
  await stop('delete-species', 'actions.cancel');
  await phone.tap('actions.cancel');
  await back();
  await phone.tap('tabs.Challenges', 'tab');
  await stop('challenges', 'challenges.history');
  await phone.tap('tabs.Stats', 'tab');
  await stop('stats', 'stats.perWeek');

  await page.context().setOffline(false);
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await phone.tap('tabs.Identify', 'tab');
  await stop('camera-denied', 'capture.deniedTitle');
  await back();
  await phone.openSettings();
  await phone.page.getByRole('switch').first().click();
  await stop('settings', 'settings.locationDenied');
  await phone.tap('credits.title');
  await stop('credits', 'credits.models');
  await back();
  await phone.tap('deleteAccount.title');
  await stop('delete-account', 'deleteAccount.confirm');
}
