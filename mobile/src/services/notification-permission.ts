import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export const NOTIFICATION_CHANNEL = 'wallet';

export const notificationPermission = {
  isGranted: async () => (await Notifications.getPermissionsAsync()).granted,

  async request(): Promise<boolean> {
    // Android 13 shows its prompt only once the app has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL, {
        name: 'Wallet activity',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },
};
