import {withMarks} from '../rules/backup';
import {type Change, type Kind, KINDS, type Ledger, OWN} from '../rules/ledger';
import type {User} from '../rules/records';
import {collectionRead, essentialsRead, ledgerChanged} from './slices/ledger';
import type {OpenAccount, Thunk} from './types';

/** Enough to draw Home, however large the collection is. */
const ESSENTIAL_KINDS: Kind[] = [
  'user',
  'streak',
  'challenges',
  'waiting',
  'backup',
  'restore',
];
const COLLECTION_KINDS = KINDS.filter(kind => !ESSENTIAL_KINDS.includes(kind));

export function assertOpen(account: OpenAccount | null): asserts account {
  if (!account || account.signal.aborted) {
    throw new Error('The account is no longer signed in.');
  }
}

/** The next three expect the ledger's lock to be held. */
export const readEssentials =
  (account: OpenAccount): Thunk =>
  async dispatch => {
    await account.storage.open();
    const result = await account.storage.read(ESSENTIAL_KINDS);
    assertOpen(account);
    dispatch(essentialsRead(result));
  };

export const readCollection =
  (account: OpenAccount): Thunk =>
  async dispatch => {
    const result = await account.storage.read(COLLECTION_KINDS);
    assertOpen(account);
    account.isRead = true;
    dispatch(collectionRead(result));
  };

export const writeChange =
  (account: OpenAccount, decided: Change): Thunk =>
  async (dispatch, getState, {ledgerLock}) => {
    const change = withMarks(getState().ledger.records, decided);
    await account.storage.write(change);
    assertOpen(account);
    // Nobody needs to wait for this, and the journal outlives its failure.
    ledgerLock
      .runExclusive(() => account.storage.applyJournal())
      .catch(() => undefined);
    dispatch(ledgerChanged(change));
  };

/**
 * The one way to change an account's records. The state follows only once the
 * change is stored, so the screen never shows what a restart would lose.
 */
export const updateLedger =
  (
    decide: (ledger: Ledger, account: OpenAccount) => Change | Promise<Change>,
    owner?: OpenAccount,
  ): Thunk =>
  (dispatch, getState, runtime) => {
    const account = owner ?? runtime.account;
    return runtime.ledgerLock.runExclusive(async () => {
      assertOpen(account);
      if (!account.isRead || (await account.storage.hasChangedElsewhere())) {
        account.isRead = false;
        await dispatch(readEssentials(account));
        await dispatch(readCollection(account));
      }
      assertOpen(account);
      const change = await decide(getState().ledger.records, account);
      await dispatch(writeChange(account, change));
    });
  };

/** Brings the state up to date with what is stored, and changes nothing. */
export const catchUp = (): Thunk => updateLedger(() => ({}));

export const updateUser = (fields: Partial<User>): Thunk =>
  updateLedger(({user}) => ({user: {[OWN]: {...user[OWN], ...fields}}}));
