import type {InsectReply, Profile} from '../../contract';
import {newBadges} from './badges';
import {currentChallenges, isMetBy, rollChallenges} from './challenges';
import {byId, type Change, type Ledger, OWN} from './ledger';
import {candidatesOf, isSameTaxon} from './names';
import type {
  Badge,
  Challenge,
  Observation,
  WaitingObservation,
} from './records';
import {
  collectedAs,
  countSpecies,
  newSpecies,
  withSighting,
} from './speciesRecords';
import {countWithStatus} from './stats';
import {streakAfterSave} from './streak';
import {namedBoxOf} from './subjects';
import {coordinatesOf, placeOf} from './waiting';
import {toSaved, warningOfPhoto, warningOfSpecies} from './warning';

export const NEW_SPECIES_POINTS = 5;

export interface Reward {
  speciesId: string;
  points: number;
  isNewSpecies: boolean;
  challenges: Challenge[];
  badges: Badge[];
}

export interface SaveRequest {
  observationId: string;
}

function observationOf(
  waiting: WaitingObservation,
  reply: InsectReply,
  saved: Pick<Observation, 'speciesId' | 'savedAt' | 'lat' | 'lng'>,
): Observation {
  const {id, photoKey, localPhotoUri, takenAt, takenOn, fingerprint, choice} =
    waiting;
  const {isPlainlyAdult, cannotHurtChance} = reply;
  const named = choice ?? reply;
  return {
    id,
    photoKey,
    localPhotoUri,
    takenAt,
    takenOn,
    fingerprint,
    ...saved,
    ...toSaved(
      warningOfPhoto(waiting),
      warningOfSpecies(named, isPlainlyAdult),
    ),
    status: 'identified',
    confidence:
      candidatesOf(reply).find(one => isSameTaxon(one, named))?.confidence ?? 0,
    isPlainlyAdult,
    cannotHurtChance,
    namedByUser: choice && true,
    box: namedBoxOf(reply),
  };
}

/** A group's colours are those of all its members, not of the one found. */
function canCountFor({kind}: Challenge, {rank}: Profile): boolean {
  return !rank || kind === 'family' || kind === 'order';
}

/** Null when there is nothing to save, as on the second tap of two. */
export function saveFind(
  ledger: Ledger,
  {observationId: id}: SaveRequest,
  now: Date,
  random: () => number,
): {change: Change; reward: Reward} | null {
  const waiting = ledger.waiting[id];
  if (!waiting?.reply?.isInsect) {
    return null;
  }
  const user = ledger.user[OWN];
  const chosen = waiting.choice ?? waiting.reply;
  const savedAt = now.toISOString();
  const known = collectedAs(ledger, chosen);
  const species = known
    ? withSighting(known, savedAt)
    : newSpecies(chosen, savedAt);
  const isNewSpecies =
    !known && !species.rank && !ledger.discoveries[species.id];
  const observation = observationOf(waiting, waiting.reply, {
    speciesId: species.id,
    savedAt,
    ...coordinatesOf(user.locationEnabled ? placeOf(waiting) : null),
  });

  // The app may have been open across midnight since the last roll.
  const rolled = byId(rollChallenges(ledger.challenges, now, random));
  const completed = currentChallenges({...ledger.challenges, ...rolled}, now)
    .filter(challenge => challenge.status === 'active')
    .filter(challenge => canCountFor(challenge, chosen))
    .filter(challenge => isMetBy(challenge, chosen, isNewSpecies))
    .map((challenge): Challenge => ({
      ...challenge,
      status: 'completed',
      completedByObservationId: id,
    }));

  const streak = streakAfterSave(ledger.streak[OWN], now, ledger.observations);
  const badges = newBadges(
    ledger.badges,
    {
      species: countSpecies([
        ...Object.values(ledger.species),
        ...(known ? [] : [species]),
      ]),
      streak: streak.current,
      challenges:
        countWithStatus(ledger.challenges, 'completed') + completed.length,
    },
    now,
  );
  const points = completed.reduce(
    (sum, challenge) => sum + challenge.points,
    isNewSpecies ? NEW_SPECIES_POINTS : 0,
  );

  return {
    change: {
      waiting: {[id]: null},
      observations: {[id]: observation},
      species: species === known ? {} : {[species.id]: species},
      discoveries: isNewSpecies ? {[species.id]: {discoveredAt: savedAt}} : {},
      challenges: {...rolled, ...byId(completed)},
      streak: {[OWN]: streak},
      badges: byId(badges),
      user: {[OWN]: {...user, points: user.points + points}},
    },
    reward: {
      speciesId: species.id,
      points,
      isNewSpecies,
      challenges: completed,
      badges,
    },
  };
}
