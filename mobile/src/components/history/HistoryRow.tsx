import { formatDayHeading, type Day, type Instant, type Transaction } from '@school-wallet/contract';
import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common';
import { TransactionRow } from '@/components/transaction/TransactionRow';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/common/theme';

interface Props {
  transaction: Transaction;
  owner?: string;
  /** Given for a day's first row, which carries the heading. */
  opensDay?: Day;
  closesDay: boolean;
  now: Instant;
}

/** A slice of its day's card. The list draws rows one by one, so no view can hold a whole day. */
export const HistoryRow = memo(function HistoryRow({ transaction, owner, opensDay, closesDay, now }: Props) {
  const styles = useStyles();
  return (
    <>
      {opensDay && (
        <Text variant="label" color="muted" role="heading" aria-level={2} style={styles.day}>
          {formatDayHeading(opensDay, now)}
        </Text>
      )}
      <View style={[styles.slice, !!opensDay && styles.first, closesDay && styles.last]}>
        <TransactionRow transaction={transaction} owner={owner} />
      </View>
    </>
  );
});

const useStyles = makeStyles((colors) => ({
  day: { marginTop: space.xs, marginBottom: space.sm },
  slice: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    marginBottom: space.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
