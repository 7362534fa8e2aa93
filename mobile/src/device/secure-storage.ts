import * as SecureStore from 'expo-secure-store';
import type { TextStorage } from './plain-storage';

// Secrets never travel to another phone in a backup.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** The iOS Keychain or the Android Keystore. */
export const secureStorage: TextStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, text) => SecureStore.setItemAsync(key, text, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
