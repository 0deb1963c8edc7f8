import {deviceStorage} from '../services/storage/deviceStorage';
import {openAccount} from './account';
import {finishDeletions, isBeingDeleted} from './deletion';
import {appearanceChanged} from './slices/appearance';
import {signedOut, storageUnreadable} from './slices/session';
import type {Thunk} from './types';

export const launch = (): Thunk => async dispatch => {
  try {
    const [appearance, session] = await Promise.all([
      deviceStorage.appearance.read(),
      deviceStorage.session.read(),
    ]);
    if (appearance) {
      dispatch(appearanceChanged(appearance));
    }
    if (session && !(await isBeingDeleted(session.user.id))) {
      await dispatch(openAccount(session));
    } else {
      await deviceStorage.session.clear();
      dispatch(signedOut(null));
    }
  } catch {
    dispatch(storageUnreadable());
    return;
  }
  // Tried again each minute.
  await dispatch(finishDeletions()).catch(() => undefined);
};
