import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { authCalls } from '@/api/auth';
import { useMe } from '@/hooks/account/account';
import { notificationQuestion } from '@/services/notification-question';
import { advanceSetup, endSession } from '@/services/session';
import { confirm } from '@/store/dialog';
import { toast } from '@/store/toast';

export const useChangePassword = () => useMutation({ mutationFn: authCalls.changePassword });

/** Moves setup on when the server already has the user's own password, as after a save whose reply was lost. */
export function useSkipSavedPassword(): void {
  const me = useMe();
  // A profile saved on the phone may be older than the temporary password.
  const alreadySaved = me.isSuccess && me.isFetchedAfterMount && !me.data.must_change_password;
  useEffect(() => {
    if (!alreadySaved) return;
    toast('Your earlier try went through. Use the password you chose then.');
    void advanceSetup('notifications');
  }, [alreadySaved]);
}

/** Ends setup, whatever the phone's own prompt is answered. */
export const useAnswerNotificationQuestion = () =>
  useMutation({
    meta: { refreshes: false },
    mutationFn: notificationQuestion.answer,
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
