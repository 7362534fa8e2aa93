import { EmptyState, PagedList } from '@/components/common';
import { TransactionRow } from '@/components/transaction/TransactionRow';
import { useHistory } from '@/hooks/history/transactions';

export function HistoryScreen() {
  return (
    <PagedList
      title="History"
      list={useHistory({})}
      gap="none"
      renderItem={(item) => <TransactionRow transaction={item} withDate />}
      empty={<EmptyState icon="clock" title="No transactions yet." />}
    />
  );
}
