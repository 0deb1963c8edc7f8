import {
  createStore,
  delMany,
  entries,
  getMany,
  keys,
  setMany,
} from 'idb-keyval';
import type {KeyValueStore} from './types';

// AsyncStorage would use localStorage, which holds only 5 MB.
const store = createStore('insect-encyclopedia', 'values');

// Without this, a browser that is short of space may drop the collection.
// Pages on plain HTTP have no storage manager.
void navigator.storage?.persist();

// From here on, one read of everything is quicker than a request for each key.
const MANY_KEYS = 200;

async function read(wanted: string[]): Promise<(string | undefined)[]> {
  if (wanted.length < MANY_KEYS) {
    return getMany(wanted, store);
  }
  const all = new Map(await entries<string, string>(store));
  return wanted.map(key => all.get(key));
}

export const keyValue: KeyValueStore = {
  keys: () => keys<string>(store),
  async getMany(wanted) {
    const values = await read(wanted);
    return values.map(value => value ?? null);
  },
  setMany: pairs => setMany(pairs, store),
  removeMany: unwanted => delMany(unwanted, store),
};
