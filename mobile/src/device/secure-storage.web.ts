import type { TextStorage } from './plain-storage';

/** A browser has no keychain. Session storage survives a reload and ends with the tab. */
const tabStorage: TextStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, text) => sessionStorage.setItem(key, text),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

export { tabStorage as backgroundSecureStorage, tabStorage as secureStorage };
