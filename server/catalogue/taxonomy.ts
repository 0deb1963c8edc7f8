import type {GroupRank, Language} from '../../contract';
import type {Position} from './CatalogueError';
import type {Entry} from './entries';

interface Node {
  scientificName: string;
  /** Absent where the taxon takes everything from its ancestors. */
  entry?: Entry;
  /** The row of the species table that first names it. */
  listedAt: Position;
}

export interface Group extends Node {
  rank: GroupRank;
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
  sourced: {
    names: Partial<Record<Language, string>>;
    size?: [number, number];
    article?: string;
  };
}

export type Taxon = Species | Group;

/** The species itself, then ever wider groups. */
export function lineage(species: Species): Taxon[] {
  return [species, species.genus, species.family, species.order];
}

export function commonNameOf(taxon: Taxon, language: Language): string | null {
  const written = taxon.entry?.name?.[language];
  if (written !== undefined || taxon.rank !== 'species') {
    return written ?? null;
  }
  return taxon.sourced.names[language] ?? null;
}
