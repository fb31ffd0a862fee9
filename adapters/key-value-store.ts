import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/types/adapters/storage';

export function createKeyValueStore(): KeyValueStore {
  return AsyncStorage;
}
