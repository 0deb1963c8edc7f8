import AsyncStorage from '@react-native-async-storage/async-storage';
import type {KeyValueStore} from './types';

export const keyValue: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value ?? null);
  },
  // AsyncStorage refuses empty lists.
  async setMany(entries) {
    if (entries.length > 0) {
      await AsyncStorage.multiSet(entries);
    }
  },
  async removeMany(keys) {
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys);
    }
  },
};
