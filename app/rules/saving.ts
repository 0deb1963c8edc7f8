import {profileSchema} from '../../contract';
import {newBadges} from './badges';
import {currentChallenges, isMetBy, rollChallenges} from './challenges';
import {byId, type Change, type Ledger, OWN} from './ledger';
import type {Badge, Challenge, Observation, Species} from './records';
import {countWithStatus} from './stats';
import {streakAfterSave} from './streak';
import {candidatesOf, warningFor} from './warning';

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
  /** 0 for the named species, 1 to 3 for a look-alike. */
  choice: number;
}

/** Null when there is nothing to save, as on the second tap of two. */
export function saveFind(
  ledger: Ledger,
  {observationId, choice}: SaveRequest,
  now: Date,
  random: () => number,
): {change: Change; reward: Reward} | null {
  const waiting = ledger.waiting[observationId];
  if (!waiting?.reply?.isInsect) {
    return null;
  }
  const chosen = candidatesOf(waiting.reply)[choice];
  const name = chosen.scientificName.toLowerCase();
  const savedAt = now.toISOString();

  const collected = Object.values(ledger.species);
  const known = collected.find(
    ({scientificName}) => scientificName.toLowerCase() === name,
  );
  const species: Species = known ?? {
    ...profileSchema.parse(chosen),
    id: name,
    favourite: false,
    firstSeenAt: savedAt,
    catalogueVersion: null,
  };
  const isNewSpecies = !known && !ledger.discoveries[name];

  const warning = warningFor(waiting.reply, chosen);
  const {id, photoKey, localPhotoUri, takenAt, lat, lng} = waiting;
  const observation: Observation = {
    id,
    photoKey,
    localPhotoUri,
    takenAt,
    lat,
    lng,
    speciesId: species.id,
    status: 'identified',
    confidence: chosen.confidence,
    savedAt,
    worstDangerLevel: warning.level,
    worstDangerReason: warning.reason,
  };

  // The app may have been open across midnight since the last roll.
  const rolled = byId(rollChallenges(ledger.challenges, now, random));
  const completed = currentChallenges({...ledger.challenges, ...rolled}, now)
    .filter(challenge => challenge.status === 'active')
    .filter(challenge => isMetBy(challenge, chosen, isNewSpecies))
    .map((challenge): Challenge => ({
      ...challenge,
      status: 'completed',
      completedByObservationId: id,
    }));

  const streak = streakAfterSave(ledger.streak[OWN], now);
  const badges = newBadges(
    ledger.badges,
    {
      species: collected.length + (known ? 0 : 1),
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
  const user = ledger.user[OWN];

  return {
    change: {
      waiting: {[id]: null},
      observations: {[id]: observation},
      species: known ? {} : {[species.id]: species},
      discoveries: isNewSpecies ? {[name]: {discoveredAt: savedAt}} : {},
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
