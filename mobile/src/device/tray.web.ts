/** A browser has no tray: permission is never given there, so every event is a banner. */
export const tray = {
  show: () => Promise.reject(new Error('The web build has no notification tray.')),
  onTap: () => () => {},
  clear() {},
};
