import {replyOf} from '../app/testing/fixtures';
import {answerNext, candidate} from './support/answers';
import type {Phone} from './support/Phone';
import {withRealServer} from './support/session';

const {signedInPhone} = withRealServer();
const RIGHT = 'Episyrphus balteatus';
const MARK = 'Double black bands on orange';

/** The hoverfly is taken for another, with the right one second. */
async function wrongGuess(): Promise<Phone> {
  const phone = await signedInPhone();
  const profile = await candidate(phone, 'Syrphidae');
  await answerNext(
    phone,
    replyOf(await candidate(phone, 'Syrphus ribesii', 0.4), {
      alternatives: [
        {...(await candidate(phone, RIGHT, 0.3)), fieldMark: MARK},
      ],
      cannotHurtChance: 0.99,
      sureGroup: {
        rank: 'family',
        scientificName: 'Syrphidae',
        phrase: 'a hoverfly',
        confidence: 0.95,
        profile,
      },
    }),
  );
  await phone.pick('hoverfly');
  await phone.sees('Uncertain match');
  return phone;
}

async function chooseBySearch(
  phone: Phone,
  text: string,
  scientificName: string,
): Promise<void> {
  await phone.control('searchbox', 'Name of an insect').fill(text);
  await phone.page.getByRole('button', {name: scientificName}).first().click();
  await phone.tap('naming.choose');
  await phone.sees('Your choice');
}

const savedNames = async (phone: Phone) =>
  (await phone.stored('species')).map(({scientificName}) => scientificName);

test('a guess is put right by a mark, and the choice outlives Back and a restart', async () => {
  const phone = await wrongGuess();
  await phone.tap('result.compare');
  await phone.page.getByRole('radio', {name: MARK}).click();
  await phone.sees('Your choice');
  await phone.tap('actions.back');
  await phone.page.reload();
  await phone.text('Ready to save').click();
  await phone.page.getByRole('radio', {name: MARK, checked: true}).waitFor();

  const screen = await phone.page.getByRole('main').innerText();
  expect(screen).not.toMatch(/Confidence|30%|Safe to touch/);
  await phone.save();
  expect(await savedNames(phone)).toEqual([RIGHT]);
});

test("a larva is not compared with the adult's marks", async () => {
  const phone = await signedInPhone();
  const named = {...(await candidate(phone, RIGHT, 0.4)), fieldMark: MARK};
  await answerNext(phone, replyOf(named, {lifeStage: 'larva'}));
  await phone.pick('hoverfly');
  await phone.sees(phone.t('result.larva'));
  expect(await phone.text(MARK).count()).toBe(0);
});

test('a guess is put right by search', async () => {
  const phone = await wrongGuess();
  await phone.tap('naming.search');
  await chooseBySearch(phone, 'honeybee', 'Apis mellifera');
  await phone.sees('Don’t touch');
  await phone.save();
  expect(await savedNames(phone)).toEqual(['Apis mellifera']);
});

test('a guess is saved as its group, which is no new species', async () => {
  const phone = await wrongGuess();
  await phone.page.getByRole('radio', {name: 'Syrphidae'}).click();
  await phone.sees('Your choice');
  await phone.tap('result.save');
  await phone.sees(phone.t('result.saved'));
  expect(await phone.text('New species').count()).toBe(0);
  await phone.tap('actions.done');
  expect(await phone.figure('stats.streak')).toBe('1 day');
  await phone.tap('tabs.Collection', 'tab');
  await phone.sees('A hoverfly');
  await phone.sees('0 species, 1 group');
});

test('a guess is marked once it is saved, and is put right there', async () => {
  const phone = await wrongGuess();
  await phone.save();
  const points = await phone.figure('stats.points');
  await phone.tap('tabs.Collection', 'tab');
  await phone.text('Unconfirmed').click();
  await phone.sees('Unconfirmed guess');
  await phone.tap('naming.change');
  await chooseBySearch(phone, 'marmalade', RIGHT);
  await phone.sees(RIGHT);
  await phone.tap('actions.back');
  await phone.sees('1 species');
  expect(await phone.text('Unconfirmed').count()).toBe(0);
  expect(await savedNames(phone)).toEqual([RIGHT]);
  await phone.tap('tabs.Home', 'tab');
  expect(await phone.figure('stats.points')).toBe(points);
});

test('the encyclopedia is browsed down to a species, and needs a connection', async () => {
  const phone = await signedInPhone();
  await phone.tap('tabs.Collection', 'tab');
  await phone.tap('search.title');
  await phone.tap('search.groups.beetles');
  await phone.page.getByRole('button', {name: 'Coccinellidae'}).click();
  await phone.page
    .getByRole('button', {name: 'Coccinella septempunctata'})
    .click();
  await phone.sees('Behaviour');
  expect(await savedNames(phone)).toEqual([]);

  await phone.tap('actions.back');
  await phone.page.context().setOffline(true);
  await phone.page.getByRole('button', {name: 'Harmonia axyridis'}).click();
  await phone.sees('The encyclopedia needs a connection');
  await phone.page.context().setOffline(false);
  await phone.sees('Behaviour');
});
