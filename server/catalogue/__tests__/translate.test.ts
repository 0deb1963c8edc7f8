import {dangerNoteOf} from '../danger';
import {smallCatalogue, taxonIn, translated} from '../testing/smallCatalogue';
import {createTranslator} from '../translate';

const translate = createTranslator(smallCatalogue());

describe('text alone', () => {
  test.each([
    ['honey bee life (en)', 'honey bee life (fr)'],
    ['bee warning (de)', 'bee warning (fr)'],
    ['some bee (es)', 'some bee (fr)'],
    ['bees (en)', 'bees (fr)'],
    ['Western Honey Bee', 'Abeille mellifère'],
    ['  western\nHONEY  bee ', 'Abeille mellifère'],
    ['Abeille mellifère'.normalize('NFD'), 'Abeille mellifère'],
  ])('%j becomes %j', async (text, expected) => {
    expect(await translate({text, language: 'fr'})).toEqual({
      text: expected,
      profile: null,
    });
  });

  test('unknown text is never echoed', async () => {
    expect(await translate({text: 'Good day', language: 'fr'})).toBeUndefined();
  });

  test('a name is not made up for a language that has none', async () => {
    expect(
      await translate({text: 'Western Honey Bee', language: 'es'}),
    ).toBeUndefined();
  });
});

describe('text with its species', () => {
  const translateForBee = (text: string) =>
    translate({text, language: 'es', scientificName: 'apis mellifica'});

  test('the whole profile comes along', async () => {
    expect(await translateForBee('bee warning (en)')).toMatchObject({
      text: 'bee warning (es)',
      profile: {scientificName: 'Apis mellifera', profileLanguage: 'es'},
    });
  });

  test("a description from an older catalogue becomes today's", async () => {
    expect((await translateForBee('Bees once did this.'))?.text).toBe(
      'honey bee life (es)',
    );
  });

  test('the scientific name stands in for a missing common one', async () => {
    expect((await translateForBee('Western Honey Bee'))?.text).toBe(
      'Apis mellifera',
    );
  });

  test('an unknown species leaves the text to be placed alone', async () => {
    const request = {language: 'de', scientificName: 'Apis nova'} as const;
    expect((await translate({...request, text: 'bees (en)'}))?.text).toBe(
      'bees (de)',
    );
    expect(await translate({...request, text: 'Good day'})).toBeUndefined();
  });
});

test("a group's note that is made from a member's is translated too", async () => {
  const catalogue = smallCatalogue({
    'Apis dorsata': {
      danger: 'dangerous',
      dangerNote: translated('mass attack'),
      phrase: translated('a giant bee'),
    },
  });
  const text = dangerNoteOf(taxonIn(catalogue, 'Apis'))?.en ?? '';
  for (const scientificName of ['apis', undefined]) {
    const reply = await createTranslator(catalogue)({
      text,
      language: 'de',
      scientificName,
    });
    expect(reply?.text).toMatch(/a giant bee \(de\) sein. mass attack \(de\)$/);
  }
});
