import {dangerNoteOf, warningPhraseOf} from '../inheritance';
import {profileOf} from '../profile';
import {rarityOf} from '../rarity';
import {
  type Entries,
  smallCatalogue,
  speciesIn,
  translated,
} from '../testing/smallCatalogue';

const species = (name: string, changes?: Entries) =>
  speciesIn(smallCatalogue(changes), name);

describe('inheritance', () => {
  test('a species with its own facts inherits none', () => {
    expect(profileOf(species('Apis mellifera'), 'de')).toEqual({
      scientificName: 'Apis mellifera',
      commonName: 'Apis mellifera',
      family: 'Apidae',
      familyCommonName: 'bees (de)',
      order: 'Hymenoptera',
      orderCommonName: 'hymenopterans (de)',
      description: 'honey bee life (de)',
      avgSizeMm: 12.5,
      sizeRangeMm: {min: 11, max: 14},
      sizeMeasure: 'bodyLength',
      habitatRegions: ['europe'],
      dangerLevel: 'caution',
      dangerNote: 'bee warning (de)',
      colours: ['brown', 'yellow'],
      rarity: 1,
      rarityIsEstimate: false,
      encyclopediaId: 'Q30034',
      profileLanguage: 'de',
      inherited: {},
    });
  });

  test('each missing fact comes from the nearest group, which is named', () => {
    const profile = profileOf(
      species('Bombus sylvarum', {
        'Bombus sylvarum': {behaviour: undefined},
        Apidae: {behaviour: undefined},
      }),
      'en',
    );
    expect(profile).toMatchObject({
      description: 'hymenopteran life (en)',
      sizeRangeMm: {min: 10, max: 22},
      habitatRegions: ['northern-asia'],
      dangerLevel: 'caution',
      encyclopediaId: null,
    });
    expect(profile.inherited).toEqual({
      description: 'order',
      avgSizeMm: 'genus',
      habitatRegions: 'genus',
      dangerLevel: 'family',
      colours: 'family',
    });
  });

  test("a group's typical size lies below the middle of its range", () => {
    expect(profileOf(species('Apis dorsata'), 'en').avgSizeMm).toBe(10);
  });

  test('an unknown level is an error, never harmless', () => {
    const unlabelled = species('Apis dorsata', {
      Apidae: {danger: undefined},
      Hymenoptera: {danger: undefined},
    });
    expect(() => profileOf(unlabelled, 'en')).toThrow(
      'sourced/species.tsv:3: Apis dorsata has no danger',
    );
  });
});

describe('warnings', () => {
  test("a stingless bee does not get its family's sting", () => {
    expect(profileOf(species('Tetragonisca angustula'), 'en')).toMatchObject({
      dangerLevel: 'harmless',
      dangerNote: null,
    });
  });

  test('a note does not pass through a group of another level', () => {
    const giant = species('Apis dorsata', {
      'Apis dorsata': {danger: 'dangerous'},
    });
    expect(dangerNoteOf(giant)).toBeUndefined();
    expect(warningPhraseOf(giant, 'en')).toBe('Apis dorsata');
  });

  test('the nearest note and phrase of the same level are used', () => {
    const carder = species('Bombus sylvarum', {
      Bombus: {dangerNote: translated('bumblebee warning')},
    });
    expect(dangerNoteOf(carder)?.es).toBe('bumblebee warning (es)');
    expect(warningPhraseOf(carder, 'fr')).toBe('some bee (fr)');
  });
});

describe('written facts against sourced ones', () => {
  test('a written name wins in its language alone', () => {
    const bee = species('Apis mellifera');
    expect(profileOf(bee, 'fr').commonName).toBe('Abeille mellifère');
    expect(profileOf(bee, 'en').commonName).toBe('Western Honey Bee');
  });

  test('null withdraws a name, and a size or article replaces one', () => {
    const bee = species('Apis mellifera', {
      'Apis mellifera': {name: {en: null}, size: [10, 20], article: 'Q1'},
    });
    expect(profileOf(bee, 'en')).toMatchObject({
      commonName: 'Apis mellifera',
      avgSizeMm: 15,
      encyclopediaId: 'Q1',
    });
  });
});

describe('rarity', () => {
  test.each([
    [15_000, 1],
    [14_999, 2],
    [4_000, 2],
    [1_200, 3],
    [300, 4],
    [299, 5],
  ])('%d records give %d', (records, rarity) => {
    expect(rarityOf(records)).toBe(rarity);
  });

  test('without a count it is marked as an estimate', () => {
    expect(profileOf(species('Bombus sylvarum'), 'en')).toMatchObject({
      rarity: 4,
      rarityIsEstimate: true,
    });
  });
});
