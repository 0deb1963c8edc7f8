import {isWorse, LANGUAGES, profileSchema} from '../../contract';
import {CatalogueError} from './CatalogueError';
import {adultDangerOf, dangerLevelOf, dangerNoteOf, phraseOf} from './danger';
import type {Entry} from './entries';
import {nearest} from './inheritance';
import type {Catalogue} from './load';
import {profileOf} from './profile';
import type {Group, Species, Taxon} from './taxonomy';

/** This many of the most photographed species have their own behaviour text. */
const SPECIES_WITH_OWN_BEHAVIOUR = 1000;

/** A mark is read at a glance, on two lines of a small phone. */
const LONGEST_MARK = 90;

const GROUP_FIELDS: (keyof Entry)[] = [
  'name',
  'phrase',
  'behaviour',
  'size',
  'colours',
  'regions',
  'habitats',
  'danger',
];
const MAIN_SPECIES_FIELDS: (keyof Entry)[] = [
  'colours',
  'regions',
  'habitats',
  'danger',
];

type Fault = [Taxon, string];

function* missing(taxon: Taxon, fields: (keyof Entry)[]): Generator<Fault> {
  for (const field of fields.filter(key => !taxon.entry?.[key])) {
    yield [taxon, `has no ${field}`];
  }
}

function* groupFaults(group: Group): Generator<Fault> {
  const {entry} = group;
  if (group.rank !== 'genus') {
    yield* missing(group, GROUP_FIELDS);
    for (const language of LANGUAGES.filter(code => !entry?.name?.[code])) {
      yield [group, `has no name in ${language}`];
    }
  }
  if (entry?.danger && entry.danger !== 'harmless' && group.rank !== 'genus') {
    yield* missing(group, ['dangerNote']);
  }
}

function* speciesFaults(species: Species, index: number): Generator<Fault> {
  if (species.list === 'main') {
    yield* missing(species, MAIN_SPECIES_FIELDS);
    yield* missing(species, species.sourced.size ? [] : ['size']);
  }
  if (index < SPECIES_WITH_OWN_BEHAVIOUR) {
    yield* missing(species, ['behaviour']);
  }
  // Without these there is no profile to check, and the family is reported.
  if (GROUP_FIELDS.some(field => !species.family.entry?.[field])) {
    return;
  }
  const {value: level, from} = nearest(species, 'danger');
  if (level !== 'harmless' && !dangerNoteOf(species)) {
    yield [from, `is ${level}, but has no dangerNote for that level`];
  }
  if (level !== 'harmless' && !phraseOf(species)) {
    yield [from, `is ${level}, but has no phrase for that level`];
  }
  // The recogniser can only warn of a caterpillar that it knows by sight.
  if (
    level === 'dangerous' &&
    adultDangerOf(species) !== level &&
    species.order.scientificName === 'Lepidoptera'
  ) {
    yield* missing(species, ['larvaLook']);
  }
  for (const language of LANGUAGES) {
    const {error} = profileSchema.safeParse(profileOf(species, language));
    for (const {path, message} of error?.issues ?? []) {
      yield [species, `breaks the contract: ${path.join('.')}: ${message}`];
    }
  }
}

/** Fields that would be ignored where they stand, or that lack a partner. */
function* misplacedFields(taxon: Taxon): Generator<Fault> {
  const {danger, adultDanger, adultDangerNote, rarity, mark} =
    taxon.entry ?? {};
  if (adultDanger && !danger) {
    yield [taxon, 'has an adultDanger, but no danger beside it'];
  }
  if (adultDanger && danger && isWorse(adultDanger, danger)) {
    yield [taxon, 'has an adultDanger above its danger'];
  }
  const isMilder = adultDanger && danger && isWorse(danger, adultDanger);
  if (isMilder && adultDanger !== 'harmless') {
    yield* missing(taxon, ['adultDangerNote']);
  }
  if (adultDangerNote && !isMilder) {
    yield [taxon, 'has an adultDangerNote, but no milder adultDanger'];
  }
  if (taxon.rank !== 'species' && rarity) {
    yield [taxon, 'has a rarity, which only a species can have'];
  }
  if (Object.values(mark ?? {}).some(({length}) => length > LONGEST_MARK)) {
    yield [taxon, `has a mark of over ${LONGEST_MARK} characters`];
  }
}

/** The relatives of a harmful species must not pass as safe by an oversight. */
function* unsettledGenera(all: Species[]): Generator<Fault> {
  const labelled = all.filter(({family}) => family.entry?.danger);
  const inheritFromFamily = new Set(
    labelled
      .filter(species => nearest(species, 'danger').from.rank === 'family')
      .map(({genus}) => genus),
  );
  for (const species of labelled) {
    const familyLevel = species.family.entry?.danger ?? 'harmless';
    if (
      inheritFromFamily.has(species.genus) &&
      isWorse(dangerLevelOf(species), familyLevel)
    ) {
      yield [
        species,
        'is worse than its family, so its genus needs a danger level too',
      ];
    }
  }
}

/** An order stands for insects that nobody could name more closely. */
function* understatedOrders(all: Species[]): Generator<Fault> {
  for (const species of all.filter(({family}) => family.entry?.danger)) {
    const level = dangerLevelOf(species);
    const orderLevel = species.order.entry?.danger;
    if (orderLevel && isWorse(level, orderLevel)) {
      yield [species.order, `is ${orderLevel}, but has ${level} members`];
    }
  }
}

function* repeatedTexts(taxa: Taxon[]): Generator<Fault> {
  const owners = new Map<string, Taxon>();
  for (const taxon of taxa) {
    for (const text of Object.values(taxon.entry?.behaviour ?? {})) {
      const owner = owners.get(text);
      if (owner) {
        yield [taxon, `repeats a behaviour text of ${owner.scientificName}`];
      }
      owners.set(text, taxon);
    }
    for (const field of ['dangerNote', 'adultDangerNote'] as const) {
      const notes = Object.values(taxon.entry?.[field] ?? {});
      if (new Set(notes).size < notes.length) {
        yield [taxon, `has an untranslated ${field}`];
      }
    }
  }
}

/** Every gap or contradiction, each as `file:line: cause`. */
export function findFaults({species, groups}: Catalogue): string[] {
  const taxa = [...groups.values(), ...species];
  const faults = [
    ...[...groups.values()].flatMap(group => [...groupFaults(group)]),
    ...species.flatMap((one, index) => [...speciesFaults(one, index)]),
    ...unsettledGenera(species),
    ...understatedOrders(species),
    ...taxa.flatMap(taxon => [...misplacedFields(taxon)]),
    ...repeatedTexts(taxa),
  ];
  const messages = faults.map(
    ([taxon, cause]) =>
      new CatalogueError(
        taxon.entry?.locate() ?? taxon.listedAt,
        `${taxon.scientificName} ${cause}`,
      ).message,
  );
  return [...new Set(messages)];
}
