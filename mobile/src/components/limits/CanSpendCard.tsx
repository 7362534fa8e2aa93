import { formatMoney } from '@school-wallet/contract';
import { View } from 'react-native';
import { Inline, Text } from '@/components/common';
import { BalanceCard } from '@/components/home/BalanceCard';
import { space } from '@/constants/theme';
import { makeStyles } from '@/hooks/common/theme';
import { useIsToday, type Student } from '@/hooks/limits/ward';
import { describeHold } from './wording';

export function CanSpendCard({
  student: { wallet, spending },
  lasting,
}: {
  student: Student;
  lasting?: string | null;
}) {
  const styles = useStyles();
  if (!useIsToday(spending)) {
    return (
      <BalanceCard label="Balance" wallet={wallet}>
        <Text variant="small" color="onHeroMuted">
          {"A new day has begun. Today's figures have not arrived yet."}
        </Text>
      </BalanceCard>
    );
  }
  return (
    <BalanceCard label="Can spend now" wallet={wallet} amountMinor={spending.can_spend_now_minor}>
      <Text variant="small" color="onHeroMuted">
        {describeHold(spending)}
      </Text>
      <View style={styles.line} />
      <Inline spread>
        <Text variant="label" color="onHeroMuted">
          Balance
        </Text>
        <Text variant="strong" color="onFill">
          {formatMoney(wallet.balance_minor)}
        </Text>
      </Inline>
      {lasting && (
        <Text variant="caption" color="onHeroMuted">
          {lasting} at the usual rate
        </Text>
      )}
    </BalanceCard>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { height: 1, marginVertical: space.sm, opacity: 0.25, backgroundColor: colors.onFill },
}));
