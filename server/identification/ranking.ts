import type {GroupRank} from '../../contract';
import type {Species} from '../catalogue';
import type {InsectLabel} from './labels';
import {normalised} from './scores';

export interface Match {
  species: Species;
  chance: number;
}

export interface Ranking {
  named: Match;
  alternatives: Match[];
  /** The chance of each group of the named species. */
  groups: Record<GroupRank, number>;
}

const NEGLIGIBLE = 2e-5;
const ALTERNATIVES = 3;

/** Numbers the distinct values from 0, in their order. */
function numbered(values: unknown[]): Int32Array {
  const numbers = new Map([...new Set(values)].map((value, at) => [value, at]));
  return Int32Array.from(values.map(value => numbers.get(value) ?? 0));
}

function sumsBy(groupOf: Int32Array, chances: Float64Array): Float64Array {
  const sums = new Float64Array(chances.length);
  for (let at = 0; at < chances.length; at++) {
    sums[groupOf[at]] += chances[at];
  }
  return sums;
}

function indexOfLargest(values: Float64Array): number {
  let largest = 0;
  for (let at = 1; at < values.length; at++) {
    largest = values[at] > values[largest] ? at : largest;
  }
  return largest;
}

/** Sums the labels' chances to species and groups. */
export class Ranker {
  /** For each label, the number of its taxon at that rank. */
  private readonly taxa: Record<GroupRank | 'species', Int32Array>;

  constructor(private readonly insects: InsectLabel[]) {
    const all = insects.map(({species}) => species);
    this.taxa = {
      species: numbered(all),
      genus: numbered(all.map(({genus}) => genus)),
      family: numbered(all.map(({family}) => family)),
      order: numbered(all.map(({order}) => order)),
    };
  }

  /** `chances` has one entry for each label, and sums to 1. */
  rank(chances: Float64Array): Ranking {
    const {insects, taxa} = this;
    const ofFamily = sumsBy(taxa.family, chances);
    // A species in a likely family beats a slightly likelier one that stands alone.
    const merits = normalised(
      chances.map(
        (chance, at) => chance * Math.sqrt(ofFamily[taxa.family[at]]),
      ),
    );
    const ofSpecies = sumsBy(taxa.species, merits);
    const best = taxa.species.indexOf(indexOfLargest(ofSpecies));

    const take = (number: number): Match => {
      const chance = ofSpecies[number];
      ofSpecies[number] = 0;
      return {species: insects[taxa.species.indexOf(number)].species, chance};
    };
    return {
      named: take(taxa.species[best]),
      alternatives: Array.from({length: ALTERNATIVES}, () =>
        take(indexOfLargest(ofSpecies)),
      ).filter(({chance}) => chance > NEGLIGIBLE),
      groups: {
        genus: sumsBy(taxa.genus, chances)[taxa.genus[best]],
        family: ofFamily[taxa.family[best]],
        order: sumsBy(taxa.order, chances)[taxa.order[best]],
      },
    };
  }
}
