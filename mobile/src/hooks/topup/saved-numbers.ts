import { networkOfPrefix, type Me, type SavedMomo } from '@school-wallet/contract';
import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@/api/query-keys';
import { topUpCalls } from '@/api/topups';
import { useRead } from '@/hooks/common/reads';
import { useWrite } from '@/hooks/common/writes';

/** The first is the default. */
export const useSavedNumbers = () =>
  useRead({ queryKey: queryKeys.savedNumbers, queryFn: topUpCalls.savedNumbers });

/** With nothing saved, Top up starts with the account's own number. That is saved first, so it stays the default. */
export function useSaveNumber(saved: SavedMomo[]) {
  const queryClient = useQueryClient();
  return useWrite({
    async send(number: Parameters<typeof topUpCalls.saveNumber>[0]) {
      const own = queryClient.getQueryData<Me>(queryKeys.me)?.phone;
      const network = own && networkOfPrefix(own);
      if (saved.length === 0 && own && network && own !== number.msisdn)
        await topUpCalls.saveOwnNumber({ msisdn: own, network, label: 'My number' });
      return topUpCalls.saveNumber(number);
    },
  });
}

function useListChange(
  send: (id: string) => Promise<unknown>,
  change: (number: SavedMomo, others: SavedMomo[]) => SavedMomo[],
) {
  const queryClient = useQueryClient();
  return useWrite({
    send: ({ id }: SavedMomo) => send(id),
    onSuccess: (_answer, number) =>
      queryClient.setQueryData<SavedMomo[]>(queryKeys.savedNumbers, (list = []) =>
        change(
          number,
          list.filter(({ id }) => id !== number.id),
        ),
      ),
  });
}

export const useChooseNumber = () =>
  useListChange(topUpCalls.chooseNumber, (number, others) => [number, ...others]);

export const useDeleteNumber = () => useListChange(topUpCalls.deleteNumber, (_number, others) => others);
