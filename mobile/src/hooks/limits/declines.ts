import { useNavigation } from '@react-navigation/native';
import { firstName, formatMoney, type Ward } from '@school-wallet/contract';
import { useMutation } from '@tanstack/react-query';
import { limitCalls } from '@/api/limits';
import { queryKeys } from '@/api/query-keys';
import { haptics } from '@/device/haptics';
import { usePagedRead } from '@/hooks/common/reads';
import { confirm } from '@/store/dialog';
import { toast } from '@/store/toast';

export const useDeclines = (id: string) =>
  usePagedRead(queryKeys.declines(id), (cursor) => limitCalls.declines(id, cursor));

export function useAllowDecline(ward: Ward, declineId: string) {
  const { navigate } = useNavigation();
  const name = firstName(ward.full_name);

  async function offerTopUp(shortMinor: number) {
    const topUp = await confirm({
      title: 'Allowed, but the balance is short',
      message: `${name}'s wallet needs ${formatMoney(shortMinor)} more for this purchase.`,
      confirmLabel: 'Top up now',
      cancelLabel: 'Later',
    });
    if (topUp) navigate('TopUp', { walletId: ward.wallet.id });
  }

  return useMutation({
    mutationFn: () => limitCalls.allowDecline(ward.id, declineId),
    onSuccess: ({ granted, balance_short_minor }) => {
      haptics.success();
      if (balance_short_minor > 0) void offerTopUp(balance_short_minor);
      else
        toast(granted.length > 0 ? `Allowed. ${name} can pay now.` : 'Allowed. No further extra was needed.');
    },
  });
}

export const useRefuseRequest = (ward: Ward, declineId: string) =>
  useMutation({
    mutationFn: () => limitCalls.refuseRequest(ward.id, declineId),
    onSuccess: ({ allowed_by_name }) =>
      toast(
        allowed_by_name
          ? `${allowed_by_name} had already allowed it.`
          : `We told ${firstName(ward.full_name)} the answer is no.`,
      ),
  });

export const useAskToAllow = (studentId: string, declineId: string) =>
  useMutation({ mutationFn: () => limitCalls.askToAllow(studentId, declineId) });
