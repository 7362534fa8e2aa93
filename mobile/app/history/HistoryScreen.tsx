import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { dayOf, type Transaction } from '@school-wallet/contract';
import { useState } from 'react';
import { Button, Chips, EmptyState, IconButton, Inline, PagedList, Text } from '@/components/common';
import { describeFilter, FilterSheet, type Filter } from '@/components/history/FilterSheet';
import { HistoryRow } from '@/components/history/HistoryRow';
import { useKnownWallets } from '@/hooks/account/wallets';
import { useServerNow } from '@/hooks/common/time';
import { useHistory } from '@/hooks/history/transactions';
import type { TabParams } from '@/navigation/routes';

const dayOfRow = (transaction?: Transaction) => transaction && dayOf(transaction.created_at);

/** A filter lasts until another screen opens History on a wallet, which is a request for all of its transactions. */
function useFilter(params: TabParams['History']) {
  const [filter, setFilter] = useState<Filter>({});
  const isShown = useIsFocused();
  const [last, setLast] = useState({ params, isShown });
  if (last.params !== params || last.isShown !== isShown) {
    if (last.params !== params && !last.isShown) setFilter({});
    setLast({ params, isShown });
  }
  return [filter, setFilter] as const;
}

export function HistoryScreen({ navigation, route }: BottomTabScreenProps<TabParams, 'History'>) {
  const wallet = route.params?.walletId;
  const [filter, setFilter] = useFilter(route.params);
  const [filtering, setFiltering] = useState(false);
  const history = useHistory({ ...filter, wallet });
  const wallets = useKnownWallets();
  const now = useServerNow();
  const several = wallets.all.length > 1;
  const summary = describeFilter(filter);

  const header = (
    <>
      {(several || wallet) && (
        <Chips
          label="Wallet"
          options={[
            { value: undefined, label: 'All' },
            ...wallets.all.map((named) => ({ value: named.wallet.id, label: named.shortName })),
          ]}
          value={wallet}
          onChange={(walletId) => navigation.setParams({ walletId })}
        />
      )}
      {!!summary && (
        <Inline>
          <Text variant="label" style={{ flex: 1 }}>
            {summary}
          </Text>
          <IconButton icon="x" label="Clear filters" onPress={() => setFilter({})} />
        </Inline>
      )}
    </>
  );

  return (
    <>
      <PagedList
        title="History"
        action={
          <Button
            label="Filter"
            icon="sliders"
            variant="secondary"
            compact
            onPress={() => setFiltering(true)}
          />
        }
        header={header}
        list={history}
        gap="none"
        renderItem={(transaction, { previous, next }) => {
          const day = dayOfRow(transaction);
          return (
            <HistoryRow
              transaction={transaction}
              owner={several && !wallet ? wallets.find(transaction.wallet_id)?.shortName : undefined}
              opensDay={dayOfRow(previous) === day ? undefined : day}
              closesDay={dayOfRow(next) !== day}
              now={now}
            />
          );
        }}
        empty={
          summary ? (
            <EmptyState
              icon="search"
              title="Nothing matches."
              message="Try another type or a wider range of dates."
            />
          ) : (
            <EmptyState
              icon="clock"
              title="No transactions yet."
              message="Top-ups, transfers and purchases will show here."
            />
          )
        }
      />
      {filtering && <FilterSheet filter={filter} onApply={setFilter} onClose={() => setFiltering(false)} />}
    </>
  );
}
