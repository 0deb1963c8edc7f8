import {
  createListenerMiddleware,
  isAnyOf,
  type ListenerEffectAPI,
  type Middleware,
} from '@reduxjs/toolkit';
import {nextToSend} from '../../rules/waiting';
import {ApiError} from '../../services/api/ApiError';
import {closeAccount} from '../account';
import {signedIn} from '../slices/session';
import {
  connectionChanged,
  queueNudged,
  sendingEnded,
  sendingStarted,
} from '../slices/queue';
import type {Dispatch, OpenAccount, Runtime, State} from '../types';
import {obstacleOf} from './obstacles';
import {removePhoto} from './removePhoto';
import {sendPhoto} from './sendPhoto';

const PAUSE_AFTER_FAILURE_MS = 2000;
// The device's word on the connection is only a hint, so a timer tries too.
const PAUSE_AFTER_OBSTACLE_MS = 10_000;
const DEFAULT_RETRY_AFTER_S = 5;

type Listener = ListenerEffectAPI<State, Dispatch, Runtime>;

const isReasonToTryNow = isAnyOf(queueNudged, connectionChanged, signedIn);

function hasWork({session, ledger}: State): boolean {
  const {waiting, removals} = ledger.records;
  return (
    session.phase === 'signedIn' &&
    ledger.complete &&
    (Object.keys(removals).length > 0 || nextToSend(waiting) !== undefined)
  );
}

async function doNextJob(
  {dispatch, getState, take}: Listener,
  account: OpenAccount,
): Promise<void> {
  const {waiting, removals} = getState().ledger.records;
  const photo = nextToSend(waiting);
  if (!photo) {
    dispatch(sendingEnded(null));
    return dispatch(removePhoto(account, Object.values(removals)[0]));
  }
  dispatch(sendingStarted(photo.id));
  await dispatch(sendPhoto(account, photo));
  dispatch(sendingEnded(null));
  if (getState().ledger.records.waiting[photo.id]?.status === 'pending') {
    await take(isReasonToTryNow, PAUSE_AFTER_FAILURE_MS);
  }
}

async function waitOut(listener: Listener, error: unknown): Promise<void> {
  const {dispatch, getState, take, delay} = listener;
  if (getState().queue.activeId) {
    dispatch(sendingEnded(obstacleOf(error)));
  }
  if (error instanceof ApiError && error.kind === 'busy') {
    const seconds = error.details.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_S;
    // The random part keeps a whole class from coming back at the same instant.
    await delay((seconds + Math.random()) * 1000);
    return;
  }
  if (error instanceof ApiError && error.kind === 'signedOut') {
    await dispatch(closeAccount('sessionEnded')).catch(() => undefined);
  }
  await take(isReasonToTryNow, PAUSE_AFTER_OBSTACLE_MS);
}

/** Sends pending photos, then removes deleted ones, one at a time. */
export function createQueueRunner(runtime: Runtime): Middleware {
  const {middleware, startListening} = createListenerMiddleware<
    State,
    Dispatch,
    Runtime
  >({extra: runtime});

  startListening({
    predicate: (_, state) => hasWork(state),
    async effect(_, listener) {
      listener.unsubscribe();
      while (
        runtime.account?.signal.aborted === false &&
        hasWork(listener.getState())
      ) {
        const {account} = runtime;
        await doNextJob(listener, account).catch(error =>
          account.signal.aborted ? undefined : waitOut(listener, error),
        );
      }
      // Otherwise the next photo would be shown the last one's obstacle.
      listener.dispatch(sendingEnded(null));
      listener.subscribe();
    },
  });
  return middleware;
}
