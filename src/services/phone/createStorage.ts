import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '../KeyValueStorage';
import { addAndroidSafeguards } from './addAndroidSafeguards';
import { addIosSafeguards } from './addIosSafeguards';

export function createStorage(): KeyValueStorage {
  const storage: KeyValueStorage = {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    getItems: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItems: (keys) => AsyncStorage.multiRemove(keys),
  };
  return Platform.OS === 'ios' ? addIosSafeguards(storage) : addAndroidSafeguards(storage);
}
