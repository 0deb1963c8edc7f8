import type {
  Language,
  Region,
  SearchQuery,
  SearchReply,
  SearchResult,
} from '../../../contract';
import {dangerLevelOf, phraseOf} from '../danger';
import {forEachInTurns} from '../inTurns';
import type {Catalogue} from '../load';
import {displayNameOf, type Taxon} from '../taxonomy';
import {taxaWithin} from './browsing';
import {familiarityOf} from './familiarity';
import {FITS, type Match, NameIndex} from './NameIndex';

/** Lower is better. Each mark counts for more than all that follow it. */
function placeOf({name, fit}: Match, language: Language): number {
  const isWhole = fit === FITS.whole;
  // "Honeybee" means the species sooner than the genus of honey bees.
  const isOwn = name.role === 'own' && name.taxon.rank !== 'genus';
  const marks = [
    // The same word can mean another insect in another language: "mite".
    name.language !== null && name.language !== language,
    isWhole && !isOwn,
    isWhole && isOwn && name.taxon.rank !== 'species',
  ];
  return marks.reduce<number>(
    (place, mark) => place * 2 + Number(mark),
    name.role === 'description' ? Math.max(fit, FITS.opens) : fit,
  );
}

function placesOf(matches: Match[], language: Language): Map<Taxon, number> {
  const places = new Map<Taxon, number>();
  for (const match of matches) {
    const {taxon} = match.name;
    const place = placeOf(match, language);
    places.set(taxon, Math.min(place, places.get(taxon) ?? place));
  }
  return places;
}

/** Among equals, those of the home region first, then the more often met. */
function inOrder(places: Iterable<[Taxon, number]>, home?: Region): Taxon[] {
  return Array.from(places, ([taxon, place]) => {
    const {records, regions} = familiarityOf(taxon);
    const isAway = home !== undefined && !regions.includes(home);
    return {taxon, place: place * 2 + Number(isAway), records};
  })
    .sort((a, b) => a.place - b.place || b.records - a.records)
    .map(({taxon}) => taxon);
}

function resultOf(taxon: Taxon, language: Language): SearchResult {
  return {
    scientificName: taxon.scientificName,
    commonName: displayNameOf(taxon, language),
    rank: taxon.rank,
    phrase: phraseOf(taxon)?.[language],
    dangerLevel: dangerLevelOf(taxon),
    fieldMark: taxon.entry?.mark?.[language],
  };
}

export class Search {
  private index?: Promise<NameIndex>;

  constructor(private readonly catalogue: Catalogue) {}

  /** The first query does this itself, if nobody has before. */
  prepare(): Promise<NameIndex> {
    this.index ??= forEachInTurns(this.catalogue.species, familiarityOf).then(
      () => NameIndex.of(this.catalogue),
    );
    return this.index;
  }

  /** Undefined where `within` names no group. */
  async find({
    q,
    within,
    language,
    region,
    limit,
    offset,
  }: SearchQuery): Promise<SearchReply | undefined> {
    const places = q.trim()
      ? placesOf((await this.prepare()).match(q), language)
      : taxaWithin(this.catalogue, within)?.map((taxon): [Taxon, number] => [
          taxon,
          0,
        ]);
    if (!places) {
      return undefined;
    }
    const taxa = inOrder(places, region);
    return {
      results: taxa
        .slice(offset, offset + limit)
        .map(taxon => resultOf(taxon, language)),
      total: taxa.length,
    };
  }
}
