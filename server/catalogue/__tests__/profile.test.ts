import {REGIONS} from '../../../contract';
import {dangerNoteOf, warningPhraseOf} from '../danger';
import {profileOf} from '../profile';
import {rarityOf} from '../rarity';
import {
  type Entries,
  smallCatalogue,
  speciesIn,
  taxonIn,
  translated,
} from '../testing/smallCatalogue';

const species = (name: string, changes?: Entries) =>
  speciesIn(smallCatalogue(changes), name);

describe('inheritance', () => {
  test('a species with its own facts inherits none', () => {
    expect(profileOf(species('Apis mellifera'), 'de')).toEqual({
      scientificName: 'Apis mellifera',
      commonName: 'Apis mellifera',
      phrase: 'some bee (de)',
      family: 'Apidae',
      familyCommonName: 'bees (de)',
      order: 'Hymenoptera',
      orderCommonName: 'hymenopterans (de)',
      description: 'honey bee life (de)',
      avgSizeMm: 12.5,
      sizeRangeMm: {min: 11, max: 14},
      sizeMeasure: 'bodyLength',
      habitatRegions: ['europe'],
      habitats: ['meadows'],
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
      habitats: 'family',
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

const profile = (name: string, changes?: Entries) =>
  profileOf(taxonIn(smallCatalogue(changes), name), 'en');

describe('life stages', () => {
  const milderAdults: Entries = {
    Apidae: {adultDanger: 'mild', adultDangerNote: translated('adult nips')},
  };

  test('a milder adult is inherited with the level', () => {
    expect(profile('Apis dorsata', milderAdults)).toMatchObject({
      dangerLevel: 'caution',
      dangerNote: 'bee warning (en)',
      adult: {dangerLevel: 'mild', dangerNote: 'adult nips (en)'},
    });
  });

  test("a species with its own level does not take its family's adult", () => {
    expect(profile('Apis mellifera', milderAdults).adult).toBeUndefined();
  });

  test.each(['caution', 'dangerous'] as const)(
    'an adult at %s is not milder',
    adultDanger => {
      expect(
        profile('Apis dorsata', {Apidae: {adultDanger}}).adult,
      ).toBeUndefined();
    },
  );

  test("one member whose adult hurts keeps up the group's adult level", () => {
    expect(profile('Apidae', milderAdults).adult).toBeUndefined();
    expect(profile('Bombus', milderAdults).adult?.dangerLevel).toBe('mild');
  });
});

describe('groups', () => {
  test('a genus takes what it lacks from its family', () => {
    expect(profile('Bombus')).toMatchObject({
      rank: 'genus',
      commonName: 'Bombus',
      family: 'Apidae',
      sizeRangeMm: {min: 10, max: 22},
      rarityIsEstimate: true,
      inherited: {description: 'family', dangerLevel: 'family'},
    });
  });

  test('an order stands for its own family', () => {
    expect(profile('Hymenoptera')).toMatchObject({
      rank: 'order',
      family: 'Hymenoptera',
      familyCommonName: 'hymenopterans (en)',
      dangerNote: 'hymenopteran warning (en)',
    });
  });

  test("a group takes its worst member's level, and says whose it is", () => {
    const changes: Entries = {
      'Apis dorsata': {
        danger: 'dangerous',
        dangerNote: translated('mass attack'),
        phrase: translated('a giant bee'),
      },
    };
    expect(profile('Apidae', changes)).toMatchObject({
      phrase: 'some bee (en)',
      dangerLevel: 'dangerous',
      dangerNote:
        'Take care with this whole group: it could be a giant bee (en). mass attack (en)',
    });
    expect(profile('Apis', changes).phrase).toBeUndefined();
    expect(profile('Apis', changes).inherited.dangerLevel).toBeUndefined();
  });
});

describe('where it lives', () => {
  test.each([
    [3, undefined],
    [4, true],
  ])('a genus of %d regions: rangeIsUnknown is %s', (count, isUnknown) => {
    const regions = REGIONS.slice(0, count);
    const carder = profile('Bombus sylvarum', {Bombus: {regions}});
    expect(carder.rangeIsUnknown).toBe(isUnknown);
    expect(carder.habitatRegions).toEqual(regions);
  });

  test("a family's range is its own, and no member's", () => {
    expect(profile('Apidae').rangeIsUnknown).toBeUndefined();
    expect(profile('Apis dorsata').rangeIsUnknown).toBe(true);
  });

  test('habitats are inherited, and a mark is not', () => {
    const changes: Entries = {
      Bombus: {habitats: ['heaths'], mark: translated('furry')},
    };
    expect(profile('Bombus', changes).fieldMark).toBe('furry (en)');
    const carder = profile('Bombus sylvarum', changes);
    expect(carder).toMatchObject({
      habitats: ['heaths'],
      inherited: {habitats: 'genus'},
    });
    expect(carder.fieldMark).toBeUndefined();
  });
});

describe('rarity', () => {
  test.each([
    [8_000, 1],
    [7_999, 2],
    [2_000, 2],
    [250, 3],
    [120, 4],
    [119, 5],
  ])('%d records give %d', (records, rarity) => {
    expect(rarityOf({...species('Apis dorsata'), records}).rarity).toBe(rarity);
  });

  test('without a count it is an estimate, and never rare', () => {
    expect(profile('Bombus sylvarum')).toMatchObject({
      rarity: 3,
      rarityIsEstimate: true,
    });
  });

  test.each(['Bombus sylvarum', 'Apis dorsata'])(
    'a written one wins for %s',
    name => {
      expect(profile(name, {[name]: {rarity: 1}})).toMatchObject({
        rarity: 1,
        rarityIsEstimate: false,
      });
    },
  );
});
