import { StackActions, useNavigation } from '@react-navigation/native';
import { MINUTE_MS, type Notification } from '@school-wallet/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { notificationCalls } from '@/api/notifications';
import { queryKeys } from '@/api/query-keys';
import { usePagedRead, useRead } from '@/hooks/common/reads';
import { destinationOf, type Destination } from '@/navigation/destinations';
import { navigationRef } from '@/navigation/navigation-ref';
import { useIsGuardian } from '@/store/session';

export const useNotifications = () => usePagedRead(queryKeys.notifications, notificationCalls.list);

const UNREAD = { queryKey: queryKeys.unreadNotifications, queryFn: notificationCalls.unread };

export const useUnreadCount = () => useRead(UNREAD).data?.count ?? 0;

/** Fetching news is no use of the session, so this is also what keeps it open at the server during a long form. */
export const useKeepUnreadFresh = () =>
  void useQuery({ ...UNREAD, refetchInterval: MINUTE_MS, notifyOnChangeProps: [] });

export const useMarkAllRead = () => useMutation({ mutationFn: () => notificationCalls.markRead() });

export function isOnScreen({ name, params }: Destination): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === name && JSON.stringify(route.params) === JSON.stringify(params);
}

/** Marks a notification read and shows what it is about. Offline, it still opens and stays unread. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  const role = useIsGuardian() ? 'guardian' : 'student';
  const { mutate: markRead } = useMutation({ mutationFn: (id: string) => notificationCalls.markRead([id]) });

  return useCallback(
    (notification) => {
      if (!notification.read) markRead(notification.id);
      const destination = destinationOf(notification, role);
      if (isOnScreen(destination)) return;
      // Pushed, so that a form in progress is still there on the way back.
      const go = destination.name === 'Tabs' ? StackActions.popTo : StackActions.push;
      navigation.dispatch(go(destination.name, destination.params));
    },
    [markRead, navigation, role],
  );
}
