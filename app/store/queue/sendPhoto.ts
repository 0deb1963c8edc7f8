import {QUOTA_EXCEEDED} from '../../../contract';
import {afterReply} from '../../rules/answers';
import type {Failure, WaitingObservation} from '../../rules/records';
import {afterFailure} from '../../rules/waiting';
import {ApiError, hasStatus} from '../../services/api/ApiError';
import {photoFormPart} from '../../services/device/photoFiles';
import {identifyRequestOf} from '../identifying';
import {updateLedger} from '../ledgerAccess';
import type {OpenAccount, Thunk} from '../types';
import {upload} from './upload';

/** Null where the photo is not to blame, which costs it none of its tries. */
function failureOf(error: unknown, seemsOnline: boolean): Failure | null {
  if (!(error instanceof ApiError)) {
    return null;
  }
  const {status, code} = error.details;
  if (error.kind === 'fault') {
    return seemsOnline || status ? 'server' : null;
  }
  if (error.kind !== 'refused') {
    return null;
  }
  if (code === QUOTA_EXCEEDED) {
    return 'quota';
  }
  if (status === 413) {
    return 'tooLarge';
  }
  return status === 422 ? 'unreadable' : 'server';
}

/** Uploads and identifies one photo, or counts its failure. */
export const sendPhoto =
  (account: OpenAccount, photo: WaitingObservation): Thunk =>
  async (dispatch, getState, {api}) => {
    const {id, localPhotoUri} = photo;
    let {photoKey} = photo;

    const record = (
      edit: (waiting: WaitingObservation) => WaitingObservation,
    ): Promise<void> =>
      dispatch(
        updateLedger(({waiting, observations}) => {
          if (waiting[id]) {
            return {waiting: {[id]: edit({...waiting[id], photoKey})}};
          }
          // Discarded in mid-upload, perhaps by a tab that has removed it already.
          return observations.some(saved => saved.id === id)
            ? {}
            : {removals: {[id]: {id, localPhotoUri, photoKey}}};
        }, account),
      );

    try {
      if (!photoKey) {
        const file = await photoFormPart(localPhotoUri).catch(() => null);
        if (!file) {
          return await record(waiting => afterFailure(waiting, 'unreadable'));
        }
        photoKey = await dispatch(upload(account, photo, file));
        await record(waiting => waiting);
      }
      const current = getState().ledger.records.waiting[id];
      if (current) {
        const request = identifyRequestOf(getState(), current);
        const reply = await api.identify(account, request);
        await record(waiting => afterReply(waiting, reply, request));
      }
    } catch (error) {
      if (!getState().ledger.records.waiting[id]) {
        // It was discarded on the way, so its fate holds up no other.
        return;
      }
      const failure = failureOf(error, getState().queue.seemsOnline);
      if (!failure) {
        throw error;
      }
      if (hasStatus(error, 404)) {
        // The server no longer has it, so the next try uploads it again.
        photoKey = '';
      }
      await record(waiting => afterFailure(waiting, failure));
    }
  };
