import {LANGUAGES} from '../../../contract';
import type {Catalogue} from '../load';
import {profileOf} from '../profile';
import {
  type Files,
  filesWith,
  loadFiles,
  NAMES_FILE,
  PROFILES_FILE,
  SIZES_FILE,
  smallCatalogue,
  SPECIES_FILE,
  speciesIn,
  SYNONYMS_FILE,
} from '../testing/smallCatalogue';

const sound = filesWith();

describe('finding a species', () => {
  const catalogue = smallCatalogue();

  test.each([
    'Apis mellifera',
    'APIS MELLIFERA',
    '  apis   mellifera ',
    'apis_mellifera',
    'Apis mellifica',
    'apis MELLIFICA',
  ])('%j is the honey bee', name => {
    expect(catalogue.find(name)?.scientificName).toBe('Apis mellifera');
  });

  test.each(['', 'Apis', 'Apidae', 'Apis nova', 'constructor'])(
    '%j is no species',
    name => expect(catalogue.find(name)).toBeUndefined(),
  );

  test('a synonym is not a species of its own', () => {
    expect(catalogue.species).toHaveLength(4);
  });
});

describe('files as editors save them', () => {
  const contentOf = ({version, species}: Catalogue) => ({
    version,
    profiles: species.flatMap(one =>
      LANGUAGES.map(language => profileOf(one, language)),
    ),
  });
  const resaved = (save: (text: string) => string): Files =>
    Object.fromEntries(
      Object.entries(sound).map(([file, text]) => [file, save(text)]),
    );

  test.each<[string, (text: string) => string]>([
    ['CRLF', text => text.replaceAll('\n', '\r\n')],
    ['mixed line endings', text => text.replace('\n', '\r\n')],
    ['a byte-order mark', text => `\uFEFF${text}`],
    ['both', text => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
  ])('%s changes nothing, not even the version', (_, save) => {
    expect(contentOf(loadFiles(resaved(save)))).toEqual(
      contentOf(loadFiles(sound)),
    );
  });

  test.each<[string, (text: string) => string]>([
    ['no final newline', text => text.trimEnd()],
    ['blank lines at the end', text => `${text}\n\n`],
  ])('%s changes no profile', (_, save) => {
    expect(contentOf(loadFiles(resaved(save))).profiles).toEqual(
      contentOf(loadFiles(sound)).profiles,
    );
  });

  test('a .yml file counts, and a file of comments is no error', () => {
    const catalogue = loadFiles({
      ...sound,
      'profiles/more/apis.yml': 'Apis:\n  size: [8, 20]\n',
      'profiles/empty.yaml': '# Nothing yet.\n',
    });
    expect(catalogue.groups.get('Apis')?.entry?.size).toEqual([8, 20]);
  });

  test('a correction changes the version', () => {
    expect(smallCatalogue({Bombus: {size: [10, 23]}}).version).not.toBe(
      smallCatalogue().version,
    );
  });
});

describe('a broken profile file names its line and the cause', () => {
  const FILE = 'profiles/new.yaml';
  const loadWith = (content: string | Buffer) => () =>
    loadFiles({...sound, [FILE]: content});

  test.each([
    ['bad indentation', '  danger: mild\n   size: [1, 2]', 4, 'indentation'],
    ['a repeated field', '  danger: mild\n  danger: mild', 4, 'duplicated'],
    ['a misspelt field', '  look: bee\n  dangr: mild', 4, 'dangr'],
    ['an unknown level', '  look: bee\n  danger: deadly', 4, 'Apis > danger'],
    ['an unknown colour', '  colours: [pink]', 3, 'Apis > colours'],
    ['an unknown region', '  regions: [mars]', 3, 'Apis > regions'],
    ['no region', '  regions: []', 3, 'Apis > regions'],
    ['a reversed size', '  size: [9, 3]', 3, 'smaller size first'],
    ['an absurd size', '  size: [9, 900]', 3, 'Apis > size'],
    ['a missing language', '  phrase:\n    en: a bee', 3, 'phrase > fr'],
    ['an unknown language', '  name:\n    en: Bee\n    it: Ape', 5, 'it'],
    ['a blank text', "  name:\n    en: ' '", 4, 'name > en'],
    ['a title as article', '  article: Honey bee', 3, 'Apis > article'],
    ['an unknown taxon', '  look: bee\nApis nova: {}', 4, 'not in species'],
    ['a second entry', '  look: bee\nBombus: {}', 4, PROFILES_FILE],
  ])('%s', (_, body, line, cause) => {
    expect(loadWith(`# Comment\nApis:\n${body}\n`)).toThrow(
      new RegExp(`^${FILE}:${line}: .*${cause}`),
    );
  });

  test('a list in place of entries', () => {
    expect(loadWith('- Apis\n')).toThrow(`${FILE}:1: the file: `);
  });

  test('a fault in a later entry is not blamed on an earlier one', () => {
    expect(
      loadWith('Apis:\n  danger: mild\n\nBombus:\n  danger: bad\n'),
    ).toThrow(`${FILE}:5: Bombus > danger`);
  });

  test('another encoding', () => {
    const text = 'Apis:\n  name:\n    fr: Abeille mellifère\n';
    expect(loadWith(Buffer.from(text, 'latin1'))).toThrow(
      `${FILE}:3: save this file as UTF-8`,
    );
    expect(loadWith(Buffer.from(`\uFEFF${text}`, 'utf16le'))).toThrow(
      `${FILE}:1: save this file as UTF-8`,
    );
  });
});

describe('a broken table names its line and the cause', () => {
  const BEE = 'Hymenoptera|Apidae';

  test.each([
    [SPECIES_FILE, `apis nova|${BEE}|||||extended`, 'Genus species'],
    [SPECIES_FILE, `Apis nova|${BEE}|many||||main`, 'whole number'],
    [SPECIES_FILE, `Apis nova|${BEE}||||Bee|main`, 'Wikidata item'],
    [SPECIES_FILE, `Apis nova|${BEE}|||||other`, 'list: '],
    [SPECIES_FILE, `Apis nova|${BEE}|extended`, 'Too few fields'],
    [SPECIES_FILE, `Apis dorsata|${BEE}|||||main`, 'listed twice'],
    [NAMES_FILE, 'Apis nova|en|New Bee|test', 'not in species.tsv'],
    [NAMES_FILE, 'Apis dorsata|it|Ape gigante|test', 'language: '],
    [NAMES_FILE, 'Apis dorsata|en|Giant|Honey Bee|test', 'Too many fields'],
    [NAMES_FILE, 'Apis dorsata|en|Giant Honey Bee|', 'source: '],
    [NAMES_FILE, 'Apis mellifera|en|Bee|test', 'already has a name in en'],
    [SIZES_FILE, 'Apis dorsata|17,5|20|test', 'min_mm: '],
    [SIZES_FILE, 'Apis dorsata|20|17|test', 'smaller size first'],
    [SIZES_FILE, 'Apis mellifera|1|2|test', 'already has a size'],
    [SYNONYMS_FILE, 'Apis dorsata|Apis mellifera|test', 'already names'],
    [SYNONYMS_FILE, 'Apis vetus|Apis nova|test', 'not in species.tsv'],
  ])('%s with %s', (file, row, cause) => {
    const line = sound[file].split('\n').length;
    const text = `${sound[file]}${row.replaceAll('|', '\t')}\n`;
    expect(() => loadFiles({...sound, [file]: text})).toThrow(
      new RegExp(`^${file}:${line}: .*${cause}`),
    );
  });
});

test('sourced facts reach the species', () => {
  expect(speciesIn(smallCatalogue(), 'Apis mellifera')).toMatchObject({
    list: 'main',
    inFrance: true,
    records: 20_000,
    sourced: {size: [11, 14], article: 'Q30034'},
  });
});
