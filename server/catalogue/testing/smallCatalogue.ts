import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {dump} from 'js-yaml';
import {type DangerLevel, LANGUAGES} from '../../../contract';
import type {Entry, Translated} from '../entries';
import {type Catalogue, loadCatalogue} from '../load';
import type {Species, Taxon} from '../taxonomy';

export type Files = Record<string, string | Buffer>;
export type Entries = Record<string, Omit<Entry, 'locate'>>;

export const SPECIES_FILE = 'sourced/species.tsv';
export const NAMES_FILE = 'sourced/names.tsv';
export const SIZES_FILE = 'sourced/sizes.tsv';
export const SYNONYMS_FILE = 'sourced/synonyms.tsv';
export const PROFILES_FILE = 'profiles/bees.yaml';

/** A text that shows its language: "sting (fr)". */
export function translated(text: string): Translated {
  return Object.fromEntries(
    LANGUAGES.map(language => [language, `${text} (${language})`]),
  ) as Translated;
}

function group(name: string, danger: DangerLevel): Entries[string] {
  return {
    name: translated(`${name}s`),
    phrase: translated(`some ${name}`),
    size: [4, 25],
    colours: [],
    regions: ['europe', 'south-america'],
    habitats: ['gardens'],
    danger,
    dangerNote: translated(`${name} warning`),
    behaviour: translated(`${name} life`),
  };
}

/** Loads without error, and the validator finds no fault in it. */
export function soundEntries(): Entries {
  return {
    Hymenoptera: group('hymenopteran', 'dangerous'),
    Apidae: group('bee', 'caution'),
    'Apis mellifera': {
      name: {fr: 'Abeille mellifère'},
      colours: ['brown', 'yellow'],
      regions: ['europe'],
      habitats: ['meadows'],
      danger: 'caution',
      behaviour: translated('honey bee life'),
    },
    'Apis dorsata': {behaviour: translated('giant bee life')},
    Bombus: {size: [10, 22], regions: ['northern-asia']},
    'Bombus sylvarum': {behaviour: translated('carder bee life')},
    Tetragonisca: {danger: 'harmless'},
    'Tetragonisca angustula': {behaviour: translated('stingless bee life')},
  };
}

const table = (...rows: string[]): string =>
  rows.map(row => `${row.replaceAll('|', '\t')}\n`).join('');

export function filesWith(
  entries: Entries = soundEntries(),
): Record<string, string> {
  return {
    [SPECIES_FILE]: table(
      'species|order|family|photos|observations|in_france|article|list',
      'Apis mellifera|Hymenoptera|Apidae|9000|20000|yes|Q30034|main',
      'Apis dorsata|Hymenoptera|Apidae||250|||extended',
      'Bombus sylvarum|Hymenoptera|Apidae|||yes||extended',
      'Tetragonisca angustula|Hymenoptera|Apidae|||||extended',
    ),
    [NAMES_FILE]: table(
      'species|language|name|source',
      'Apis mellifera|en|Western Honey Bee|test',
      'Apis mellifera|fr|Abeilles|test',
    ),
    [SIZES_FILE]: table(
      'species|min_mm|max_mm|source',
      'Apis mellifera|11|14|test',
    ),
    [SYNONYMS_FILE]: table(
      'synonym|species|source',
      'Apis mellifica|Apis mellifera|test',
    ),
    [PROFILES_FILE]: dump(entries),
  };
}

export function inFolder<Value>(
  files: Files,
  read: (folder: string) => Value,
): Value {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'catalogue-'));
  try {
    for (const [file, content] of Object.entries(files)) {
      const target = path.join(folder, file);
      fs.mkdirSync(path.dirname(target), {recursive: true});
      fs.writeFileSync(target, content);
    }
    return read(folder);
  } finally {
    fs.rmSync(folder, {recursive: true});
  }
}

export function loadFiles(files: Files): Catalogue {
  return inFolder(files, loadCatalogue);
}

/** The sound catalogue with some fields replaced, or removed by `undefined`. */
export function smallCatalogue(changes: Entries = {}): Catalogue {
  const entries = soundEntries();
  for (const [taxon, change] of Object.entries(changes)) {
    entries[taxon] = {...entries[taxon], ...change};
  }
  return loadFiles(filesWith(entries));
}

export function speciesIn(catalogue: Catalogue, name: string): Species {
  const species = catalogue.find(name);
  if (!species) {
    throw new Error(`${name} is not in the catalogue`);
  }
  return species;
}

export function taxonIn(catalogue: Catalogue, name: string): Taxon {
  return catalogue.groups.get(name) ?? speciesIn(catalogue, name);
}
