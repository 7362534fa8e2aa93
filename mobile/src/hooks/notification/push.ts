import type { Notification } from '@school-wallet/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import Toast from 'react-native-toast-message';
import { tray } from '@/device/tray';
import { destinationOf } from '@/navigation/destinations';
import { createServerPush } from '@/services/push/server-push';
import { useAccount } from '@/store/session';
import { isOnScreen, useOpenNotification } from './notifications';

/** Announces the signed-in account's news for as long as it is mounted, and leaves none of it behind. */
export function usePush(): void {
  const queryClient = useQueryClient();
  const { userId, role } = useAccount() ?? {};
  const open = useEffectEvent(useOpenNotification());

  useEffect(() => {
    if (!userId || !role) return;
    const push = createServerPush(userId);
    let signedIn = true;

    const announce = async (event: Notification) => {
      // News means that something changed on the server, so whatever is on screen is read again.
      void queryClient.invalidateQueries();
      const awaited = event.kind === 'topup_result' || event.kind === 'ticket_answered';
      if (awaited && isOnScreen(destinationOf(event, role))) return open(event);

      // Asked each time, since permission can change in the phone's settings.
      const inTray = await push
        .register()
        .then((token) => token !== null && signedIn && tray.show(userId, event).then(() => true))
        .catch(() => false);
      if (!signedIn) return tray.clear();
      if (!inTray)
        Toast.show({ type: 'info', text1: event.title, text2: event.body, onPress: () => open(event) });
    };

    const subscriptions = [push.onMessage(announce), push.onOpen((event) => open(event))];
    // The app may have been closed on someone else's session.
    tray.clear();
    push.register().catch(() => {});
    return () => {
      signedIn = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      tray.clear();
      Toast.hide();
    };
  }, [userId, role, queryClient]);
}
