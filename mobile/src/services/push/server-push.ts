import { SECOND_MS, type Notification } from '@school-wallet/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { notificationCalls } from '@/api/notifications';
import { notificationPermission } from '@/device/notification-permission';
import { tray } from '@/device/tray';
import type { PushHandler, PushService } from './push-service';

export const POLL_MS = 10 * SECOND_MS;
/** After this long without a poll, only the newest missed notification is announced. The list has the rest. */
const CATCH_UP_AFTER_MS = 6 * POLL_MS;

type Unread = Awaited<ReturnType<typeof notificationCalls.unread>>;

/** Oldest first. The server folds repeated refusals into one notification, so a changed title is news too. */
function newsSince(before: Unread, now: Unread): Notification[] {
  // Only the newest few are sent, so reading one uncovers an older one, which is not news.
  const hiddenUpTo = before.count > before.latest.length ? before.latest.at(-1)?.created_at : undefined;
  return now.latest
    .filter(({ id, title, created_at }) => {
      const known = before.latest.find((earlier) => earlier.id === id);
      return known ? known.title !== title : created_at > (hiddenUpTo ?? '');
    })
    .reverse();
}

function pollInbox(handler: PushHandler): () => void {
  let previous: { unread: Unread; at: number } | undefined;
  let asking = false;
  let stopped = false;

  async function poll() {
    if (asking || !focusManager.isFocused() || !onlineManager.isOnline()) return;
    asking = true;
    // A poll that fails needs no word: the next one covers it.
    const unread = await notificationCalls.unread().catch(() => undefined);
    asking = false;
    if (!unread || stopped) return;
    const news = previous ? newsSince(previous.unread, unread) : [];
    const catchingUp = previous && Date.now() - previous.at > CATCH_UP_AFTER_MS;
    previous = { unread, at: Date.now() };
    for (const event of catchingUp ? news.slice(-1) : news) handler(event);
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

/** Reads the account's notifications from our own API while the app is in front. No vendor is involved. */
export function createServerPush(userId: string): PushService {
  let token: string | undefined;
  return {
    async register() {
      if (!(await notificationPermission.isGranted())) return null;
      token ??= randomUUID();
      return token;
    },
    onMessage: pollInbox,
    onOpen: (handler) => tray.onTap(userId, handler),
  };
}
