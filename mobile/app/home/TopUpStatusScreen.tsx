import { formatPhone, nameOf, NETWORK_NAMES } from '@school-wallet/contract';
import { Button, DetailRow, Group, QueryView, Screen } from '@/components/common';
import { ApprovalHelp } from '@/components/topup/ApprovalHelp';
import { TopUpOutcome } from '@/components/topup/TopUpOutcome';
import { useKnownWallets } from '@/hooks/account/wallets';
import { useTopUpProgress } from '@/hooks/topup/topups';
import type { ScreenProps } from '@/navigation/routes';

export function TopUpStatusScreen({ navigation, route }: ScreenProps<'TopUpStatus'>) {
  const { query, stage, secondsLeft } = useTopUpProgress(route.params.topUpId);
  const { target_wallet_id: walletId, transaction_id: transactionId } = query.data ?? {};
  const target = useKnownWallets().find(walletId ?? '');
  const canTryAgain = stage === 'failed' || stage === 'expired' || stage === 'unconfirmed';

  const footer = (
    <>
      {canTryAgain && (
        <Button
          label="Try again"
          onPress={() => navigation.replace('TopUp', { walletId, retryOf: route.params.topUpId })}
        />
      )}
      <Button
        label={stage === 'waiting' ? 'Check later' : 'Done'}
        variant={stage === 'waiting' || canTryAgain ? 'neutral' : 'primary'}
        onPress={navigation.goBack}
      />
      {transactionId && (
        <Button
          label="View receipt"
          variant="secondary"
          onPress={() => navigation.navigate('Receipt', { transactionId })}
        />
      )}
      {(stage === 'expired' || stage === 'pending') && (
        <Button label="Check again" variant="secondary" loading={query.isFetching} onPress={query.refetch} />
      )}
    </>
  );

  return (
    <Screen queries={[query]} footer={query.data && footer}>
      <QueryView query={query}>
        {(topUp) => (
          <>
            <TopUpOutcome topUp={topUp} stage={stage} secondsLeft={secondsLeft} />
            {stage === 'waiting' && <ApprovalHelp network={topUp.network} />}
            <Group>
              {target && <DetailRow label="To" value={target.name} />}
              <DetailRow
                label="From"
                value={`${nameOf(topUp.network, NETWORK_NAMES)} ${formatPhone(topUp.msisdn)}`}
              />
              <DetailRow label="Reference" value={topUp.reference} />
            </Group>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
