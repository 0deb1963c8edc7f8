import {deviceStorage} from '../services/storage/deviceStorage';
import {leaveAccount, openAccount} from './account';
import {isBeingDeleted} from './deletion';
import {catchUp} from './ledgerAccess';
import {selectUser} from './selectors';
import {appearanceChanged} from './slices/appearance';
import type {Thunk} from './types';

const followRecords = (): Thunk => async (dispatch, getState) => {
  const before = selectUser(getState());
  await dispatch(catchUp());
  const user = selectUser(getState());
  if (
    user &&
    (user.languageCode !== before?.languageCode || user.theme !== before.theme)
  ) {
    dispatch(appearanceChanged(user));
  }
};

const follow =
  (isInSight: boolean): Thunk =>
  async (dispatch, _, runtime) => {
    const {account} = runtime;
    const stored = await deviceStorage.session.read();
    const session =
      stored && !(await isBeingDeleted(stored.user.id)) ? stored : undefined;
    if (runtime.account !== account) {
      // This tab has signed in or out meanwhile, and knows better.
      return;
    }
    if (account && account.accountId !== session?.user.id) {
      await dispatch(leaveAccount(null));
    }
    if (session && isInSight) {
      await dispatch(runtime.account ? followRecords() : openAccount(session));
    }
  };

/**
 * Takes over what another tab has stored. A tab that is out of sight follows a
 * sign-out at once, and the rest when it is looked at: reading a collection
 * would hold up the tab in use.
 */
export const followOtherTabs =
  ({isInSight}: {isInSight: boolean}): Thunk =>
  (dispatch, _, {followLock}) =>
    followLock.runExclusive(() => dispatch(follow(isInSight)));
