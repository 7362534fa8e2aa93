import * as SecureStore from 'expo-secure-store';

// Secrets never travel to another phone in a backup.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStorage = {
  read: (name: string) => SecureStore.getItemAsync(name, OPTIONS),
  write: (name: string, value: string) => SecureStore.setItemAsync(name, value, OPTIONS),
  remove: (name: string) => SecureStore.deleteItemAsync(name, OPTIONS),
};
