import { useNavigation } from '@react-navigation/native';
import { dayOf, type Decline, type Instant, type Transaction, type Ward } from '@school-wallet/contract';
import { Card, EmptyState, Group, QueryView, Section } from '@/components/common';
import { TransactionRow } from '@/components/transaction/TransactionRow';
import type { Read } from '@/hooks/common/reads';
import { DeclineCard } from './DeclineCard';

const DECLINES_SHOWN = 2;

/** The matters that lead the screen: today's latest unpaid one, and any that is asked about or allowed. */
export const leadingDeclines = (now: Instant, refusalsToday: Decline[] = []) =>
  refusalsToday.filter(
    ({ state, created_at }, index) =>
      dayOf(created_at) === dayOf(now) && (index === 0 || state === 'asked' || state === 'allowed'),
  );

interface DeclinesProps {
  studentId: string;
  ward?: Ward;
  declines?: Decline[];
  /** Already shown further up. */
  except: Decline[];
}

export function RecentDeclines({ studentId, ward, declines = [], except }: DeclinesProps) {
  const { navigate } = useNavigation();
  const shown = declines
    .filter(({ matter_id }) => !except.some((other) => other.matter_id === matter_id))
    .slice(0, DECLINES_SHOWN);
  if (shown.length === 0) return null;
  return (
    <Section
      title="Declined attempts"
      action={{
        label: 'See all',
        accessibilityLabel: 'See all declined attempts',
        onPress: () => navigate('Declines', { wardId: studentId }),
      }}
    >
      {shown.map((decline) => (
        <DeclineCard key={decline.id} studentId={studentId} ward={ward} decline={decline} />
      ))}
    </Section>
  );
}

interface TransactionsProps {
  title: string;
  empty: string;
  walletId: string;
  query: Read<Transaction[]>;
}

export function RecentTransactions({ title, empty, walletId, query }: TransactionsProps) {
  const { navigate } = useNavigation();
  const seeAll = {
    label: 'See all',
    accessibilityLabel: 'See all transactions',
    onPress: () => navigate('Tabs', { screen: 'History', params: { walletId } }, { pop: true }),
  };
  return (
    <Section title={title} action={query.data?.length ? seeAll : undefined}>
      <QueryView query={query}>
        {(transactions) =>
          transactions.length > 0 ? (
            <Group>
              {transactions.map((transaction) => (
                <TransactionRow key={transaction.id} transaction={transaction} withDate />
              ))}
            </Group>
          ) : (
            <Card>
              <EmptyState icon="shopping-bag" title={empty} />
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}
