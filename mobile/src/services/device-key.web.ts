/** A browser cannot check a screen lock, so it keeps no device key and payments ask for the password. */
export const deviceKey = {
  keep: async () => false,
  unlock: async () => null,
  forget: async () => {},
};
