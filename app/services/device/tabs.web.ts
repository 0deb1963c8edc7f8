import {Mutex} from 'async-mutex';
import {storageChanges} from './storageChanges';
import type {Lock} from './types';

export function createStorageLock(): Lock {
  // Pages on plain HTTP have no lock between tabs.
  if (!window.isSecureContext) {
    return new Mutex();
  }
  return {
    runExclusive: async work => await navigator.locks.request('storage', work),
  };
}

/** Fires when another tab has written to the device's records. */
export function watchOtherTabs(listener: () => void): () => void {
  storageChanges.addEventListener('message', listener);
  return () => storageChanges.removeEventListener('message', listener);
}
