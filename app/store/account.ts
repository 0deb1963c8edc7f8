import type {Session} from '../../contract';
import {rollChallenges} from '../rules/challenges';
import {byId, OWN} from '../rules/ledger';
import type {User} from '../rules/records';
import {AccountStorage} from '../services/storage/AccountStorage';
import {deviceStorage} from '../services/storage/deviceStorage';
import {shelfOf} from '../services/storage/shelves';
import {adoptStrayPhotos} from './finds';
import {readCollection, readEssentials, writeChange} from './ledgerAccess';
import {appearanceChanged} from './slices/appearance';
import {
  type Farewell,
  signedIn,
  signedOut,
  storageUnreadable,
} from './slices/session';
import type {OpenAccount, Thunk} from './types';

const showHome =
  (account: OpenAccount, session: Session): Thunk =>
  async (dispatch, getState) => {
    await dispatch(readEssentials(account));
    const {appearance, ledger, session: visit} = getState();
    const known = ledger.records.user[OWN] as User | undefined;
    const user: User = {
      languageCode: appearance.languageCode,
      theme: appearance.theme,
      locationEnabled: false,
      remindersEnabled: false,
      points: 0,
      ...known,
      ...session.user,
      // Children who share an address need not share a language.
      ...(visit.languagePicked && {languageCode: appearance.languageCode}),
    };
    if (known?.id !== user.id) {
      await dispatch(writeChange(account, {user: {[OWN]: user}}));
    }
    const challenges = byId(
      rollChallenges(ledger.records.challenges, new Date(), Math.random),
    );
    // A full disk must not keep anyone from reading their collection.
    await dispatch(
      writeChange(account, {
        challenges,
        ...(known?.languageCode !== user.languageCode && {user: {[OWN]: user}}),
      }),
    ).catch(() => undefined);
    dispatch(appearanceChanged(user));
    dispatch(signedIn());
  };

export const openAccount =
  (session: Session): Thunk =>
  async (dispatch, _, runtime) => {
    const shelfId = await shelfOf(session.user.id);
    runtime.account?.close();
    const controller = new AbortController();
    const account: OpenAccount = {
      accountId: session.user.id,
      signal: controller.signal,
      shelfId,
      storage: new AccountStorage(shelfId),
      isRead: false,
      close: () => controller.abort(),
    };
    runtime.account = account;
    try {
      await runtime.ledgerLock.runExclusive(async () => {
        await dispatch(showHome(account, session));
        await dispatch(readCollection(account));
      });
    } catch {
      if (!account.signal.aborted) {
        dispatch(storageUnreadable());
      }
      return;
    }
    // They stay on the device for the next launch if this fails.
    await dispatch(adoptStrayPhotos(account)).catch(() => undefined);
  };

/** Stops the account's work. Its records stay for its next sign-in. */
export const leaveAccount =
  (farewell: Farewell | null): Thunk =>
  async (dispatch, _, runtime) => {
    runtime.account?.close();
    runtime.account = null;
    dispatch(signedOut(farewell));
  };

/** Leaves the account, in a browser's other tabs too. */
export const closeAccount =
  (farewell: Farewell | null): Thunk =>
  async (dispatch, _, {account}) => {
    const session = await deviceStorage.session.read();
    // Another tab may have signed someone else in since.
    if (session?.user.id === account?.accountId) {
      await deviceStorage.session.clear();
    }
    await dispatch(leaveAccount(farewell));
  };

export const signOut =
  (): Thunk =>
  async (dispatch, _, {api}) => {
    const session = await deviceStorage.session.read();
    await dispatch(closeAccount(null));
    if (session) {
      // Offline this fails, but the only copy of the token is gone already.
      api.signOut(session.refreshToken).catch(() => undefined);
    }
  };
