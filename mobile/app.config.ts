import type { ExpoConfig } from 'expo/config';

const APP_ID = 'org.schoolwallet.app';

const config: ExpoConfig = {
  name: 'School Wallet',
  slug: 'school-wallet',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID, allowBackup: false },
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
};

export default config;
