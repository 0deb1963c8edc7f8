/** The fewest public records for rarity 1, 2, 3 and 4. Under the last is 5. */
const RECORD_THRESHOLDS = [15_000, 4_000, 1_200, 300];

// A species without a count is listed for being often observed, yet missed
// the main list, whose least photographed members have rarity 4.
const ESTIMATED_RARITY = 4;

export function rarityOf(records: number | null): number {
  return records === null
    ? ESTIMATED_RARITY
    : 1 + RECORD_THRESHOLDS.filter(threshold => records < threshold).length;
}
