import type { Me } from '@school-wallet/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { accountCalls } from '@/api/account';
import { messageOf } from '@/api/errors';
import { queryKeys } from '@/api/query-keys';
import { notificationPermission } from '@/device/notification-permission';
import { useRead } from '@/hooks/common/reads';
import { useWrite } from '@/hooks/common/writes';
import { toast } from '@/store/toast';

export function useSetSmsAlerts() {
  const queryClient = useQueryClient();
  const write = useWrite({
    send: accountCalls.setSmsAlerts,
    onSuccess: (_answer, choice) =>
      queryClient.setQueryData<Me>(queryKeys.me, (me) => me && { ...me, ...choice }),
    onError: (error) => toast(messageOf(error), 'error'),
  });
  return { ...write, variables: write.variables ?? {} };
}

/** Read again whenever the app returns, as it does from the phone's settings. */
export function useNotificationPermission() {
  const permission = useRead({
    queryKey: queryKeys.notificationPermission,
    queryFn: notificationPermission.isGranted,
    networkMode: 'always',
    meta: { saved: false },
  });
  const granted = permission.data === true;
  const { mutate } = useMutation({
    mutationFn: async () => {
      if (!granted && (await notificationPermission.canAsk())) await notificationPermission.request();
      else await Linking.openSettings();
    },
  });
  return { granted, change: () => mutate() };
}
