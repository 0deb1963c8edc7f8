import type {Profile} from '../../contract';
import type {Taxon} from './taxonomy';

/** The fewest public records for rarity 1, 2, 3 and 4. Under the last is 5. */
const RECORD_THRESHOLDS = [8_000, 2_000, 250, 120];

// The middle, so that an app which ignores the flag makes no prize of it.
const UNKNOWN_RARITY = 3;

export function rarityOf(
  taxon: Taxon,
): Pick<Profile, 'rarity' | 'rarityIsEstimate'> {
  if (taxon.rank === 'species') {
    const {entry, records} = taxon;
    if (entry?.rarity) {
      return {rarity: entry.rarity, rarityIsEstimate: false};
    }
    if (records !== null) {
      const missed = RECORD_THRESHOLDS.filter(threshold => records < threshold);
      return {rarity: 1 + missed.length, rarityIsEstimate: false};
    }
  }
  return {rarity: UNKNOWN_RARITY, rarityIsEstimate: true};
}

export function fewestRecordsFor(rarity: number): number {
  return RECORD_THRESHOLDS[rarity - 1] ?? 0;
}
