import {createSelector} from '@reduxjs/toolkit';
import type {Language} from '../../contract';
import {entriesOf} from '../rules/collection';
import {type Ledger, OWN} from '../rules/ledger';
import type {
  ObservationStatus,
  StreakState,
  User,
  WaitingObservation,
} from '../rules/records';
import {newestFirst} from '../rules/waiting';
import type {State} from './types';

export const selectLanguage = (state: State): Language =>
  state.appearance.languageCode;

/** Undefined for the instant in which a screen outlives its sign-out. */
export const selectUser = (state: State): User | undefined =>
  state.ledger.records.user[OWN];

export const selectStreak = (state: State): StreakState | undefined =>
  state.ledger.records.streak[OWN];

export const selectChallenges = (state: State): Ledger['challenges'] =>
  state.ledger.records.challenges;

export const selectObservations = (state: State): Ledger['observations'] =>
  state.ledger.records.observations;

export const selectIsCollectionRead = (state: State): boolean =>
  state.ledger.complete;

export const selectCollection = createSelector(
  [(state: State) => state.ledger.records.species, selectObservations],
  entriesOf,
);

export const selectWaiting = createSelector(
  [(state: State) => state.ledger.records.waiting],
  newestFirst,
);

export const selectNextToSave = (state: State): string | undefined =>
  selectWaiting(state).find(({status}) => status === 'identified')?.id;

export const selectWaitingById = (
  state: State,
  id: string,
): WaitingObservation | undefined => state.ledger.records.waiting[id];

export const selectStatus = (
  state: State,
  {id, status}: WaitingObservation,
): ObservationStatus =>
  status === 'pending' && state.queue.activeId === id ? 'identifying' : status;

export const selectIsCollectionEmpty = createSelector(
  [selectIsCollectionRead, (state: State) => state.ledger.records.species],
  (isRead, species) => isRead && Object.keys(species).length === 0,
);
