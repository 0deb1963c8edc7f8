import {
  type Entries,
  filesWith,
  loadFiles,
  PROFILES_FILE,
  SIZES_FILE,
  smallCatalogue,
  soundEntries,
  SPECIES_FILE,
  translated,
} from '../testing/smallCatalogue';
import {findFaults} from '../validate';

const causesOf = (faults: string[]): string[] =>
  faults.map(fault => fault.replace(/^\S+:\d+: /, ''));

test('a sound catalogue has no fault', () => {
  expect(findFaults(smallCatalogue())).toEqual([]);
});

test.each([
  'phrase',
  'behaviour',
  'size',
  'colours',
  'regions',
  'habitats',
  'danger',
] as const)('a family and an order need %s', field => {
  const change = {[field]: undefined};
  const catalogue = smallCatalogue({Hymenoptera: change, Apidae: change});
  expect(causesOf(findFaults(catalogue))).toEqual([
    `Apidae has no ${field}`,
    `Hymenoptera has no ${field}`,
  ]);
});

test.each(['behaviour', 'colours', 'regions', 'habitats', 'danger'] as const)(
  'a much photographed species needs its own %s',
  field => {
    const catalogue = smallCatalogue({'Apis mellifera': {[field]: undefined}});
    expect(causesOf(findFaults(catalogue))).toEqual([
      `Apis mellifera has no ${field}`,
    ]);
  },
);

test('a main species needs a written size where none is sourced', () => {
  const catalogue = loadFiles({
    ...filesWith(),
    [SIZES_FILE]: 'species\tmin_mm\tmax_mm\tsource\n',
  });
  expect(causesOf(findFaults(catalogue))).toEqual([
    'Apis mellifera has no size',
  ]);
});

const dangerous = {
  danger: 'dangerous',
  dangerNote: translated('mass attack'),
  phrase: translated('a fierce bee'),
} as const;

test.each<[string, Entries]>([
  [
    'Apidae has no name in es',
    {Apidae: {name: {...translated('bees'), es: null}}},
  ],
  [
    'Bombus has an adultDanger, but no danger beside it',
    {Bombus: {adultDanger: 'harmless'}},
  ],
  [
    'Apidae has an adultDanger above its danger',
    {Apidae: {adultDanger: 'dangerous'}},
  ],
  ['Apidae has no adultDangerNote', {Apidae: {adultDanger: 'mild'}}],
  [
    'Apidae has an adultDangerNote, but no milder adultDanger',
    {Apidae: {adultDangerNote: translated('nips')}},
  ],
  ['Bombus has a rarity, which only a species can have', {Bombus: {rarity: 1}}],
  [
    'Bombus has a mark of over 90 characters',
    {Bombus: {mark: translated('furry '.repeat(15))}},
  ],
  ['Hymenoptera has no dangerNote', {Hymenoptera: {dangerNote: undefined}}],
  [
    'Tetragonisca is mild, but has no dangerNote for that level',
    {Tetragonisca: {danger: 'mild', phrase: translated('a stingless bee')}},
  ],
  [
    'Tetragonisca is mild, but has no phrase for that level',
    {Tetragonisca: {danger: 'mild', dangerNote: translated('nips')}},
  ],
  [
    'Apis mellifera is worse than its family, so its genus needs a danger level too',
    {'Apis mellifera': dangerous},
  ],
  [
    'Hymenoptera is caution, but has dangerous members',
    {Hymenoptera: {danger: 'caution'}, Bombus: dangerous},
  ],
  [
    'Apis dorsata repeats a behaviour text of Apidae',
    {'Apis dorsata': {behaviour: {...translated('own'), de: 'bee life (de)'}}},
  ],
  [
    'Apidae has an untranslated dangerNote',
    {Apidae: {dangerNote: {...translated('sting'), fr: 'sting (en)'}}},
  ],
  [
    expect.stringMatching(/^Bombus sylvarum breaks the contract: avgSizeMm/),
    {Bombus: {size: [0.01, 0.02]}},
  ],
])('%s', (cause, changes) => {
  expect(causesOf(findFaults(smallCatalogue(changes)))).toEqual([cause]);
});

test("a moth with a dangerous caterpillar needs that caterpillar's look", () => {
  const {Hymenoptera, ...entries} = soundEntries();
  const files = filesWith({
    ...entries,
    Lepidoptera: Hymenoptera,
    Bombus: {...dangerous, adultDanger: 'harmless', larvaLook: 'spiny'},
  });
  const species = files[SPECIES_FILE].replaceAll('Hymenoptera', 'Lepidoptera');
  expect(
    causesOf(findFaults(loadFiles({...files, [SPECIES_FILE]: species}))),
  ).toEqual(['Bombus sylvarum has no larvaLook']);
});

test("a fault points at the taxon's entry", () => {
  const entries = soundEntries();
  delete entries.Apidae.phrase;
  const files = filesWith(entries);
  const line = files[PROFILES_FILE].split('\n').indexOf('Apidae:') + 1;
  expect(findFaults(loadFiles(files))).toEqual([
    `${PROFILES_FILE}:${line}: Apidae has no phrase`,
  ]);
});

test('a family without an entry is reported where it is first listed', () => {
  const entries = soundEntries();
  delete entries.Apidae;
  expect(findFaults(loadFiles(filesWith(entries)))).toContain(
    'sourced/species.tsv:2: Apidae has no danger',
  );
});
