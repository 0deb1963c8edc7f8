import {
  createStore,
  promisifyRequest,
  delMany,
  getMany,
  keys,
  setMany,
} from 'idb-keyval';
import {storageChanges} from './storageChanges';
import type {KeyValueStore} from './types';

// AsyncStorage would use localStorage, which holds only 5 MB.
const store = createStore('insect-encyclopedia', 'values');

// Without this, a browser that is short of space may drop the collection.
// Pages on plain HTTP have no storage manager.
void navigator.storage?.persist();

function tellOtherTabs(): void {
  storageChanges.postMessage(null);
}

export const keyValue: KeyValueStore = {
  keys: () => keys<string>(store),
  // By range, which is many times faster than a request for each key.
  entriesUnder: prefixes =>
    store('readonly', async values => {
      const ranges = prefixes.map(async prefix => {
        const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
        const [found, texts] = await Promise.all([
          promisifyRequest(values.getAllKeys(range)),
          promisifyRequest<string[]>(values.getAll(range)),
        ]);
        return found.map((key, index): [string, string] => [
          String(key),
          texts[index],
        ]);
      });
      return (await Promise.all(ranges)).flat();
    }),
  async getMany(wanted) {
    const values = await getMany<string | undefined>(wanted, store);
    return values.map(value => value ?? null);
  },
  setMany: pairs => setMany(pairs, store).then(tellOtherTabs),
  removeMany: unwanted => delMany(unwanted, store).then(tellOtherTabs),
};
