import type {Session} from '../../contract';
import {hasStatus} from '../services/api/ApiError';
import {deleteAllPhotos} from '../services/device/photoFiles';
import {AccountStorage} from '../services/storage/AccountStorage';
import {type Deletions, deviceStorage} from '../services/storage/deviceStorage';
import {releaseShelf, shelfOf} from '../services/storage/shelves';
import {closeAccount} from './account';
import {type DeletionNews, deletionReported} from './slices/session';
import type {Thunk} from './types';

async function readDeletions(): Promise<Deletions> {
  return (await deviceStorage.deletions.read()) ?? {};
}

export async function isBeingDeleted(accountId: string): Promise<boolean> {
  return accountId in (await readDeletions());
}

const editDeletions =
  (edit: (deletions: Deletions) => unknown): Thunk =>
  (_, __, {ledgerLock}) =>
    ledgerLock.runExclusive(async () => {
      const deletions = await readDeletions();
      edit(deletions);
      await deviceStorage.deletions.write(deletions);
    });

export const callOffDeletion = (accountId: string): Thunk =>
  editDeletions(deletions => delete deletions[accountId]);

/** The device's part of each deletion. It needs no server. */
export const eraseDeletedShelves =
  (): Thunk =>
  (_, __, {ledgerLock}) =>
    ledgerLock.runExclusive(async () => {
      for (const accountId of Object.keys(await readDeletions())) {
        const shelfId = await shelfOf(accountId);
        await new AccountStorage(shelfId).erase();
        await deleteAllPhotos(shelfId);
        await releaseShelf(accountId);
      }
    });

const deleteOnServer =
  (accountId: string, token: string): Thunk<DeletionNews> =>
  async (dispatch, _, {api}) => {
    try {
      const {wasGone} = await api.deleteAccount(token);
      await dispatch(callOffDeletion(accountId));
      return wasGone ? 'accountWasGone' : 'accountDeleted';
    } catch (error) {
      if (!hasStatus(error, 401)) {
        return 'deletionUnfinished';
      }
      // The server's secret has changed, so only a new sign-in can finish this.
      await dispatch(
        editDeletions(deletions => {
          if (deletions[accountId] === token) {
            deletions[accountId] = null;
          }
        }),
      );
      return 'deletionNeedsSignIn';
    }
  };

/** Once someone else has signed in, it is no news for whoever is looking. */
const report =
  (accountId: string, news: DeletionNews): Thunk =>
  async dispatch => {
    if ((await deviceStorage.lastDeleted.read()) !== accountId) {
      return;
    }
    dispatch(deletionReported(news));
    if (!(await isBeingDeleted(accountId))) {
      await deviceStorage.lastDeleted.clear();
    }
  };

/** Local data first, then the server's. Every step is safe to repeat. */
export const finishDeletions =
  (): Thunk =>
  async (dispatch, _, {deletionsUnderWay}) => {
    if (Object.keys(await readDeletions()).length === 0) {
      return;
    }
    const erased = await dispatch(eraseDeletedShelves()).then(
      () => true,
      () => false,
    );
    const finish = async (id: string, token: string | null): Promise<void> => {
      if (!erased || !token) {
        const news = erased ? 'deletionNeedsSignIn' : 'deletionUnfinished';
        await dispatch(report(id, news));
      } else if (!deletionsUnderWay.has(token)) {
        deletionsUnderWay.add(token);
        const news = await dispatch(deleteOnServer(id, token)).finally(() =>
          deletionsUnderWay.delete(token),
        );
        await dispatch(report(id, news));
      }
    };
    const deletions = Object.entries(await readDeletions());
    await Promise.all(deletions.map(([id, token]) => finish(id, token)));
  };

export const deleteAccountOf =
  ({user, deletionToken}: Session): Thunk =>
  async dispatch => {
    // Recorded before anything is erased, so that a killed app carries on.
    await deviceStorage.lastDeleted.write(user.id);
    await dispatch(
      editDeletions(deletions => (deletions[user.id] = deletionToken)),
    );
    await dispatch(closeAccount('deletionUnderWay'));
    await dispatch(finishDeletions());
  };

export const deleteAccount = (): Thunk => async (dispatch, _, runtime) => {
  const session = await deviceStorage.session.read();
  await dispatch(
    session && session.user.id === runtime.account?.accountId
      ? deleteAccountOf(session)
      : closeAccount('sessionEnded'),
  );
};
