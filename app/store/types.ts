import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Api, Caller} from '../services/api/Api';
import type {Lock} from '../services/device/types';
import type {AccountStorage} from '../services/storage/AccountStorage';
import type {rootReducer} from './rootReducer';

export type State = ReturnType<typeof rootReducer>;

/** One spell of being signed in. Its signal fires when that ends. */
export interface OpenAccount extends Caller {
  shelfId: string;
  storage: AccountStorage;
  /** Nothing is decided on records that were only partly read. */
  isRead: boolean;
  close(): void;
}

/** What thunks need that does not belong in the state. */
export interface Runtime {
  api: Api;
  account: OpenAccount | null;
  /** Held for each read, decide and write of an account's records. */
  ledgerLock: Lock;
  /** Held while this tab catches up with another. */
  followLock: Lock;
  /** The tokens of the account deletions that await the server's answer. */
  deletionsUnderWay: Set<string>;
}

export type Dispatch = ThunkDispatch<State, Runtime, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<
  Promise<Result>,
  State,
  Runtime,
  UnknownAction
>;
