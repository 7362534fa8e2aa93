import type { Notification } from '@school-wallet/contract';
import * as Notifications from 'expo-notifications';
import { NOTIFICATION_CHANNEL, openNotificationChannel } from './notification-permission';

// By default the phone hides an app's notifications while it is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** The phone's own notifications. They outlive a session, so each names the account it is for. */
export const tray = {
  async show(userId: string, event: Notification): Promise<void> {
    // Permission may have been given in the phone's settings, before the app made its channel.
    await openNotificationChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: event.id,
      content: { title: event.title, body: event.body, data: { userId, event } },
      trigger: { channelId: NOTIFICATION_CHANNEL },
    });
  },

  /** Also delivers a tap made before this call, such as the one that started the app, or one left until `isReady`. */
  onTap(userId: string, handler: (event: Notification) => void, isReady: () => boolean): () => void {
    function handle(response: Notifications.NotificationResponse | null) {
      if (!response || !isReady()) return;
      Notifications.clearLastNotificationResponse();
      const { data } = response.notification.request.content;
      if (data?.userId === userId) handler(data.event as Notification);
    }
    handle(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(handle);
    return () => taps.remove();
  },

  clear: (): void => void Notifications.dismissAllNotificationsAsync().catch(() => {}),
};
