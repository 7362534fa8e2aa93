import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export const NOTIFICATION_CHANNEL = 'wallet';

export async function openNotificationChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL, {
    name: 'Wallet activity',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notificationPermission = {
  isGranted: async () => (await Notifications.getPermissionsAsync()).granted,

  /** False once the phone refuses to show its prompt again. The user must then go to its settings. */
  canAsk: async () => (await Notifications.getPermissionsAsync()).canAskAgain,

  async request(): Promise<boolean> {
    // Android 13 shows its prompt only once the app has a channel.
    await openNotificationChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },
};
