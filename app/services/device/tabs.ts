// A phone runs the app once. In a browser, several tabs share its storage.
import {Mutex} from 'async-mutex';
import type {Lock} from './types';

export function createStorageLock(): Lock {
  return new Mutex();
}

/** Fires when another tab has written to the device's records. */
export function watchOtherTabs(_listener: () => void): () => void {
  return () => undefined;
}
