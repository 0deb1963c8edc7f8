import {
  createListenerMiddleware,
  isAnyOf,
  type ListenerEffectAPI,
  type Middleware,
} from '@reduxjs/toolkit';
import {isStepDue, nextMissingPhoto} from '../../rules/backup';
import {OWN} from '../../rules/ledger';
import {isReadingBackup} from '../../rules/restoring';
import {nextToSend} from '../../rules/waiting';
import {ApiError} from '../../services/api/ApiError';
import {closeAccount} from '../account';
import {fetchPage, fetchPhoto} from '../backup/fetching';
import type {Job} from '../backup/job';
import {sendMissingPhoto, sendStep} from '../backup/sending';
import {backupJobEnded} from '../slices/backup';
import {connectionChanged, queueNudged} from '../slices/queue';
import {signedIn} from '../slices/session';
import type {Dispatch, Runtime, State} from '../types';

/** Lets the screen that caused the work draw first. */
const START_AFTER_MS = 500;
const FIRST_PAUSE_MS = 5000;
const LONGEST_PAUSE_MS = 120_000;

type Listener = ListenerEffectAPI<State, Dispatch, Runtime>;

const isReasonToTryNow = isAnyOf(queueNudged, connectionChanged, signedIn);

function mustGiveWay({session, ledger}: State): boolean {
  return (
    session.phase !== 'signedIn' ||
    !ledger.complete ||
    nextToSend(ledger.records.waiting) !== undefined
  );
}

function jobOf({ledger: {records}, backup: {limit}}: State): Job | undefined {
  if (isReadingBackup(records.restore[OWN])) {
    return fetchPage;
  }
  if (limit !== 'photos' && nextMissingPhoto(records)) {
    return sendMissingPhoto;
  }
  if (isStepDue(records, limit === 'records')) {
    return sendStep;
  }
  return records.restore[OWN]?.stage === 'photos' ? fetchPhoto : undefined;
}

function nextJob(state: State): Job | undefined {
  const job = jobOf(state);
  return job && !mustGiveWay(state) ? job : undefined;
}

async function waitOut(
  {dispatch, take, delay}: Listener,
  error: unknown,
  failures: number,
): Promise<void> {
  const refusal = error instanceof ApiError ? error : undefined;
  dispatch(backupJobEnded(refusal ? 'server' : 'storage'));
  if (refusal?.kind === 'signedOut') {
    await dispatch(closeAccount('sessionEnded')).catch(() => undefined);
  }
  const seconds = refusal?.details.retryAfterSeconds;
  await (seconds
    ? delay((seconds + Math.random()) * 1000)
    : take(
        isReasonToTryNow,
        Math.min(FIRST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS),
      ));
}

/**
 * The queue's slow lane, for backups and restores. It runs only while no photo
 * waits to be sent, and calls its request off as soon as one does.
 */
export function createBackupRunner(runtime: Runtime): Middleware {
  const {middleware, startListening} = createListenerMiddleware<
    State,
    Dispatch,
    Runtime
  >({extra: runtime});
  let request: AbortController | undefined;

  startListening({
    predicate: (_, state) => request !== undefined && mustGiveWay(state),
    effect: () => request?.abort(),
  });

  startListening({
    predicate: (_, state) => nextJob(state) !== undefined,
    async effect(_, listener) {
      const {dispatch, getState} = listener;
      listener.unsubscribe();
      await listener.delay(START_AFTER_MS);
      let failures = 0;
      let job = nextJob(getState());
      while (job && runtime.account?.signal.aborted === false) {
        const {account} = runtime;
        request = new AbortController();
        const {signal} = request;
        try {
          await dispatch(job(account, {accountId: account.accountId, signal}));
          dispatch(backupJobEnded(null));
          failures = 0;
        } catch (error) {
          if (!signal.aborted && !account.signal.aborted) {
            await waitOut(listener, error, failures++);
          }
        }
        job = nextJob(getState());
      }
      request = undefined;
      listener.subscribe();
    },
  });
  return middleware;
}
