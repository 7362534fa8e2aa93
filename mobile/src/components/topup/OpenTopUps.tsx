import { useNavigation } from '@react-navigation/native';
import { formatMoney, type TopUp } from '@school-wallet/contract';
import { Group, Row } from '@/components/common';
import { useKnownWallets } from '@/hooks/account/wallets';
import type { Read } from '@/hooks/common/reads';
import { useCountdown } from '@/hooks/common/time';
import { approvalDeadline } from '@/hooks/topup/topups';

/** Top-ups that may still be paid, so that nobody pays twice for want of knowing. */
export function OpenTopUps({ query }: { query: Read<TopUp[]> }) {
  if (!query.data?.length) return null;
  return (
    <Group>
      {query.data.map((topUp) => (
        <OpenTopUp key={topUp.id} topUp={topUp} readAt={query.dataUpdatedAt} />
      ))}
    </Group>
  );
}

function OpenTopUp({ topUp, readAt }: { topUp: TopUp; readAt: number }) {
  const navigation = useNavigation();
  const target = useKnownWallets().find(topUp.target_wallet_id);
  const waiting = useCountdown(approvalDeadline(topUp, readAt)) > 0;
  return (
    <Row
      icon={waiting ? 'smartphone' : 'clock'}
      tone="warning"
      title={`${formatMoney(topUp.amount_minor)} top-up${target?.wardId ? ` for ${target.shortName}` : ''}`}
      subtitle={`${waiting ? 'Waiting for your approval' : 'Expired, but may still arrive'}\nReference ${topUp.reference}`}
      onPress={() => navigation.navigate('TopUpStatus', { topUpId: topUp.id })}
    />
  );
}
