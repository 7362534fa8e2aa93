import { EmptyState, ErrorNotice, PagedList, WriteButton } from '@/components/common';
import { NotificationCard } from '@/components/notification/NotificationCard';
import {
  useMarkAllRead,
  useNotifications,
  useOpenNotification,
  useUnreadCount,
} from '@/hooks/notification/notifications';

export function NotificationsScreen() {
  const notifications = useNotifications();
  const unread = useUnreadCount();
  const markAll = useMarkAllRead();
  const open = useOpenNotification();
  return (
    <PagedList
      list={notifications}
      header={
        unread > 0 && (
          <>
            <ErrorNotice error={markAll.error} />
            <WriteButton
              label="Mark all as read"
              icon="check"
              variant="secondary"
              compact
              loading={markAll.isPending}
              onPress={markAll.mutate}
            />
          </>
        )
      }
      renderItem={(notification) => (
        <NotificationCard notification={notification} onPress={() => open(notification)} />
      )}
      empty={
        <EmptyState
          icon="bell"
          title="No notifications yet."
          message="News of top-ups, payments, limits and wristbands will show here."
        />
      }
    />
  );
}
