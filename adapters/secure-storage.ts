import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '@/lib/ports/key-value-storage';

// The default, WHEN_UNLOCKED, would fail a background sync on a locked phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
