import {
  type Colour,
  type DangerLevel,
  isWorse,
  type Language,
  type Profile,
} from '../../contract';
import {compareInstants} from './calendar';
import type {Ledger} from './ledger';
import {displayName, firmerOf, type Standing, standingOf} from './names';
import type {Observation, Species} from './records';
import {savedWarning} from './warning';

export interface CollectionEntry {
  species: Species;
  /** Absent only where the species' observations could not be read. */
  latest: Observation | undefined;
  /** The species' own, or for a group that of its gravest photo. */
  dangerLevel: DangerLevel;
  hasLocation: boolean;
  /** The firmest of its observations'. */
  standing: Standing;
}

export interface Filters {
  families: string[];
  colours: Colour[];
  dangerLevels: DangerLevel[];
  favouritesOnly: boolean;
  minRarity: number;
  hasLocation: boolean;
}

export const NO_FILTERS: Filters = {
  families: [],
  colours: [],
  dangerLevels: [],
  favouritesOnly: false,
  minRarity: 1,
  hasLocation: false,
};

export const SORT_ORDERS = [
  'newest',
  'oldest',
  'nameAscending',
  'nameDescending',
  'rarest',
  'largest',
  'smallest',
] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export function entriesOf(
  species: Ledger['species'],
  observations: Ledger['observations'],
): CollectionEntry[] {
  const entries = new Map<string, CollectionEntry>(
    Object.values(species).map(one => [
      one.id,
      {
        species: one,
        latest: undefined,
        dangerLevel: one.dangerLevel,
        hasLocation: false,
        standing: 'guess',
      },
    ]),
  );
  for (const observation of observations) {
    const entry = entries.get(observation.speciesId);
    if (entry) {
      if (entry.species.rank) {
        const {level} = savedWarning(entry.species, observation);
        if (!entry.latest || isWorse(level, entry.dangerLevel)) {
          entry.dangerLevel = level;
        }
      }
      entry.hasLocation ||= observation.lat !== null;
      entry.standing = firmerOf(entry.standing, standingOf(observation));
      if (!entry.latest || observation.takenAt > entry.latest.takenAt) {
        entry.latest = observation;
      }
    }
  }
  return [...entries.values()];
}

/** Null for a group, and for a species that nobody has counted. */
export function knownRarity({
  rarity,
  rarityIsEstimate,
  rank,
}: Profile): number | null {
  return rarityIsEstimate || rank ? null : rarity;
}

/** Blind to case, accents and punctuation: "Käfer" is found by "kafer". */
export function searchForm(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/œ/g, 'oe')
    .replace(/-/g, ' ');
}

const searchTexts = new WeakMap<Species, string>();

function searchTextOf(species: Species): string {
  const text =
    searchTexts.get(species) ??
    searchForm(
      `${displayName(species)} ${species.commonName} ${species.scientificName}`,
    );
  searchTexts.set(species, text);
  return text;
}

/** Does ahead of time what the first letter of a search would wait for. */
export function prepareSearch(entries: CollectionEntry[]): void {
  entries.forEach(({species}) => searchTextOf(species));
}

function allows<T>(wanted: T[], value: T): boolean {
  return wanted.length === 0 || wanted.includes(value);
}

export function filterEntries(
  entries: CollectionEntry[],
  filters: Filters,
  search: string,
): CollectionEntry[] {
  const words = searchForm(search).split(/\s+/).filter(Boolean);
  return entries.filter(
    ({species, dangerLevel, hasLocation}) =>
      allows(filters.families, species.family) &&
      (filters.colours.length === 0 ||
        species.colours.some(colour => filters.colours.includes(colour))) &&
      allows(filters.dangerLevels, dangerLevel) &&
      (species.favourite || !filters.favouritesOnly) &&
      (hasLocation || !filters.hasLocation) &&
      (knownRarity(species) ?? NO_FILTERS.minRarity) >= filters.minRarity &&
      words.every(word => searchTextOf(species).includes(word)),
  );
}

/** A family that has left the collection has no chip to untick it with. */
export function withoutLostFamilies(
  filters: Filters,
  entries: CollectionEntry[],
): Filters {
  const families = filters.families.filter(family =>
    entries.some(({species}) => species.family === family),
  );
  return families.length < filters.families.length
    ? {...filters, families}
    : filters;
}

export function countFilters(filters: Filters): number {
  return [
    filters.families.length > 0,
    filters.colours.length > 0,
    filters.dangerLevels.length > 0,
    filters.favouritesOnly,
    filters.hasLocation,
    filters.minRarity > NO_FILTERS.minRarity,
  ].filter(Boolean).length;
}

export function sortEntries(
  entries: CollectionEntry[],
  order: SortOrder,
  language: Language,
): CollectionEntry[] {
  const collator = new Intl.Collator(language);
  const comparisons: Record<SortOrder, (a: Species, b: Species) => number> = {
    newest: (a, b) => compareInstants(b.firstSeenAt, a.firstSeenAt),
    oldest: (a, b) => compareInstants(a.firstSeenAt, b.firstSeenAt),
    nameAscending: (a, b) => collator.compare(displayName(a), displayName(b)),
    nameDescending: (a, b) => collator.compare(displayName(b), displayName(a)),
    rarest: (a, b) => (knownRarity(b) ?? 0) - (knownRarity(a) ?? 0),
    largest: (a, b) => b.avgSizeMm - a.avgSizeMm,
    smallest: (a, b) => a.avgSizeMm - b.avgSizeMm,
  };
  return [...entries].sort(
    ({species: a}, {species: b}) =>
      comparisons[order](a, b) || comparisons.oldest(a, b),
  );
}

export function rarestOf(
  entries: CollectionEntry[],
  language: Language,
): CollectionEntry[] {
  const counted = entries.filter(({species}) => knownRarity(species) !== null);
  return sortEntries(counted, 'rarest', language);
}

/** The collection's families with their common names, the largest first. */
export function familiesOf(entries: CollectionEntry[]): Map<string, string> {
  const families = new Map<string, {name: string; size: number}>();
  for (const {species} of entries) {
    const size = (families.get(species.family)?.size ?? 0) + 1;
    families.set(species.family, {name: species.familyCommonName, size});
  }
  return new Map(
    [...families]
      .sort(([, a], [, b]) => b.size - a.size)
      .map(([family, {name}]) => [family, name]),
  );
}

export function observationsOf(
  observations: Ledger['observations'],
  speciesId: string,
): Observation[] {
  return observations.filter(
    observation => observation.speciesId === speciesId,
  );
}
