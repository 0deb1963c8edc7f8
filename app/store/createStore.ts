import {configureStore, type Store} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import type {Api} from '../services/api/Api';
import {createStorageLock} from '../services/device/tabs';
import {createBackupRunner} from './queue/backupRunner';
import {createQueueRunner} from './queue/runner';
import {rootReducer} from './rootReducer';
import type {Dispatch, Runtime, State} from './types';

export type AppStore = Store<State> & {dispatch: Dispatch};

export function createStore(api: Api): AppStore {
  const runtime: Runtime = {
    api,
    account: null,
    ledgerLock: createStorageLock(),
    followLock: new Mutex(),
    deletionsUnderWay: new Set(),
  };
  return configureStore({
    reducer: rootReducer,
    // The state holds finds and places, which no browser extension should see.
    devTools: __DEV__,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: runtime},
        // Both walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createQueueRunner(runtime), createBackupRunner(runtime)),
  });
}
