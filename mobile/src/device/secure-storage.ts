import * as SecureStore from 'expo-secure-store';
import type { TextStorage } from './plain-storage';

const keychain = (keychainAccessible: SecureStore.KeychainAccessibilityConstant): TextStorage => ({
  getItem: (key) => SecureStore.getItemAsync(key, { keychainAccessible }),
  setItem: (key, text) => SecureStore.setItemAsync(key, text, { keychainAccessible }),
  removeItem: (key) => SecureStore.deleteItemAsync(key, { keychainAccessible }),
});

/** The iOS Keychain or the Android Keystore. Its secrets never travel to another phone in a backup. */
export const secureStorage = keychain(SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY);

/** The same, but readable while the phone is locked, which is when a background task usually runs. */
export const backgroundSecureStorage = keychain(SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
