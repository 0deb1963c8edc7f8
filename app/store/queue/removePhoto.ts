import {isKeyInUse} from '../../rules/deleting';
import type {Removal} from '../../rules/records';
import {hasStatus} from '../../services/api/ApiError';
import {deletePhoto} from '../../services/device/photoFiles';
import {writeDeletion} from '../removing';
import type {OpenAccount, Thunk} from '../types';

/** Takes a deleted photo off the device and the server. Safe to repeat. */
export const removePhoto =
  (account: OpenAccount, {id, photoKey, localPhotoUri}: Removal): Thunk =>
  async (dispatch, getState, {api}) => {
    await deletePhoto(localPhotoUri);
    if (photoKey && !isKeyInUse(getState().ledger.records, photoKey)) {
      await api.deletePhoto(account, photoKey).catch(error => {
        if (!hasStatus(error, 404)) {
          throw error;
        }
      });
    }
    await dispatch(writeDeletion(() => ({removals: {[id]: null}}), account));
  };
