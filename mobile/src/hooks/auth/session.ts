import { useMutation } from '@tanstack/react-query';
import { authCalls } from '@/api/auth';
import { notificationPermission } from '@/device/notification-permission';
import { advanceSetup, endSession, logIn } from '@/services/session';
import { confirm } from '@/store/dialog';

const meta = { refreshes: false } as const;

export const useLogIn = () =>
  useMutation({
    meta,
    mutationFn: ({ account_id, password }: { account_id: string; password: string }) =>
      logIn(account_id, password),
  });

export const useChangePassword = () => useMutation({ meta, mutationFn: authCalls.changePassword });

/** Ends first-login setup, whatever the phone's own prompt is answered. */
export const useAnswerNotificationQuestion = () =>
  useMutation({
    meta,
    mutationFn: async (allow: boolean) => allow && notificationPermission.request(),
    onSettled: () => advanceSetup(null),
  });

export async function askToLogOut(): Promise<void> {
  const agreed = await confirm({
    title: 'Log out?',
    message: 'Balances and history saved on this phone will be removed.',
    confirmLabel: 'Log out',
  });
  if (agreed) await endSession('logout');
}
