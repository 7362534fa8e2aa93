import type { ExpoConfig } from 'expo/config';
import mark from './assets/mark.json';

const APP_ID = 'org.schoolwallet.app';

const config: ExpoConfig = {
  name: 'School Wallet',
  slug: 'school-wallet',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: mark.ground,
    },
    // Expo's template and libraries ask for these, and the app uses none of them.
    // RECEIVE_BOOT_COMPLETED must stay: without it, the background task stops at the phone's next restart.
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']
      .map((name) => `android.permission.${name}`)
      .concat('com.google.android.c2dm.permission.RECEIVE'),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // An app built with the iOS 27 SDK stops at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-background-task',
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 240, backgroundColor: mark.ground },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: mark.ground }],
    ['expo-local-authentication', { faceIDPermission: 'Face ID confirms the payments you make.' }],
    // Its backup rules also keep the saved reads out of Android's phone-to-phone transfer.
    'expo-secure-store',
  ],
  experiments: { baseUrl: '/app' },
};

export default config;
