import { SECOND_MS, type Notification } from '@school-wallet/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { backgroundTask } from '@/device/background-task';
import { notificationPermission } from '@/device/notification-permission';
import { tray } from '@/device/tray';
import { activity } from '../activity';
import { newsFeed } from './news-feed';
import type { PushHandler, PushService } from './push-service';

export const POLL_MS = 10 * SECOND_MS;

function pollNews(userId: string, handler: PushHandler): () => void {
  let asking = false;
  let stopped = false;
  const isWatched = () => !stopped && focusManager.isFocused();

  function show(news: Notification[]) {
    if (!isWatched()) return false;
    news.forEach((event) => handler(event));
    return true;
  }

  async function poll() {
    if (asking || !isWatched() || !onlineManager.isOnline()) return;
    asking = true;
    await newsFeed
      .tokenFor(userId)
      .then(() => newsFeed.deliver(show))
      // A poll that fails needs no word: the next one covers it.
      .catch(() => {});
    asking = false;
  }

  const timer = setInterval(poll, POLL_MS);
  const subscriptions = [focusManager.subscribe(poll), onlineManager.subscribe(poll)];
  void poll();
  return () => {
    stopped = true;
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Reads the account's notifications from our own API. No vendor is involved. */
export function createServerPush(userId: string): PushService {
  // Started with or without permission, since that can be given later in the phone's settings.
  backgroundTask.start();
  return {
    register: async () => ((await notificationPermission.isGranted()) ? newsFeed.tokenFor(userId) : null),
    onMessage: (handler) => pollNews(userId, handler),
    // A tap can arrive just before the idle rule ends the session. It is then left for after Login.
    onOpen: (handler) => tray.onTap(userId, handler, () => !activity.isIdle()),
  };
}
