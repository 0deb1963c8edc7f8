import fc from 'fast-check';
import {
  EVERYDAY_GROUPS,
  type SearchQuery,
  searchReplySchema,
} from '../../../contract';
import {loadCatalogue, Search} from '..';
import {wordsOf} from '../search/words';
import {filesWith, inFolder} from '../testing/smallCatalogue';

const catalogue = loadCatalogue();
const search = new Search(catalogue);
const DEFAULTS: SearchQuery = {q: '', language: 'en', limit: 100, offset: 0};

async function namesFor(query: Partial<SearchQuery>): Promise<string[]> {
  const reply = searchReplySchema.parse(
    await search.find({...DEFAULTS, ...query}),
  );
  return reply.results.map(({scientificName}) => scientificName);
}

describe('by name', () => {
  test.each([
    ['honeybee', 'Apis mellifera'],
    ['7 spot ladybug', 'Coccinella septempunctata'],
    ['7 punkt marienkafer', 'Coccinella septempunctata'],
    ['coccinelle a 7 points', 'Coccinella septempunctata'],
    ['red admirl', 'Vanessa atalanta'],
    ['admiral, red', 'Vanessa atalanta'],
    ['monarcfalter', 'Danaus plexippus'],
    ['bourdon ds champs', 'Bombus pascuorum'],
    ['inachus io', 'Aglais io'],
    ['red adm', 'Vanessa atalanta'],
    ['hirschkaefer', 'Lucanus cervus'],
    ['HIRSCHKÄFER'.normalize('NFD'), 'Lucanus cervus'],
    ['cetoine doree', 'Cetonia aurata'],
    ['zitronen falter', 'Gonepteryx rhamni'],
    ['monarch catterpillar', 'Danaus plexippus'],
    ['devil’s coach horse', 'Ocypus olens'],
    ['V. crabro', 'Vespa crabro'],
    ['abaeis mexicana', 'Eurema mexicana'],
    ['Inachis io', 'Aglais io'],
    ['ladybugs', 'Coccinellidae'],
    ['catarina', 'Coccinellidae'],
    ['lightning bug', 'Lampyridae'],
    ['moskito', 'Culicidae'],
    ['syrphidae', 'Syrphidae'],
    ['dragon fly', 'Odonata'],
    ['bumble bee', 'Bombus'],
  ])('%j finds %s first', async (q, name) => {
    expect((await namesFor({q}))[0]).toBe(name);
  });

  test('a word is found inside German names, and not inside others', async () => {
    expect(await namesFor({q: 'hummel'})).toContain('Bombus terrestris');
    expect(await namesFor({q: 'ant'})).not.toContain('Mantis religiosa');
  });

  test.each(['zzzz', '🐞', '"-.*'])('%j finds nothing', async q => {
    expect(await namesFor({q})).toEqual([]);
  });

  test('among equals the home region is first, then the more often met', async () => {
    const ofTwo = async (region?: SearchQuery['region']) =>
      (await namesFor({q: 'bumblebee', region})).filter(name =>
        /impatiens|lapidarius/.test(name),
      );
    expect(await ofTwo()).toEqual(['Bombus impatiens', 'Bombus lapidarius']);
    expect(await ofTwo('europe')).toEqual([
      'Bombus lapidarius',
      'Bombus impatiens',
    ]);
  });

  test('a whole name is first wherever its insect lives', async () => {
    expect((await namesFor({q: 'luna moth', region: 'europe'}))[0]).toBe(
      'Actias luna',
    );
  });

  test('whatever is typed, pages join up and hold no taxon twice', async () => {
    const typed = fc.oneof(
      fc.string({unit: 'binary', maxLength: 100}),
      fc.stringMatching(/^[a-e7 "'-]{1,8}$/),
    );
    await fc.assert(
      fc.asyncProperty(typed, async q => {
        const whole = await namesFor({q, limit: 10});
        const first = await namesFor({q, limit: 4});
        const rest = await namesFor({q, limit: 6, offset: 4});
        expect([...new Set([...first, ...rest])]).toEqual(whole);
      }),
      {seed: 1, numRuns: 40},
    );
  });

  test('a much photographed species is found by its scientific name', async () => {
    for (const {scientificName} of catalogue.species.slice(0, 60)) {
      expect((await namesFor({q: scientificName, limit: 1}))[0]).toBe(
        scientificName,
      );
    }
  });
});

describe('browsing', () => {
  test('every family is in one everyday group', async () => {
    const replies = await Promise.all(
      EVERYDAY_GROUPS.map(within =>
        search.find({...DEFAULTS, within, limit: Infinity}),
      ),
    );
    const listed = replies.flatMap(reply => reply?.results ?? []);
    const families = [...catalogue.groups.values()].filter(
      ({rank}) => rank === 'family',
    );
    expect(listed.map(({scientificName}) => scientificName).sort()).toEqual(
      families.map(({scientificName}) => scientificName).sort(),
    );
  });

  test('it leads from a group down to species, those of home first', async () => {
    expect(await namesFor({within: 'butterflies'})).toHaveLength(6);
    expect(await namesFor({})).toContain('Odonata');
    expect(await namesFor({within: 'odonata'})).toContain('Aeshnidae');
    expect(
      (await namesFor({within: 'Papilionidae', region: 'europe'}))[0],
    ).toBe('Papilio machaon');
  });

  test.each(['Apis mellifera', 'unicorns'])('%s is no group', async within => {
    expect(await search.find({...DEFAULTS, within})).toBeUndefined();
  });
});

test('the spellings of a name fold to the same words', () => {
  expect(wordsOf('7-spotted Lady Beetles', 'en')).toEqual(
    wordsOf('Seven-spot ladybird', 'en'),
  );
});

test('another name for an unknown taxon is reported with its line', () => {
  const files = {
    ...filesWith(),
    'sourced/other-names.tsv':
      'taxon\tlanguage\tname\tsource\nVespa\ten\thornet\ttest\n',
  };
  expect(() =>
    inFolder(files, folder => loadCatalogue(folder).readOtherNames()),
  ).toThrow('sourced/other-names.tsv:2: Vespa is not in species.tsv');
});
