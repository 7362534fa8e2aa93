import type { Me } from '@school-wallet/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { accountCalls } from '@/api/account';
import { messageOf } from '@/api/errors';
import { queryKeys } from '@/api/query-keys';
import { topUpCalls } from '@/api/topups';
import { notificationPermission } from '@/device/notification-permission';
import { useRead } from '@/hooks/common/reads';
import { toast } from '@/store/toast';

export const useSaveNumber = () => useMutation({ mutationFn: topUpCalls.saveNumber });

export const useDeleteNumber = () => useMutation({ mutationFn: topUpCalls.deleteNumber });

export function useSetSmsAlerts() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: accountCalls.setSmsAlerts,
    onSuccess: (_answer, choice) =>
      queryClient.setQueryData<Me>(queryKeys.me, (me) => me && { ...me, ...choice }),
    onError: (error) => toast(messageOf(error), 'error'),
  });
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
