import {combineReducers} from '@reduxjs/toolkit';
import {appearanceSlice} from './slices/appearance';
import {backupSlice} from './slices/backup';
import {ledgerReducer} from './slices/ledger';
import {queueSlice} from './slices/queue';
import {sessionSlice} from './slices/session';

export const rootReducer = combineReducers({
  appearance: appearanceSlice.reducer,
  backup: backupSlice.reducer,
  ledger: ledgerReducer,
  queue: queueSlice.reducer,
  session: sessionSlice.reducer,
});
