import {replyOf} from '../app/testing/fixtures';
import {answerNext, candidate} from './support/answers';
import type {Phone} from './support/Phone';
import {withRealServer} from './support/session';

const {newPhone, signedInPhone} = withRealServer();

const screenText = (phone: Phone) => phone.page.getByRole('main').innerText();

test("the species' own note comes first, and the cause follows the language", async () => {
  const phone = await signedInPhone();
  const wasp = await candidate(phone, 'Vespula vulgaris');
  const hornet = await candidate(phone, 'Vespa crabro');
  await answerNext(
    phone,
    replyOf(wasp, {
      worstDangerLevel: 'dangerous',
      worstDangerReason: {phrase: hornet.phrase!, note: hornet.dangerNote!},
      worstDangerCause: {
        kind: 'lookAlike',
        taxon: hornet,
        isPlainlyAdult: true,
        lookedLike: null,
      },
    }),
  );
  await phone.pick('hoverfly');
  await phone.sees('Keep away');
  expect(await screenText(phone)).toMatch(
    new RegExp(
      `${wasp.commonName}: Caution\\n${wasp.dangerNote}[^]*It could also be a hornet`,
    ),
  );
  await phone.save();

  await phone.openSettings();
  await phone.control('radio', 'Français').click();
  phone.language = 'fr';
  await phone.tap('actions.back');
  await phone.tap('tabs.Collection', 'tab');
  await phone.page.getByRole('button', {name: wasp.commonName}).click();
  await phone.sees(/^Pour cette photo\s: Ce pourrait aussi être un frelon\.$/);
  expect(await phone.page.getByRole('alert').allInnerTexts()).toEqual([
    expect.stringContaining('Prudence'),
    expect.stringContaining('Dangereux'),
  ]);
});

test('an adult moth gets its own level, and a line on its caterpillar', async () => {
  const phone = await signedInPhone();
  const moth = await candidate(phone, 'Lonomia obliqua');
  const {dangerLevel} = moth.adult!;
  await answerNext(
    phone,
    replyOf(moth, {isPlainlyAdult: true, worstDangerLevel: dangerLevel}),
  );
  await phone.pick('moth');
  await phone.sees('The caterpillar: Dangerous');
  await phone.sees(moth.dangerNote!);
  expect(await phone.page.getByRole('alert').innerText()).toContain(
    phone.t(`danger.level.${dangerLevel}`),
  );
  expect(await screenText(phone)).not.toMatch(/wash it/i);
});

test('a refused photo keeps its warning, and nobody is told to come closer', async () => {
  const phone = await signedInPhone();
  await answerNext(phone, {
    isInsect: false,
    confidence: 0.6,
    lookedLike: null,
    worstDangerLevel: 'dangerous',
  });
  await phone.pick('room');
  await phone.sees('Keep away');
  expect(await screenText(phone)).toMatch(/stay back and zoom/);
  await phone.tap('firstAid.title');
  await phone.control('heading', 'First aid').waitFor();
});

test('first aid is one tap from Welcome and from Home, offline', async () => {
  for (const phone of [await newPhone(), await signedInPhone()]) {
    await phone.control('button', 'First aid').waitFor();
    await phone.page.context().setOffline(true);
    await phone.tap('firstAid.title');
    await phone.control('heading', 'First aid').waitFor();
  }
});
