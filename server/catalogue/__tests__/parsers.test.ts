import fc from 'fast-check';
import {dump} from 'js-yaml';
import {COLOURS, DANGER_LEVELS, LANGUAGES, REGIONS} from '../../../contract';
import {parseEntries} from '../entries';
import {nameRowSchema, parseTable} from '../tables';
import {filesWith, NAMES_FILE, PROFILES_FILE} from '../testing/smallCatalogue';

const RUNS = {seed: 1758, numRuns: 200};

const speciesName = fc.stringMatching(/^[A-Z][a-z]{2,9} [a-z]{2,9}$/);
// Beside random text, what YAML or a CSV reader could take for something else.
const text = fc.oneof(
  fc
    .string({unit: 'grapheme', minLength: 1, maxLength: 20})
    .map(value => value.trim())
    .filter(Boolean),
  fc.constantFrom('No', 'null', '1e3', '"Bee', 'a: b', '# c', "l'été", '*x'),
);
const entry = fc.record(
  {
    name: fc.record({en: fc.option(text), de: text}, {requiredKeys: []}),
    size: fc.tuple(
      fc.integer({min: 1, max: 50}),
      fc.integer({min: 50, max: 400}),
    ),
    colours: fc.subarray([...COLOURS]),
    regions: fc.subarray([...REGIONS], {minLength: 1}),
    danger: fc.constantFrom(...DANGER_LEVELS),
    behaviour: fc.record({en: text, fr: text, es: text, de: text}),
  },
  {requiredKeys: []},
);
const entries = fc.dictionary(speciesName, entry, {minKeys: 1, maxKeys: 5});

test('entries survive being written, and know their lines', () => {
  fc.assert(
    fc.property(entries, written => {
      const yaml = dump(written);
      const lines = yaml.split('\n');
      const read = parseEntries('a.yaml', yaml);
      expect(read.map(([taxon]) => taxon)).toEqual(Object.keys(written));
      for (const [taxon, {locate, ...fields}] of read) {
        expect(fields).toEqual(written[taxon]);
        expect(lines[locate().line - 1].split(':')[0]).toBe(taxon);
      }
    }),
    RUNS,
  );
});

test('a wrong level is reported on its own line, wherever it stands', () => {
  fc.assert(
    fc.property(entries, fc.nat(), (written, pick) => {
      const taxa = Object.keys(written);
      const taxon = taxa[pick % taxa.length];
      const yaml = dump({
        ...written,
        [taxon]: {...written[taxon], danger: 'deadly'},
      });
      const line = yaml.split('\n').indexOf('  danger: deadly') + 1;
      expect(() => parseEntries('a.yaml', yaml)).toThrow(
        `a.yaml:${line}: ${taxon} > danger`,
      );
    }),
    RUNS,
  );
});

test('table rows survive being written, and know their lines', () => {
  const row = fc.record({
    species: speciesName,
    language: fc.constantFrom(...LANGUAGES),
    name: text,
    source: text,
  });
  fc.assert(
    fc.property(fc.array(row), rows => {
      const tsv = [
        ['species', 'language', 'name', 'source'],
        ...rows.map(cells => Object.values(cells)),
      ]
        .map(cells => `${cells.join('\t')}\n`)
        .join('');
      expect(parseTable('a.tsv', tsv, nameRowSchema)).toEqual(
        rows.map((cells, index) => ({
          ...cells,
          file: 'a.tsv',
          line: index + 2,
        })),
      );
    }),
    RUNS,
  );
});

test.each<[string, (damaged: string) => unknown]>([
  [PROFILES_FILE, damaged => parseEntries('file', damaged)],
  [NAMES_FILE, damaged => parseTable('file', damaged, nameRowSchema)],
])('damage to %s is only ever reported with a line', (file, parse) => {
  const sound = filesWith()[file];
  const junk = fc.string({
    unit: fc.constantFrom(...'\n\t :-[]{}"\'#&*!|>%aZ9é'),
    maxLength: 6,
  });
  const reports: string[] = [];
  fc.assert(
    fc.property(fc.nat(sound.length), fc.nat(9), junk, (at, cut, inserted) => {
      try {
        parse(sound.slice(0, at) + inserted + sound.slice(at + cut));
      } catch (error) {
        reports.push(String(error));
        expect(String(error)).toMatch(/^CatalogueError: file:[1-9]\d*: \S/);
      }
    }),
    RUNS,
  );
  expect(reports.length).toBeGreaterThan(RUNS.numRuns / 4);
});
