import { firstName, formatMoney, shortfallsFor, type Ward } from '@school-wallet/contract';
import { StyleSheet } from 'react-native';
import { Button, Column, ErrorNotice, Inline, Text } from '@/components/common';
import { MESSAGES } from '@/constants/messages';
import { useAllowDecline, useRefuseRequest } from '@/hooks/limits/declines';
import { useOnline } from '@/store/connection';
import { describeExtra, listed, withWholeAmounts } from './wording';

interface Props {
  ward: Ward;
  refusal: NonNullable<Ward['open_request']>;
  /** The student has asked, so no is an answer too. */
  asked: boolean;
}

function describeAllowing({ spending }: Ward, amountMinor: number): string {
  const extras = shortfallsFor(spending, amountMinor).map(describeExtra);
  return extras.length > 0 ? `Allowing it gives ${listed(extras)}.` : 'No limit stops it any more.';
}

/** A guardian's one-tap answer to a purchase that a limit refused today. */
export function Answer({ ward, refusal: { decline_id, amount_minor, merchant }, asked }: Props) {
  const online = useOnline();
  const allow = useAllowDecline(ward, decline_id);
  const refuse = useRefuseRequest(ward, decline_id);
  const short = amount_minor - ward.wallet.balance_minor;
  const purchase = `${firstName(ward.full_name)}'s ${formatMoney(amount_minor)} at ${merchant}`;
  return (
    <Column gap="sm">
      <Text variant="small">{withWholeAmounts(describeAllowing(ward, amount_minor))}</Text>
      {short > 0 && (
        <Text variant="label" color="warning">
          The balance is {formatMoney(short)} short as well.
        </Text>
      )}
      <ErrorNotice error={allow.error ?? refuse.error} />
      <Inline wrap>
        <Button
          compact
          label="Allow"
          accessibilityLabel={`Allow ${purchase}`}
          variant={asked ? 'primary' : 'secondary'}
          loading={allow.isPending}
          disabled={!online || refuse.isPending || allow.isSuccess}
          onPress={allow.mutate}
          style={styles.choice}
        />
        {asked && (
          <Button
            compact
            label="No"
            accessibilityLabel={`No to ${purchase}`}
            variant="neutral"
            loading={refuse.isPending}
            disabled={!online || allow.isPending || allow.isSuccess}
            onPress={refuse.mutate}
            style={styles.choice}
          />
        )}
      </Inline>
      {!online && (
        <Text variant="small" color="muted" center>
          {MESSAGES.offline}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, flexBasis: '40%' } });
