import AsyncStorage from '@react-native-async-storage/async-storage';
import type {KeyValueStore} from './types';

// Writes are refused with a list of errors.
function throwFirst(errors: Error | Error[]): never {
  throw [errors].flat()[0];
}

/**
 * `setMany` is one transaction on Android. On iOS only each value is atomic: a
 * value over 1,024 characters has its own file, written before the index.
 */
export const keyValue: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  async entriesUnder(prefixes) {
    const keys = (await keyValue.keys()).filter(key =>
      prefixes.some(prefix => key.startsWith(prefix)),
    );
    const values = await keyValue.getMany(keys);
    return keys.map((key, index) => [key, values[index]]);
  },
  async getMany(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value ?? null);
  },
  // AsyncStorage refuses an empty list.
  async setMany(entries) {
    if (entries.length > 0) {
      await AsyncStorage.multiSet(entries).catch(throwFirst);
    }
  },
  async removeMany(keys) {
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys).catch(throwFirst);
    }
  },
};
