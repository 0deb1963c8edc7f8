import {
  type Candidate,
  type InsectReply,
  type Profile,
  UNCERTAIN_BELOW,
} from '../../contract';
import type {Observation} from './records';

export type Named = Pick<
  Profile,
  'scientificName' | 'commonName' | 'phrase' | 'rank'
>;

export function capitalised(phrase: string): string {
  return phrase.charAt(0).toUpperCase() + phrase.slice(1);
}

export function hasCommonName({commonName, scientificName}: Named): boolean {
  return commonName !== scientificName;
}

/** "A kissing bug", for a group and for a species with no common name. */
export function displayName(named: Named): string {
  const {phrase, rank, commonName} = named;
  return phrase && (rank || !hasCommonName(named))
    ? capitalised(phrase)
    : commonName;
}

export function isSameTaxon(
  a: Pick<Named, 'scientificName'>,
  b: Pick<Named, 'scientificName'>,
): boolean {
  return a.scientificName.toLowerCase() === b.scientificName.toLowerCase();
}

/** Whether the first is a group that the second lies within. */
export function holds(group: Profile, member: Profile): boolean {
  const [genus] = member.scientificName.split(' ');
  const {family, order} = member;
  return (
    group.rank !== undefined &&
    {genus, family, order}[group.rank] === group.scientificName
  );
}

/** The named species, then its look-alikes. */
export function candidatesOf(reply: InsectReply): Candidate[] {
  return [reply, ...reply.alternatives];
}

/** What a name rests on, from the weakest ground to the firmest. */
const STANDINGS = ['guess', 'chosen', 'sure'] as const;
export type Standing = (typeof STANDINGS)[number];

export function standingOf({
  confidence,
  namedByUser,
}: Pick<Observation, 'confidence' | 'namedByUser'>): Standing {
  if (namedByUser) {
    return 'chosen';
  }
  return confidence < UNCERTAIN_BELOW ? 'guess' : 'sure';
}

export function firmerOf(a: Standing, b: Standing): Standing {
  return STANDINGS.indexOf(b) > STANDINGS.indexOf(a) ? b : a;
}
