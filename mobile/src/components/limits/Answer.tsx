import { formatMoney, type Decline, type Ward } from '@school-wallet/contract';
import { StyleSheet } from 'react-native';
import { Button, Column, Inline, Text } from '@/components/common';
import { MESSAGES } from '@/constants/messages';
import { useWardName } from '@/hooks/account/wallets';
import { useIsAfterWrite } from '@/hooks/common/writes';
import { useAllowDecline, useRefuseRequest, useWithdrawApproval } from '@/hooks/limits/declines';
import { useOnline } from '@/store/connection';

const ALLOW_LABELS: Partial<Record<Decline['state'], string>> = {
  denied: 'Allow anyway',
  withdrawn: 'Allow again',
};

/** A guardian's one-tap answer to a purchase that a limit refused today, or the way to take it back. */
export function Answer({ ward, decline }: { ward: Ward; decline: Decline }) {
  const { state, answered_at, amount_minor, merchant, still_refused_by } = decline;
  const name = useWardName(ward);
  const online = useOnline();
  const isAfterWrite = useIsAfterWrite();
  const allow = useAllowDecline(ward, decline);
  const refuse = useRefuseRequest(ward, decline);
  const withdraw = useWithdrawApproval(ward, decline);
  const short = amount_minor - ward.wallet.balance_minor;
  const purchase = `${name}'s ${formatMoney(amount_minor)} at ${merchant}`;
  const allowLabel = ALLOW_LABELS[state] ?? 'Allow';
  const choice = {
    compact: true,
    style: styles.choice,
    disabled: !online || isAfterWrite || allow.isPending || refuse.isPending || withdraw.isPending,
  };
  return (
    <Column gap="sm">
      {short > 0 && still_refused_by !== 'insufficient_balance' && (
        <Text variant="label" color="warning">
          The balance is {formatMoney(short)} short as well.
        </Text>
      )}
      <Inline wrap>
        {state === 'allowed' ? (
          <Button
            {...choice}
            label="Withdraw"
            accessibilityLabel={`Withdraw the approval of ${purchase}`}
            variant="neutral"
            loading={withdraw.isPending}
            onPress={withdraw.mutate}
          />
        ) : (
          <Button
            {...choice}
            label={allowLabel}
            accessibilityLabel={`${allowLabel} ${purchase}`}
            variant={state === 'asked' ? 'primary' : 'secondary'}
            loading={allow.isPending}
            onPress={() => allow.mutate({ despite_no: state === 'denied', seen_answered_at: answered_at })}
          />
        )}
        {state === 'asked' && (
          <Button
            {...choice}
            label="No"
            accessibilityLabel={`No to ${purchase}`}
            variant="neutral"
            loading={refuse.isPending}
            onPress={refuse.mutate}
          />
        )}
      </Inline>
      {(!online || state !== 'allowed') && (
        <Text variant="caption" color="muted" center>
          {online ? 'Just this purchase, today. It uses none of the limits.' : MESSAGES.offline}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, flexBasis: '40%' } });
