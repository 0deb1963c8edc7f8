import type {Region} from '../../contract';
import {CatalogueError} from './CatalogueError';
import type {Entry} from './entries';
import {lineage, type Taxon} from './taxonomy';

type InheritableField =
  'size' | 'colours' | 'regions' | 'habitats' | 'danger' | 'behaviour';

/** A wider genus says too little about where any one of its species lives. */
const MOST_INHERITED_REGIONS = 3;

export interface Fact<Value> {
  value: Value;
  from: Taxon;
}

/** A field of the taxon, or else of its nearest ancestor that has it. */
export function nearestIfAny<Field extends InheritableField>(
  taxon: Taxon,
  field: Field,
): Fact<NonNullable<Entry[Field]>> | undefined {
  for (const from of lineage(taxon)) {
    const value = from.entry?.[field];
    if (value !== undefined) {
      return {value, from};
    }
  }
}

export function nearest<Field extends InheritableField>(
  taxon: Taxon,
  field: Field,
): Fact<NonNullable<Entry[Field]>> {
  const fact = nearestIfAny(taxon, field);
  if (!fact) {
    throw new CatalogueError(
      taxon.listedAt,
      `${taxon.scientificName} has no ${field}, nor has any group it is in`,
    );
  }
  return fact;
}

export function sizeOf(taxon: Taxon): Fact<[number, number]> {
  const own = taxon.entry?.size ?? taxon.sourced.size;
  return own ? {value: own, from: taxon} : nearest(taxon, 'size');
}

export interface Range {
  /** Never empty. Of an unknown range: where the nearest relatives live. */
  regions: Region[];
  isKnown: boolean;
}

export function rangeOf(taxon: Taxon): Range {
  const {value: regions, from} = nearest(taxon, 'regions');
  const isNarrowGenus =
    from.rank === 'genus' && regions.length <= MOST_INHERITED_REGIONS;
  return {regions, isKnown: from === taxon || isNarrowGenus};
}
