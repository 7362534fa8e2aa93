import { nameOf, TRANSACTION_TYPE_NAMES, type Receipt } from '@school-wallet/contract';
import {
  Badge,
  Button,
  Column,
  DetailRow,
  Group,
  IconDisc,
  Inline,
  Notice,
  QueryView,
  Screen,
  Text,
} from '@/components/common';
import { lookOfTransaction } from '@/components/transaction/icons';
import { useKnownWallets } from '@/hooks/account/wallets';
import { useReceipt, useShareReceipt } from '@/hooks/history/transactions';
import type { ScreenProps } from '@/navigation/routes';
import { receiptLines, signedAmount, STATUS_NAMES } from '@/services/receipt';

const STATUS_TONES = {
  success: 'success',
  pending: 'warning',
  failed: 'danger',
  reversed: 'warning',
} as const;

export function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>) {
  const receipt = useReceipt(route.params.transactionId);
  const wallets = useKnownWallets();
  const justPaid = route.params.after === 'paying';
  const share = useShareReceipt();

  function show(transaction: Receipt) {
    const { type, status, reference, wallet_id } = transaction;
    const owner = wallets.find(wallet_id)?.ownerName;
    const { icon, tone } = lookOfTransaction(transaction);
    return (
      <>
        <Column gap="sm" style={{ alignItems: 'center' }}>
          <IconDisc name={justPaid ? 'check' : icon} tone={justPaid ? 'success' : tone} size={56} />
          <Text variant="display" center>
            {signedAmount(transaction)}
          </Text>
          <Inline wrap style={{ justifyContent: 'center' }}>
            <Text color="muted">{nameOf(type, TRANSACTION_TYPE_NAMES)}</Text>
            <Badge label={nameOf(status, STATUS_NAMES)} tone={STATUS_TONES[status]} />
          </Inline>
        </Column>
        {justPaid && <Button label="Done" onPress={navigation.goBack} />}
        <Group>
          {receiptLines(transaction, owner).map((line) => (
            <DetailRow key={line.label} {...line} />
          ))}
        </Group>
        {share.isError && <Notice tone="danger" message="The PDF could not be made or shared. Try again." />}
        <Column gap="sm">
          <Button
            label="Share as PDF"
            icon="share"
            variant={justPaid ? 'secondary' : 'primary'}
            loading={share.isPending}
            onPress={() => share.mutate({ transaction, owner })}
          />
          <Button
            label="Report a problem"
            variant="link"
            onPress={() => navigation.navigate('NewTicket', { reference, category: 'payment' })}
          />
        </Column>
      </>
    );
  }

  return (
    <Screen queries={[receipt]}>
      <QueryView query={receipt}>{show}</QueryView>
    </Screen>
  );
}
