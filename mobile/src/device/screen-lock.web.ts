/** A browser cannot check a screen lock, so payments there always ask for the password. */
export const screenLock = {
  isSet: async () => false,
  check: async () => false,
};
