import type {GroupRank, Language} from '../../contract';
import type {Position} from './CatalogueError';
import type {Entry} from './entries';

interface Node {
  scientificName: string;
  /** Absent where the taxon takes everything from its ancestors. */
  entry?: Entry;
  /** The row of the species table that first names it. */
  listedAt: Position;
  sourced: {
    names: Partial<Record<Language, string>>;
    size?: [number, number];
    article?: string;
  };
}

export interface Group extends Node {
  rank: GroupRank;
  /** In the order of the species table. Never empty. */
  members: Species[];
}

export interface Species extends Node {
  rank: 'species';
  genus: Group;
  family: Group;
  order: Group;
  /** Main species are the often photographed ones, with facts of their own. */
  list: 'main' | 'extended';
  /** How many times people have recorded it, where a public count exists. */
  records: number | null;
  /** On the French checklist: proof of presence in Europe, not a range. */
  inFrance: boolean;
}

export type Taxon = Species | Group;

/** The taxon itself, then ever wider groups. */
export function lineage(taxon: Taxon): Taxon[] {
  if (taxon.rank === 'species') {
    return [taxon, taxon.genus, taxon.family, taxon.order];
  }
  const ofMember = lineage(taxon.members[0]);
  return ofMember.slice(ofMember.indexOf(taxon));
}

/** An order is in no family, so it stands for its own. */
export function familyAndOrderOf(taxon: Taxon): {family: Group; order: Group} {
  const {family, order} = taxon.rank === 'species' ? taxon : taxon.members[0];
  return {family: taxon === order ? order : family, order};
}

export function commonNameOf(taxon: Taxon, language: Language): string | null {
  const written = taxon.entry?.name?.[language];
  return written === undefined
    ? (taxon.sourced.names[language] ?? null)
    : written;
}

export function displayNameOf(taxon: Taxon, language: Language): string {
  return commonNameOf(taxon, language) ?? taxon.scientificName;
}

export function articleOf({entry, sourced}: Taxon): string | null {
  return entry?.article ?? sourced.article ?? null;
}
