import {createAction, type Reducer} from '@reduxjs/toolkit';
import {
  applyChange,
  type Change,
  EMPTY_LEDGER,
  type Kind,
  type Ledger,
} from '../../rules/ledger';
import type {ReadResult} from '../../services/storage/AccountStorage';
import {signedOut} from './session';

interface LedgerState {
  records: Ledger;
  /** False while the collection is still being read, behind Home. */
  complete: boolean;
  unreadable: number;
}

const EMPTY: LedgerState = {
  records: EMPTY_LEDGER,
  complete: false,
  unreadable: 0,
};

export const essentialsRead = createAction<ReadResult>('ledger/essentialsRead');
export const collectionRead = createAction<ReadResult>('ledger/collectionRead');
export const ledgerChanged = createAction<Change>('ledger/changed');

// Not createSlice: Immer would walk and freeze ten thousand records.
export const ledgerReducer: Reducer<LedgerState> = (state = EMPTY, action) => {
  if (essentialsRead.match(action) || collectionRead.match(action)) {
    const isSecondPart = collectionRead.match(action);
    const {records, unreadable} = action.payload;
    const emptied = Object.fromEntries(
      Object.keys(records).map(kind => [kind, EMPTY_LEDGER[kind as Kind]]),
    );
    return {
      records: applyChange({...state.records, ...emptied}, records),
      complete: state.complete || isSecondPart,
      unreadable: unreadable + (isSecondPart ? state.unreadable : 0),
    };
  }
  if (ledgerChanged.match(action)) {
    return {...state, records: applyChange(state.records, action.payload)};
  }
  return signedOut.match(action) ? EMPTY : state;
};
