import {
  type DangerLevel,
  isWorse,
  LANGUAGES,
  profileSchema,
  worstOf,
} from '../../../contract';
import {
  adultDangerOf,
  dangerLevelOf,
  loadCatalogue,
  profileOf,
  rangeOf,
} from '..';
import {lineage, type Species} from '../taxonomy';
import {speciesIn, taxonIn} from '../testing/smallCatalogue';
import {createTranslator} from '../translate';
import {findFaults} from '../validate';

const catalogue = loadCatalogue();

function membersOf(taxon: string): Species[] {
  const members = catalogue.species.filter(species =>
    lineage(species).some(({scientificName}) => scientificName === taxon),
  );
  expect(members).not.toEqual([]);
  return members;
}

function namesWhere(
  taxon: string,
  holds: (level: DangerLevel) => boolean,
): string[] {
  return membersOf(taxon)
    .filter(species => holds(dangerLevelOf(species)))
    .map(({scientificName}) => scientificName);
}

test('the validator finds no fault', () => {
  expect(findFaults(catalogue)).toEqual([]);
});

test('every group has a profile that is safe for its worst member', () => {
  const unsafe = [...catalogue.groups.values()].filter(group => {
    const profile = profileSchema.parse(profileOf(group, 'de'));
    const adult = profile.adult ?? profile;
    return (
      isWorse(
        worstOf(...group.members.map(dangerLevelOf)),
        profile.dangerLevel,
      ) ||
      isWorse(
        worstOf(...group.members.map(adultDangerOf)),
        adult.dangerLevel,
      ) ||
      [profile, adult].some(
        stage => stage.dangerLevel !== 'harmless' && !stage.dangerNote,
      )
    );
  });
  expect(unsafe.map(({scientificName}) => scientificName)).toEqual([]);
});

describe.each<[DangerLevel, string[]]>([
  [
    'dangerous',
    [
      'Vespa',
      'Solenopsis invicta',
      'Solenopsis geminata',
      'Pogonomyrmex barbatus',
      'Paraponera clavata',
      'Myrmecia',
      'Thaumetopoea',
      'Ochrogaster lunifer',
      'Megalopyge',
      'Acharia stimulea',
      'Automeris io',
      'Lonomia',
      'Paederus',
      'Triatoma',
      'Rhodnius',
      'Glossina',
      'Aedes albopictus',
      'Aedes aegypti',
      'Anopheles gambiae',
      'Phlebotomus papatasi',
      'Xenopsylla cheopis',
    ],
  ],
  [
    'caution',
    [
      'Apis mellifera',
      'Bombus',
      'Vespula vulgaris',
      'Polistes dominula',
      'Tabanus',
      'Meloidae',
      'Aedes vexans',
      'Belostomatidae',
      'Cimex lectularius',
    ],
  ],
  ['mild', ['Lucanus cervus', 'Pentatomidae', 'Danaus plexippus']],
  [
    'harmless',
    [
      'Coccinella septempunctata',
      'Syrphidae',
      'Tipulidae',
      'Vanessa',
      'Macroglossum stellatarum',
      'Lepisma saccharina',
    ],
  ],
])('%s', (level, taxa) => {
  test.each(taxa)('%s', taxon => {
    expect(namesWhere(taxon, other => other !== level)).toEqual([]);
  });
});

test.each([
  'Ampulicidae',
  'Andrenidae',
  'Apidae',
  'Colletidae',
  'Crabronidae',
  'Formicidae',
  'Halictidae',
  'Megachilidae',
  'Melittidae',
  'Mutillidae',
  'Pompilidae',
  'Sapygidae',
  'Scoliidae',
  'Sphecidae',
  'Thynnidae',
  'Tiphiidae',
  'Vespidae',
])('neither the stinging family %s nor any member is harmless', family => {
  const level = catalogue.groups.get(family)?.entry?.danger ?? 'harmless';
  expect(isWorse(level, 'harmless')).toBe(true);
  expect(namesWhere(family, other => other === 'harmless')).toEqual([]);
});

test.each([
  'Cimex lectularius',
  'Pediculus humanus',
  'Ctenocephalides felis',
  'Tineola bisselliella',
  'Plodia interpunctella',
  'Lepisma saccharina',
  'Reticulitermes flavipes',
  'Blattella germanica',
  'Anthrenus verbasci',
  'Musca domestica',
  'Drosophila melanogaster',
  'Culex pipiens',
  'Lasius niger',
])('the household insect %s has a name and a profile of its own', name => {
  const profile = profileOf(speciesIn(catalogue, name), 'en');
  expect({...profile.inherited, habitats: undefined}).toEqual({});
  expect(profile.commonName).not.toBe(name);
});

test('the European hornet is not called the giant hornet', () => {
  expect(profileOf(speciesIn(catalogue, 'Vespa crabro'), 'en').commonName).toBe(
    'European Hornet',
  );
});

test('a shipped synonym finds its species', () => {
  expect(catalogue.find('abaeis MEXICANA')?.scientificName).toBe(
    'Eurema mexicana',
  );
});

test('a description translates from any language to any other', async () => {
  const translate = createTranslator(catalogue);
  const monarch = speciesIn(catalogue, 'Danaus plexippus');
  for (const from of LANGUAGES) {
    const text = profileOf(monarch, from).description;
    for (const language of LANGUAGES) {
      expect((await translate({text, language}))?.text).toBe(
        profileOf(monarch, language).description,
      );
    }
  }
});

test.each([
  ['Aglais io', 'Q158699'],
  ['Malacosoma americana', 'Q2407561'],
  ['Coleoptera', 'Q22671'],
])('%s has an article', (name, article) => {
  expect(profileOf(taxonIn(catalogue, name), 'en').encyclopediaId).toBe(
    article,
  );
});

test.each([
  'Gerris lacustris',
  'Pediculus humanus',
  'Ctenocephalides felis',
  'Drosophila melanogaster',
])('the everyday %s is not called rare', name => {
  const {rarity, rarityIsEstimate} = profileOf(
    speciesIn(catalogue, name),
    'en',
  );
  expect([rarity <= 2, rarityIsEstimate]).toEqual([true, false]);
});

test.each([
  ['Bombus affinis', 2],
  ['Psolodesmus mandarinus', 1],
  ['Vanessa vulcania', 2],
])('%s is not given the range of its whole group', (name, most) => {
  const {regions, isKnown} = rangeOf(speciesIn(catalogue, name));
  expect(isKnown && regions.length > most).toBe(false);
});
