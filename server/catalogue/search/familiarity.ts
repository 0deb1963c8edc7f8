import type {Region} from '../../../contract';
import {rangeOf} from '../inheritance';
import {fewestRecordsFor} from '../rarity';
import {commonNameOf, type Species, type Taxon} from '../taxonomy';

/** Among species without a count, those with a name are the better known. */
const RECORDS_IF_NAMED = 100;

function recordsOf(species: Species): number {
  const rarity = species.entry?.rarity;
  return Math.max(
    species.records ?? (commonNameOf(species, 'en') ? RECORDS_IF_NAMED : 0),
    rarity ? fewestRecordsFor(rarity) : 0,
  );
}

export interface Familiarity {
  /** How often people meet it, in public records. */
  records: number;
  regions: Region[];
}

function measure(taxon: Taxon): Familiarity {
  if (taxon.rank === 'species') {
    const {regions, isKnown} = rangeOf(taxon);
    return {records: recordsOf(taxon), regions: isKnown ? regions : []};
  }
  const members = taxon.members.map(familiarityOf);
  const counts = members.map(({records}) => records);
  return {
    // Few know a genus, so it follows its best known species.
    records:
      taxon.rank === 'genus'
        ? Math.max(...counts) - 1
        : counts.reduce((sum, count) => sum + count),
    regions: [...new Set(members.flatMap(({regions}) => regions))],
  };
}

const measured = new WeakMap<Taxon, Familiarity>();

export function familiarityOf(taxon: Taxon): Familiarity {
  let familiarity = measured.get(taxon);
  if (!familiarity) {
    familiarity = measure(taxon);
    measured.set(taxon, familiarity);
  }
  return familiarity;
}
