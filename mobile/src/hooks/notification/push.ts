import type { Notification } from '@school-wallet/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { tray } from '@/device/tray';
import { destinationOf } from '@/navigation/destinations';
import { newsFeed } from '@/services/push/news-feed';
import { createServerPush } from '@/services/push/server-push';
import { useAccount } from '@/store/session';
import { clearBanners, showBanner } from '@/store/toast';
import { isOnScreen, useKeepUnreadFresh, useOpenNotification } from './notifications';

/** Announces the signed-in account's news for as long as it is mounted. */
export function usePush(): void {
  const queryClient = useQueryClient();
  const { userId, role } = useAccount() ?? {};
  const open = useEffectEvent(useOpenNotification());
  useKeepUnreadFresh();

  useEffect(() => {
    if (!userId || !role) return;
    const push = createServerPush(userId);
    let mounted = true;
    let refresh: Promise<void> | undefined;

    const announce = async (event: Notification) => {
      // News means that something changed on the server, so what is on screen is read again, once for a whole batch.
      refresh ??= Promise.resolve().then(() => {
        refresh = undefined;
        return queryClient.invalidateQueries();
      });
      const awaited = event.kind === 'topup_result' || event.kind === 'ticket_answered';
      if (awaited && isOnScreen(destinationOf(event, role))) return open(event);

      // Asked each time, since permission can change in the phone's settings.
      const inTray = await push
        .register()
        .then((token) => token !== null && tray.show(userId, event).then(() => true))
        .catch(() => false);
      // A logout meanwhile must leave the tray empty. A lapsed session or a closed app keeps its news.
      if (!mounted && (await newsFeed.owner()) !== userId) tray.clear();
      if (inTray || !mounted) return;
      const { id, title, body } = event;
      showBanner({ id, type: 'news', title, body, onPress: () => open(event) });
    };

    const subscriptions = [push.onMessage(announce), push.onOpen((event) => open(event))];
    return () => {
      mounted = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearBanners();
    };
  }, [userId, role, queryClient]);
}
