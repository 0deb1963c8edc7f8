import {deleteAllPhotos} from '../services/device/photoFiles';
import {AccountStorage} from '../services/storage/AccountStorage';
import {deviceStorage} from '../services/storage/deviceStorage';
import {releaseShelf, shelfOf} from '../services/storage/shelves';
import {closeAccount} from './account';
import {deletionAttempted} from './slices/session';
import type {Thunk} from './types';

async function readDeletions(): Promise<Record<string, string>> {
  return (await deviceStorage.deletions.read()) ?? {};
}

export async function isBeingDeleted(accountId: string): Promise<boolean> {
  return accountId in (await readDeletions());
}

/** Local data first, then the server's. Every step is safe to repeat. */
export const finishDeletions =
  (): Thunk =>
  (dispatch, _, {api, ledgerLock, deletionLock}) =>
    deletionLock.runExclusive(async () => {
      const deletions = Object.entries(await readDeletions());
      let finished = true;
      for (const [accountId, deletionToken] of deletions) {
        try {
          await ledgerLock.runExclusive(async () => {
            const shelfId = await shelfOf(accountId);
            await new AccountStorage(shelfId).erase();
            await deleteAllPhotos(shelfId);
            await releaseShelf(accountId);
          });
          await api.deleteAccount(deletionToken);
          const remaining = await readDeletions();
          delete remaining[accountId];
          await deviceStorage.deletions.write(remaining);
        } catch {
          finished = false;
        }
      }
      if (deletions.length > 0) {
        dispatch(deletionAttempted({finished}));
      }
    });

export const deleteAccount = (): Thunk => async (dispatch, _, runtime) => {
  const session = await deviceStorage.session.read();
  if (!session || session.user.id !== runtime.account?.accountId) {
    return dispatch(closeAccount('sessionEnded'));
  }
  // Recorded before anything is erased, so that a killed app carries on.
  await runtime.deletionLock.runExclusive(async () =>
    deviceStorage.deletions.write({
      ...(await readDeletions()),
      [session.user.id]: session.deletionToken,
    }),
  );
  await dispatch(closeAccount(null));
  await dispatch(finishDeletions());
};
