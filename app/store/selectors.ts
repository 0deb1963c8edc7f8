import {createSelector} from '@reduxjs/toolkit';
import type {Language} from '../../contract';
import {entriesOf} from '../rules/collection';
import {regionOfTimeZone} from '../rules/homeRegion';
import {type Ledger, OWN} from '../rules/ledger';
import type {
  HomeRegion,
  Observation,
  ObservationStatus,
  StreakState,
  User,
  WaitingObservation,
} from '../rules/records';
import {newestFirst} from '../rules/waiting';
import {deviceTimeZone} from '../services/device/timeZone';
import type {State} from './types';

export const selectLanguage = (state: State): Language =>
  state.appearance.languageCode;

/** Undefined for the instant in which a screen outlives its sign-out. */
export const selectUser = (state: State): User | undefined =>
  state.ledger.records.user[OWN];

export const selectHomeRegion = (state: State): HomeRegion =>
  selectUser(state)?.homeRegion ?? regionOfTimeZone(deviceTimeZone());

export const selectStreak = (state: State): StreakState | undefined =>
  state.ledger.records.streak[OWN];

export const selectChallenges = (state: State): Ledger['challenges'] =>
  state.ledger.records.challenges;

export const selectObservations = (state: State): Ledger['observations'] =>
  state.ledger.records.observations;

export const selectObservationById = (
  state: State,
  id: string | undefined,
): Observation | undefined =>
  selectObservations(state).find(saved => saved.id === id);

export const selectIsCollectionRead = (state: State): boolean =>
  state.ledger.complete;

export const selectCollection = createSelector(
  [(state: State) => state.ledger.records.species, selectObservations],
  entriesOf,
);

export const selectDiscardedIds = (state: State): string[] =>
  state.queue.discardedIds;

export const selectWaiting = createSelector(
  [(state: State) => state.ledger.records.waiting, selectDiscardedIds],
  (waiting, discardedIds) =>
    newestFirst(waiting).filter(({id}) => !discardedIds.includes(id)),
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
