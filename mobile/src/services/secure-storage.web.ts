/** A browser has no keychain. Session storage survives a reload and ends with the tab. */
export const secureStorage = {
  read: async (name: string) => sessionStorage.getItem(name),
  write: async (name: string, value: string) => sessionStorage.setItem(name, value),
  remove: async (name: string) => sessionStorage.removeItem(name),
};
