import type {Page} from 'playwright-core';
import type {Phone} from './support/Phone';
import {eventually, withRealServer} from './support/session';
import {readStorage, writeStorage} from './support/storage';

const {newPhone, signedInPhone} = withRealServer();

async function secondTab({page, server}: Phone): Promise<Page> {
  const tab = await page.context().newPage();
  await tab.goto(server.url);
  return tab;
}

async function deleteAccount(phone: Phone, finds: number) {
  await phone.openSettings();
  await phone.tap('deleteAccount.title');
  await phone.sees(phone.t('deleteAccount.finds', {count: finds}));
  await phone.page.getByRole('textbox').fill('DELETE');
  await phone.tap('deleteAccount.confirm');
}

test('a second tab follows a save, a sign-out, a sign-in and a deletion', async () => {
  const phone = await signedInPhone();
  const tab = await secondTab(phone);
  const shows = (key: string) => tab.getByText(phone.t(key), {exact: true});
  await shows('home.empty').waitFor();
  await phone.collect('ladybird');
  await shows('home.empty').waitFor({state: 'hidden'});

  await phone.openSettings();
  await phone.tap('settings.signOut');
  await shows('welcome.sendLink').waitFor();
  await phone.signIn();
  await shows('home.headline').waitFor();
  await deleteAccount(phone, 1);
  await shows('welcome.sendLink').waitFor();
  await phone.sees(phone.t('welcome.accountDeleted'));
  const keys = Object.keys(await readStorage(tab));
  expect(keys.filter(key => key.startsWith('account/'))).toEqual([]);
});

test("another's link offers a switch, which keeps the first one's finds", async () => {
  const tablet = await signedInPhone();
  await tablet.collect('ladybird');
  const other = await newPhone();
  await other.askForCode();
  await tablet.page.goto((await tablet.server.nextCode()).link);
  await tablet.sees(tablet.t('switchAccount.body', {email: tablet.email}));
  await tablet.tap('switchAccount.go');
  await tablet.sees(tablet.t('home.empty'));
  expect(await tablet.stored('user')).toContainEqual(
    expect.objectContaining({email: other.email}),
  );
  expect(await tablet.stored('observations')).toHaveLength(1);
});

test('a second device does not claim a deletion that the first one made', async () => {
  const first = await signedInPhone();
  const second = await newPhone();
  await second.signIn(first.email);
  await deleteAccount(first, 0);
  await first.sees(first.t('welcome.accountDeleted'));
  await deleteAccount(second, 0);
  await second.sees(second.t('welcome.accountWasGone'));
});

test('a deletion whose token the server refuses is finished at the next sign-in', async () => {
  const phone = await signedInPhone();
  const before = (await phone.server.storedPhotos()).length;
  await phone.collect('ladybird');
  const session = JSON.parse((await readStorage(phone.page))['device/session']);
  session.data.deletionToken = 'signed with an earlier secret';
  await writeStorage(phone.page, {'device/session': JSON.stringify(session)});
  await deleteAccount(phone, 1);
  await phone.sees(phone.t('welcome.deletionNeedsSignIn'));

  await phone.askForCode();
  await phone.enterCode((await phone.server.nextCode()).code);
  await phone.tap('halfDeleted.finish');
  await phone.sees(phone.t('welcome.accountDeleted'));
  expect(await phone.server.storedPhotos()).toHaveLength(before);
});

test('the next child can change the language on Welcome', async () => {
  const phone = await signedInPhone({language: 'de'});
  await phone.openSettings();
  await phone.tap('settings.signOut');
  await phone.control('radio', 'Español').click();
  phone.language = 'es';
  await phone.sees(phone.t('welcome.sharedAddress'));
  await phone.signIn();
});

test.each(['Home', 'Challenges', 'Stats'])(
  'a tap on %s scrolls it to the top',
  async name => {
    const phone = await signedInPhone({viewport: {width: 360, height: 320}});
    await phone.tap(`tabs.${name}`, 'tab');
    const list = phone.page
      .locator('[role=main] > [tabindex="0"]')
      .filter({visible: true});
    const offset = () => list.evaluate(view => view.scrollTop);
    await list.evaluate(view => (view.scrollTop = 60));
    expect(await offset()).toBe(60);
    await phone.tap(`tabs.${name}`, 'tab');
    await eventually(async () => expect(await offset()).toBe(0));
  },
);
