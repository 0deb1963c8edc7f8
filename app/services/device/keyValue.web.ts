import {createStore, delMany, getMany, keys, setMany} from 'idb-keyval';
import type {KeyValueStore} from './types';

// AsyncStorage would use localStorage, which holds only 5 MB.
const store = createStore('insect-encyclopedia', 'values');

// Without this, a browser that is short of space may drop the collection.
// Pages on plain HTTP have no storage manager.
void navigator.storage?.persist();

export const keyValue: KeyValueStore = {
  keys: () => keys<string>(store),
  async getMany(wanted) {
    const values = await getMany<string | undefined>(wanted, store);
    return values.map(value => value ?? null);
  },
  setMany: entries => setMany(entries, store),
  removeMany: unwanted => delMany(unwanted, store),
};
