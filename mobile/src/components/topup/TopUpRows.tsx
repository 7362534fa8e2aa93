import { useNavigation } from '@react-navigation/native';
import { formatMoney, type TopUp } from '@school-wallet/contract';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { messageOf } from '@/api/errors';
import { Button, Group, Icon, IconButton, Text } from '@/components/common';
import { size, space } from '@/constants/theme';
import { useKnownWallets } from '@/hooks/account/wallets';
import type { Read } from '@/hooks/common/reads';
import { makeStyles, useColors, useLargeText } from '@/hooks/common/theme';
import { useCountdown } from '@/hooks/common/time';
import { useIsAfterWrite } from '@/hooks/common/writes';
import { approvalDeadline, stageOf, useDismissTopUp } from '@/hooks/topup/topups';
import { useOnline } from '@/store/connection';
import { toast } from '@/store/toast';
import { STAGES } from './stages';

/** A longer list is folded to this height, so that the wards stay in sight. */
const MAX_ROWS = 3;

/** Top-ups that may still be paid, so that nobody pays twice, and those whose ending the payer has yet to see. */
export function TopUpRows({ query: { data = [], dataUpdatedAt } }: { query: Read<TopUp[]> }) {
  const [unfolded, setUnfolded] = useState(false);
  if (data.length === 0) return null;
  const shown = unfolded || data.length <= MAX_ROWS ? data : data.slice(0, MAX_ROWS - 1);
  const hidden = data.length - shown.length;
  return (
    <Group>
      {shown.map((topUp) => (
        <TopUpRow key={topUp.id} topUp={topUp} readAt={dataUpdatedAt} />
      ))}
      {hidden > 0 && (
        <Button
          compact
          variant="link"
          label={`Show ${hidden} more top-ups`}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Group>
  );
}

function TopUpRow({ topUp, readAt }: { topUp: TopUp; readAt: number }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const largeText = useLargeText();
  const online = useOnline();
  const isAfterWrite = useIsAfterWrite();
  const dismiss = useDismissTopUp();
  const target = useKnownWallets().find(topUp.target_wallet_id);
  const stage = stageOf(topUp, { unheard: useCountdown(approvalDeadline(topUp, readAt)) === 0 });
  const { icon, tone, brief } = STAGES[stage];
  const { ink } = useColors().tones[tone];
  const amount = formatMoney(topUp.paid_minor ?? topUp.amount_minor);
  const title = `${amount} top-up${target?.wardId ? ` for ${target.shortName}` : ''}`;
  const hasEnded = stage !== 'waiting' && stage !== 'pending';
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('TopUpStatus', { topUpId: topUp.id })}
        style={({ pressed }) => [
          styles.row,
          styles.summary,
          hasEnded && styles.besideButton,
          pressed && styles.pressed,
        ]}
      >
        {!largeText && <Icon name={icon} color={ink} />}
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="muted">
            {brief} · {topUp.reference}
          </Text>
        </View>
        {!hasEnded && <Icon name="chevron-right" />}
      </Pressable>
      {hasEnded && (
        <IconButton
          icon="x"
          label={`Dismiss ${title}`}
          disabled={!online || isAfterWrite || dismiss.isPending}
          onPress={() => dismiss.mutate(topUp.id, { onError: (error) => toast(messageOf(error), 'error') })}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    minHeight: size.control,
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  besideButton: { paddingRight: 0 },
  pressed: { backgroundColor: colors.fill },
  words: { flex: 1 },
}));
