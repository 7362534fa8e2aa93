import { backgroundTask } from '@/device/background-task';
import { notificationPermission } from '@/device/notification-permission';
import { tray } from '@/device/tray';
import { newsFeed } from './news-feed';

// The system may start the app for this alone, with no screen and no session. So it is defined as the bundle loads.
backgroundTask.define(async () => {
  // Without permission, the news waits for the open app's banners.
  if (!(await notificationPermission.isGranted())) return;
  await newsFeed.deliver(async (news, userId) => {
    for (const event of news) await tray.show(userId, event);
    return true;
  });
});
