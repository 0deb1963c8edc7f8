import type {
  IdentifyReply,
  IdentifyRequest,
  Point,
  Profile,
} from '../../contract';
import {afterChoice, afterReply} from '../rules/answers';
import {regionToSend} from '../rules/homeRegion';
import type {WaitingObservation} from '../rules/records';
import {renameObservation} from '../rules/renaming';
import {placeOf} from '../rules/waiting';
import {ApiError, hasStatus} from '../services/api/ApiError';
import {photoFormPart} from '../services/device/photoFiles';
import {closeAccount} from './account';
import {updateLedger} from './ledgerAccess';
import {
  selectHomeRegion,
  selectLanguage,
  selectUser,
  selectWaitingById,
} from './selectors';
import type {OpenAccount, State, Thunk} from './types';

/** With the photo's place where there is consent, else the home region. */
export function identifyRequestOf(
  state: State,
  photo: WaitingObservation,
): IdentifyRequest {
  const place = selectUser(state)?.locationEnabled ? placeOf(photo) : null;
  return {
    photoKey: photo.photoKey,
    language: selectLanguage(state),
    focus: photo.focus,
    ...(place ?? {region: regionToSend(selectHomeRegion(state))}),
  };
}

const editWaiting = (
  id: string,
  edit: (photo: WaitingObservation) => WaitingObservation,
  owner?: OpenAccount,
): Thunk =>
  updateLedger(
    ({waiting}) => (waiting[id] ? {waiting: {[id]: edit(waiting[id])}} : {}),
    owner,
  );

/**
 * Asks again about a photo that has an answer, at a spot or with a new home
 * region. It skips the queue: if it fails, the old answer simply stands.
 */
export const identifyAgain =
  (id: string, focus?: Point): Thunk<IdentifyReply | undefined> =>
  async (dispatch, getState, {api, account}) => {
    const photo = selectWaitingById(getState(), id);
    if (!photo || !account) {
      return undefined;
    }
    const request = identifyRequestOf(getState(), {
      ...photo,
      focus: focus ?? photo.focus,
    });
    const sendAnew = async (error: unknown): Promise<IdentifyReply> => {
      if (!hasStatus(error, 404)) {
        throw error;
      }
      const file = await photoFormPart(photo.localPhotoUri);
      const {photoKey} = await api.uploadPhoto(account, file, {
        key: photo.photoKey,
      });
      await dispatch(editWaiting(id, now => ({...now, photoKey}), account));
      return api.identify(account, {...request, photoKey});
    };
    try {
      const reply = await api.identify(account, request).catch(sendAnew);
      await dispatch(
        editWaiting(id, now => afterReply(now, reply, request), account),
      );
      return reply;
    } catch (error) {
      if (error instanceof ApiError && error.kind === 'signedOut') {
        await dispatch(closeAccount('sessionEnded'));
        return undefined;
      }
      throw error;
    }
  };

/** Names a photo that waits. Undefined goes back to the model's name. */
export const chooseName = (id: string, profile: Profile | undefined): Thunk =>
  editWaiting(id, photo => afterChoice(photo, profile));

/** Answers the id of the species that the find now belongs to. */
export const renameFind =
  (id: string, profile: Profile): Thunk<string | undefined> =>
  async dispatch => {
    let speciesId: string | undefined;
    await dispatch(
      updateLedger(ledger => {
        const change = renameObservation(ledger, id, profile);
        speciesId = change.observations?.[id]?.speciesId;
        return change;
      }),
    );
    return speciesId;
  };
