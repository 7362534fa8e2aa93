import type { Page, Receipt, Transaction } from '@school-wallet/contract';
import { useMutation, useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { queryKeys } from '@/api/query-keys';
import { walletCalls, type TransactionFilter } from '@/api/wallets';
import { sharePdf } from '@/device/share-pdf';
import { useLiveRead, usePagedRead, useRead } from '@/hooks/common/reads';
import { receiptHtml } from '@/services/receipt';

export const useHistory = (filter: TransactionFilter) =>
  usePagedRead(queryKeys.history(filter), (cursor) => walletCalls.transactions(filter, cursor));

/** The newest few, five unless the filter gives a limit. */
export const useRecentTransactions = (filter: TransactionFilter = {}) =>
  useLiveRead({
    queryKey: queryKeys.recentTransactions(filter),
    queryFn: () => walletCalls.transactions({ limit: 5, ...filter }),
    select: (page) => page.items,
  });

/** Starts from the row that was tapped, so a receipt opens at once, and offline too. */
export function useReceipt(id: string) {
  const queryClient = useQueryClient();
  return useRead<Receipt>({
    queryKey: queryKeys.receipt(id),
    queryFn: () => walletCalls.transaction(id),
    initialData: () => findListed(queryClient, id)?.transaction,
    initialDataUpdatedAt: () => findListed(queryClient, id)?.readAt,
  });
}

export const useShareReceipt = () =>
  useMutation({
    meta: { refreshes: false },
    mutationFn: ({ transaction, owner }: { transaction: Receipt; owner?: string }) =>
      sharePdf(receiptHtml(transaction, owner), `Receipt ${transaction.reference}`),
  });

function findListed(queryClient: QueryClient, id: string) {
  for (const { state } of queryClient.getQueryCache().findAll({ queryKey: queryKeys.transactions })) {
    const data = state.data as Page<Transaction> | InfiniteData<Page<Transaction>> | undefined;
    const pages = data && ('pages' in data ? data.pages : [data]);
    const transaction = pages?.flatMap((page) => page.items).find((item) => item.id === id);
    if (transaction) return { transaction, readAt: state.dataUpdatedAt };
  }
  return undefined;
}
