import {useMemo} from 'react';
import {useNow} from '../../common/useNow';
import {useValueWhenShown} from '../../common/useValueWhenShown';
import {type CollectionEntry, rarestOf} from '../../rules/collection';
import type {Badge} from '../../rules/records';
import {countSpecies} from '../../rules/speciesRecords';
import {
  countWithStatus,
  observationsPerWeek,
  successRate,
  type Week,
} from '../../rules/stats';
import {currentStreak} from '../../rules/streak';
import {
  selectChallenges,
  selectCollection,
  selectLanguage,
  selectObservations,
  selectStreak,
} from '../../store/selectors';

const RAREST_SHOWN = 5;

interface Stats {
  species: number;
  observations: number;
  completed: number;
  successRate: number | null;
  streak: number;
  bestStreak: number;
  weeks: Week[];
  rarest: CollectionEntry[];
  badges: Badge[];
}

export function useStats(): Stats {
  const now = useNow();
  const collection = useValueWhenShown(selectCollection);
  const observations = useValueWhenShown(selectObservations);
  const challenges = useValueWhenShown(selectChallenges);
  const streak = useValueWhenShown(selectStreak);
  const badges = useValueWhenShown(state => state.ledger.records.badges);
  const language = useValueWhenShown(selectLanguage);
  return useMemo(
    () => ({
      species: countSpecies(collection.map(({species}) => species)),
      observations: observations.length,
      completed: countWithStatus(challenges, 'completed'),
      successRate: successRate(challenges),
      streak: currentStreak(streak, now),
      bestStreak: streak?.best ?? 0,
      weeks: observationsPerWeek(observations, now),
      rarest: rarestOf(collection, language).slice(0, RAREST_SHOWN),
      badges: Object.values(badges),
    }),
    [badges, challenges, collection, language, now, observations, streak],
  );
}
