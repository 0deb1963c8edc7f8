import fs from 'node:fs';
import path from 'node:path';
import type {z} from 'zod';
import type {GroupRank, Language} from '../../contract';
import {CatalogueError, type Position} from './CatalogueError';
import {parseEntries} from './entries';
import {digestOf, profileFilesIn, readText, SHIPPED_FOLDER} from './files';
import {loadPreparsed, type ParsedFile} from './preparsed';
import {
  articleRowSchema,
  nameRowSchema,
  otherNameRowSchema,
  parseTable,
  type Row,
  sizeRowSchema,
  speciesRowSchema,
  synonymRowSchema,
} from './tables';
import type {Group, Species, Taxon} from './taxonomy';

// The median ratio among the species that have both counts.
const OBSERVATIONS_PER_PHOTO = 2.2;

export interface OtherName {
  taxon: Taxon;
  language: Language;
  name: string;
}

export interface Catalogue {
  /** A hash of every file, by which the app notices corrections. */
  version: string;
  /** Main species first, most photographed first. */
  species: Species[];
  groups: ReadonlyMap<string, Group>;
  /** By scientific name or synonym, in any letter case. */
  find(name: string): Species | undefined;
  /** The same, and genera, families and orders too. */
  findTaxon(name: string): Taxon | undefined;
  synonyms: ReadonlyMap<string, Species>;
  /** Names that only search knows. No start waits for their table. */
  readOtherNames(): OtherName[];
}

function lookupKey(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/[\s_]+/g, ' ');
}

function asGroupName(name: string): string {
  return lookupKey(name).replace(/^./, initial => initial.toUpperCase());
}

function recordsOf(row: Row<typeof speciesRowSchema>): number | null {
  if (!row.photos && !row.observations) {
    return null;
  }
  // A renamed species has one count split between its names: trust the larger.
  return Math.max(
    Math.round(Number(row.photos) * OBSERVATIONS_PER_PHOTO),
    Number(row.observations),
  );
}

function parseAnew(folder: string, file: string): ParsedFile {
  const text = readText(folder, file);
  return {digest: digestOf(text), entries: parseEntries(file, text)};
}

export function loadCatalogue(folder: string = SHIPPED_FOLDER): Catalogue {
  const digests: string[] = [];
  const table = <Schema extends z.ZodObject>(
    name: string,
    schema: Schema,
  ): Row<Schema>[] => {
    const file = path.join('sourced', name);
    const text = readText(folder, file);
    digests.push(digestOf(text));
    return parseTable(file, text, schema);
  };

  const optionalTable: typeof table = (name, schema) =>
    fs.existsSync(path.join(folder, 'sourced', name))
      ? table(name, schema)
      : [];

  const groups = new Map<string, Group>();
  const group = (name: string, rank: GroupRank, at: Position): Group => {
    const known = groups.get(name) ?? {
      scientificName: name,
      rank,
      listedAt: at,
      sourced: {names: {}},
      members: [],
    };
    groups.set(name, known);
    return known;
  };

  const byName = new Map<string, Species>();
  for (const row of table('species.tsv', speciesRowSchema)) {
    const listedAt = {file: row.file, line: row.line};
    if (byName.has(lookupKey(row.species))) {
      throw new CatalogueError(row, `${row.species} is listed twice`);
    }
    byName.set(lookupKey(row.species), {
      scientificName: row.species,
      rank: 'species',
      genus: group(row.species.split(' ')[0], 'genus', listedAt),
      family: group(row.family, 'family', listedAt),
      order: group(row.order, 'order', listedAt),
      list: row.list,
      records: recordsOf(row),
      inFrance: row.in_france === 'yes',
      sourced: {names: {}, article: row.article || undefined},
      listedAt,
    });
  }
  const species = [...byName.values()];
  for (const member of species) {
    for (const {members} of [member.genus, member.family, member.order]) {
      members.push(member);
    }
  }
  const find = (name: string): Species | undefined =>
    byName.get(lookupKey(name));
  const listed = (name: string, locate: () => Position): Species => {
    const found = find(name);
    if (!found) {
      throw new CatalogueError(locate(), `${name} is not in species.tsv`);
    }
    return found;
  };

  for (const row of table('names.tsv', nameRowSchema)) {
    const {names} = listed(row.species, () => row).sourced;
    if (names[row.language]) {
      throw new CatalogueError(
        row,
        `${row.species} already has a name in ${row.language}`,
      );
    }
    names[row.language] = row.name;
  }
  for (const row of table('sizes.tsv', sizeRowSchema)) {
    const {sourced} = listed(row.species, () => row);
    if (sourced.size) {
      throw new CatalogueError(row, `${row.species} already has a size`);
    }
    sourced.size = [row.min_mm, row.max_mm];
  }

  const listedTaxon = (name: string, locate: () => Position): Taxon =>
    groups.get(name) ?? listed(name, locate);
  for (const row of optionalTable('articles.tsv', articleRowSchema)) {
    listedTaxon(row.taxon, () => row).sourced.article = row.article;
  }

  const preparsed = loadPreparsed(folder);
  for (const file of profileFilesIn(folder)) {
    const {digest, entries} = preparsed(file) ?? parseAnew(folder, file);
    digests.push(digest);
    for (const [name, entry] of entries) {
      const taxon = listedTaxon(name, entry.locate);
      if (taxon.entry) {
        throw new CatalogueError(
          entry.locate(),
          `${name} already has an entry in ${taxon.entry.locate().file}`,
        );
      }
      taxon.entry = entry;
    }
  }

  const synonyms = new Map<string, Species>();
  for (const row of table('synonyms.tsv', synonymRowSchema)) {
    if (find(row.synonym)) {
      throw new CatalogueError(row, `${row.synonym} already names a species`);
    }
    const named = listed(row.species, () => row);
    byName.set(lookupKey(row.synonym), named);
    synonyms.set(row.synonym, named);
  }

  return {
    version: digestOf(digests.join()).slice(0, 16),
    species,
    groups,
    synonyms,
    find,
    findTaxon: name => find(name) ?? groups.get(asGroupName(name)),
    readOtherNames: () =>
      optionalTable('other-names.tsv', otherNameRowSchema).map(row => ({
        ...row,
        taxon: listedTaxon(row.taxon, () => row),
      })),
  };
}
