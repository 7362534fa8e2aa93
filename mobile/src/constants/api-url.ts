/** The backend's address, fixed when the app is bundled. */
export function apiUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error("Set EXPO_PUBLIC_API_URL to the backend's address.");
  if (!__DEV__ && !url.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_API_URL must start with https:// outside development.');
  }
  return url.replace(/\/+$/, '');
}
