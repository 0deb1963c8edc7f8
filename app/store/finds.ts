import type {Place} from '../../contract';
import {rollChallenges} from '../rules/challenges';
import {byId, OWN} from '../rules/ledger';
import {withPlace} from '../rules/placing';
import type {Removal} from '../rules/records';
import {type Reward, saveFind, type SaveRequest} from '../rules/saving';
import {afterRetry, newWaiting} from '../rules/waiting';
import {newId} from '../services/device/ids';
import {currentPlace} from '../services/device/location';
import {
  keepPhoto,
  listPhotos,
  preparePhoto,
} from '../services/device/photoFiles';
import type {RawPhoto} from '../services/device/types';
import {assertOpen, updateLedger} from './ledgerAccess';
import {selectUser} from './selectors';
import {queueNudged} from './slices/queue';
import type {OpenAccount, Thunk} from './types';

export type PhotoSource = 'camera' | 'gallery';

const addLatePlace =
  (
    account: OpenAccount,
    id: string,
    fix: Promise<Place | null | undefined>,
  ): Thunk =>
  async dispatch => {
    const place = await fix;
    if (place) {
      await dispatch(
        updateLedger(ledger => withPlace(ledger, id, place), account),
      );
    }
  };

/** Keeps the photo on the device and queues it. Answers its id. */
export const addPhoto =
  (photo: RawPhoto, source: PhotoSource): Thunk<string> =>
  async (dispatch, getState, {account}) => {
    assertOpen(account);
    const id = newId();
    // A gallery photo was taken elsewhere, so it has its own place or none.
    const fix =
      source === 'camera' && selectUser(getState())?.locationEnabled
        ? currentPlace()
        : Promise.resolve(photo.place);
    const prepared = await preparePhoto(photo);
    // Nothing waits for the fix: this takes it only if it is there already.
    const place = await Promise.race([fix, null]);
    await dispatch(
      updateLedger(async ({user}, {shelfId}) => {
        const kept = {
          ...photo,
          id,
          localPhotoUri: await keepPhoto(shelfId, id, prepared),
          place: user[OWN].locationEnabled ? place : null,
        };
        return {waiting: {[id]: newWaiting(kept, new Date())}};
      }, account),
    );
    if (!place) {
      // A find is whole without it.
      dispatch(addLatePlace(account, id, fix)).catch(() => undefined);
    }
    dispatch(queueNudged());
    return id;
  };

/**
 * Deleted photos always leave a removal behind, so a file that no record names
 * is from a capture that was cut short. It is queued rather than lost.
 */
export const adoptStrayPhotos = (account: OpenAccount): Thunk =>
  updateLedger(async ({waiting, observations, removals}) => {
    const strays = new Set(await listPhotos(account.shelfId));
    for (const records of [waiting, observations, removals]) {
      for (const {localPhotoUri} of Object.values<Removal>(records)) {
        strays.delete(localPhotoUri);
      }
    }
    const adopted = [...strays].map(localPhotoUri =>
      newWaiting({id: newId(), localPhotoUri}, new Date()),
    );
    return {waiting: byId(adopted)};
  }, account);

export const retryPhotos =
  (ids: string[]): Thunk =>
  async dispatch => {
    await dispatch(
      updateLedger(({waiting}) => ({
        waiting: byId(ids.flatMap(id => waiting[id] ?? []).map(afterRetry)),
      })),
    );
    dispatch(queueNudged());
  };

export const savePhoto =
  (request: SaveRequest): Thunk<Reward | undefined> =>
  async dispatch => {
    let reward: Reward | undefined;
    await dispatch(
      updateLedger(ledger => {
        const saved = saveFind(ledger, request, new Date(), Math.random);
        reward = saved?.reward;
        return saved?.change ?? {};
      }),
    );
    return reward;
  };

export const keepChallengesCurrent = (): Thunk =>
  updateLedger(({challenges}) => ({
    challenges: byId(rollChallenges(challenges, new Date(), Math.random)),
  }));
