import {combineReducers} from '@reduxjs/toolkit';
import {appearanceSlice} from './slices/appearance';
import {ledgerReducer} from './slices/ledger';
import {queueSlice} from './slices/queue';
import {sessionSlice} from './slices/session';

export const rootReducer = combineReducers({
  appearance: appearanceSlice.reducer,
  ledger: ledgerReducer,
  queue: queueSlice.reducer,
  session: sessionSlice.reducer,
});
