import {smallCatalogue} from '../testing/smallCatalogue';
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
  ])('%j becomes %j', (text, expected) => {
    expect(translate({text, language: 'fr'})).toEqual({
      text: expected,
      profile: null,
    });
  });

  test('unknown text is never echoed', () => {
    expect(translate({text: 'Good day', language: 'fr'})).toBeUndefined();
  });

  test('a name is not made up for a language that has none', () => {
    expect(
      translate({text: 'Western Honey Bee', language: 'es'}),
    ).toBeUndefined();
  });
});

describe('text with its species', () => {
  const translateForBee = (text: string) =>
    translate({text, language: 'es', scientificName: 'apis mellifica'});

  test('the whole profile comes along', () => {
    expect(translateForBee('bee warning (en)')).toMatchObject({
      text: 'bee warning (es)',
      profile: {scientificName: 'Apis mellifera', profileLanguage: 'es'},
    });
  });

  test("a description from an older catalogue becomes today's", () => {
    expect(translateForBee('Bees once did this.')?.text).toBe(
      'honey bee life (es)',
    );
  });

  test('the scientific name stands in for a missing common one', () => {
    expect(translateForBee('Western Honey Bee')?.text).toBe('Apis mellifera');
  });

  test('an unknown species leaves the text to be placed alone', () => {
    const request = {language: 'de', scientificName: 'Apis nova'} as const;
    expect(translate({...request, text: 'bees (en)'})?.text).toBe('bees (de)');
    expect(translate({...request, text: 'Good day'})).toBeUndefined();
  });
});
