import fc from 'fast-check';
import {REGIONS} from '../../../contract';
import {
  afterSaving,
  HOVERFLIES,
  LADYBIRD,
  NEW_LEDGER,
  WASP,
} from '../../testing/fixtures';
import {articleUrl} from '../article';
import {
  type CollectionEntry,
  entriesOf,
  filterEntries,
  type Filters,
  NO_FILTERS,
  rarestOf,
  sortEntries,
  type SortOrder,
} from '../collection';
import {nearestFamiliarThing} from '../familiarSizes';
import {habitatNames} from '../habitat';
import {displayName} from '../names';

const STAG = {
  ...LADYBIRD,
  scientificName: 'Lucanus cervus',
  commonName: 'Großer Hirschkäfer',
  family: 'Lucanidae',
  dangerLevel: 'mild' as const,
  colours: ['brown' as const],
  avgSizeMm: 50,
  rarity: 3,
};
const ledger = [LADYBIRD, WASP, STAG, LADYBIRD].reduce(
  (saved, species, index) =>
    afterSaving(saved, `p${index}`, species, new Date(2027, 0, 1 + index)),
  NEW_LEDGER,
);
ledger.species['vespula vulgaris'].favourite = true;
Object.assign(ledger.observations[0], {lat: 0, lng: 0});
const entries = entriesOf(ledger.species, ledger.observations);

const genera = (list: CollectionEntry[]) =>
  list.map(({species}) => species.scientificName.split(' ')[0]).join(' ');

test('a card shows the latest photo', () => {
  expect(entries[0].latest?.id).toBe('p3');
});

test.each<[Partial<Filters>, string]>([
  [{}, 'Coccinella Vespula Lucanus'],
  [{families: ['Vespidae', 'Lucanidae']}, 'Vespula Lucanus'],
  [{families: ['Vespidae'], dangerLevels: ['harmless']}, ''],
  [{colours: ['red', 'brown']}, 'Coccinella Lucanus'],
  [{dangerLevels: ['caution']}, 'Vespula'],
  [{favouritesOnly: true}, 'Vespula'],
  [{minRarity: 3}, 'Lucanus'],
  [{hasLocation: true}, 'Coccinella'],
])('filter %j', (filters, expected) => {
  expect(genera(filterEntries(entries, {...NO_FILTERS, ...filters}, ''))).toBe(
    expected,
  );
});

test.each([
  ['GROSSER hirschkafer', 'Lucanus'],
  ['käfer', 'Lucanus'],
  [' seven spot ', 'Coccinella'],
  ['vulgaris', 'Vespula'],
  ['.*', ''],
])('search for "%s"', (search, expected) => {
  expect(genera(filterEntries(entries, NO_FILTERS, search))).toBe(expected);
});

test('any name is found by itself, however its accents are encoded', () => {
  const name = fc.string({
    unit: fc.constantFrom(...'aeÉéñÜüßœ-’ (['),
    minLength: 1,
  });
  fc.assert(
    fc.property(name, commonName => {
      const entry = {
        ...entries[0],
        species: {...entries[0].species, commonName},
      };
      expect(
        filterEntries(
          [entry],
          NO_FILTERS,
          commonName.normalize('NFD').toUpperCase(),
        ),
      ).toEqual([entry]);
    }),
    {seed: 1},
  );
});

test.each<[SortOrder, string]>([
  ['newest', 'Lucanus Vespula Coccinella'],
  ['oldest', 'Coccinella Vespula Lucanus'],
  ['nameAscending', 'Vespula Lucanus Coccinella'],
  ['nameDescending', 'Coccinella Lucanus Vespula'],
  ['rarest', 'Lucanus Coccinella Vespula'],
  ['largest', 'Lucanus Vespula Coccinella'],
  ['smallest', 'Coccinella Vespula Lucanus'],
])('sort by %s', (order, expected) => {
  expect(genera(sortEntries([...entries].reverse(), order, 'en'))).toBe(
    expected,
  );
});

test('an unknown rarity, and a group, are never a prize', () => {
  const unknown = [{rarityIsEstimate: true}, {rank: 'genus' as const}].map(
    fields => ({
      ...entries[0],
      species: {
        ...entries[0].species,
        ...fields,
        scientificName: 'Unknown',
        rarity: 5,
      },
    }),
  );
  const all = [...unknown, ...entries];
  expect(genera(sortEntries(all, 'rarest', 'en'))).toBe(
    'Lucanus Coccinella Vespula Unknown Unknown',
  );
  expect(genera(rarestOf(all, 'en'))).toBe('Lucanus Coccinella Vespula');
  expect(genera(filterEntries(all, {...NO_FILTERS, minRarity: 2}, ''))).toBe(
    'Lucanus',
  );
});

test('a species with no common name, and a group, lead with their phrase', () => {
  const latin = {
    scientificName: 'Triatoma rubida',
    commonName: 'Triatoma rubida',
  };
  const species = {...entries[0].species, ...latin, phrase: 'a kissing bug'};
  expect(displayName(species)).toBe('A kissing bug');
  expect(displayName(latin)).toBe('Triatoma rubida');
  expect(displayName({...WASP, phrase: 'a wasp'})).toBe('Common Wasp');
  expect(displayName(HOVERFLIES)).toBe('A hoverfly');
  expect(
    filterEntries([{...entries[0], species}], NO_FILTERS, 'kissing'),
  ).toHaveLength(1);
});

test('a profile is put in familiar terms', () => {
  expect(nearestFamiliarThing(6.5).thing).toBe('riceGrain');
  expect(nearestFamiliarThing(95).thing).toBe('bankCard');
  expect(habitatNames([...REGIONS])).toEqual(['worldwide']);
  expect(habitatNames(REGIONS.slice(0, 3))).toEqual([
    'north-america',
    'central-america',
  ]);
  expect(habitatNames(['eastern-north-america'])).toEqual([
    'eastern-north-america',
  ]);
});

test("an article opens in the user's language, or else in English", () => {
  expect(articleUrl('Q1', 'fr')).toMatch(/\/frwiki,enwiki\/Q1$/);
  expect(articleUrl('Q1', 'en')).toMatch(/\/enwiki\/Q1$/);
});
