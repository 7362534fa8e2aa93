/** expo-notifications cannot show anything in a browser, so the web build always uses banners. */
export const notificationPermission = {
  isGranted: async () => false,
  canAsk: async () => false,
  request: async () => false,
};
