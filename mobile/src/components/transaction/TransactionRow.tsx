import { useNavigation } from '@react-navigation/native';
import {
  CATEGORY_NAMES,
  formatInAccra,
  formatMoney,
  formatTime,
  nameOf,
  signOf,
  TRANSACTION_TYPE_NAMES,
  type Transaction,
  type TransactionType,
} from '@school-wallet/contract';
import { View } from 'react-native';
import { Row, Text } from '@/components/common';
import { useLargeText } from '@/hooks/common/theme';
import { signedAmount, STATUS_NAMES } from '@/services/receipt';
import { lookOfTransaction } from './icons';

interface Props {
  transaction: Transaction;
  /** For a list with no day headings. */
  withDate?: boolean;
  /** Whose wallet it is, in a list of several. */
  owner?: string;
}

const TITLE_PREFIXES: Partial<Record<TransactionType, string>> = {
  transfer_in: 'From ',
  transfer_out: 'To ',
};
/** These go unnamed where the owner or date takes the room. Any other would be mistaken for a purchase. */
const EVERYDAY: TransactionType[] = ['topup', 'transfer_in', 'transfer_out', 'purchase'];

/** Opens the receipt. Put it in a Group. */
export function TransactionRow({ transaction, withDate, owner }: Props) {
  const navigation = useNavigation();
  const alignItems = useLargeText() ? 'flex-start' : 'flex-end';
  const { id, type, status, category, counterparty, created_at, balance_after_minor } = transaction;
  const incoming = signOf(type) === '+';
  const when = withDate ? formatInAccra(created_at, 'D MMM, HH:mm') : formatTime(created_at);
  const what =
    type === 'purchase' && category ? nameOf(category, CATEGORY_NAMES) : nameOf(type, TRANSACTION_TYPE_NAMES);
  const kind = (owner || withDate) && EVERYDAY.includes(type) ? undefined : what;

  return (
    <Row
      {...lookOfTransaction(transaction)}
      title={(TITLE_PREFIXES[type] ?? '') + counterparty}
      subtitle={[when, owner, status === 'success' ? kind : nameOf(status, STATUS_NAMES)]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => navigation.navigate('Receipt', { transactionId: id })}
      trailing={
        <View style={{ alignItems }}>
          <Text variant="label" color={incoming ? 'success' : 'text'}>
            {signedAmount(transaction)}
          </Text>
          <Text variant="caption" color="muted">
            Bal. {formatMoney(balance_after_minor)}
          </Text>
        </View>
      }
    />
  );
}
