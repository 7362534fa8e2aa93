import { useNavigation } from '@react-navigation/native';
import { firstName, formatMoney, type Period, type Spending, type Ward } from '@school-wallet/contract';
import { Pressable } from 'react-native';
import { Badge, Button, Column, Group, Icon, Inline, Text } from '@/components/common';
import { Answer } from '@/components/limits/Answer';
import { Gauge } from '@/components/limits/Gauge';
import { AwaitedFigures } from '@/components/limits/Periods';
import { SpentOfLimit, usageColor } from '@/components/limits/Ring';
import { describeLeft, limitedPeriods, PERIOD_UNITS } from '@/components/limits/wording';
import { BandBadge } from '@/components/wristband/BandBadge';
import { space } from '@/constants/theme';
import { makeStyles } from '@/hooks/common/theme';
import { useIsToday } from '@/hooks/limits/ward';

export function WardCard({ ward }: { ward: Ward }) {
  const { navigate } = useNavigation();
  const styles = useStyles();
  const { id: wardId, wallet, spending, open_request: request } = ward;
  const name = firstName(ward.full_name);
  const isToday = useIsToday(spending);
  const lowBalance = isToday && spending.held_by === 'balance' && spending.daily.limit_minor !== null;

  return (
    <Group>
      <Pressable
        role="button"
        onPress={() => navigate('WardDetail', { wardId })}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <Column gap="xs">
          <Inline>
            <Text variant="heading" style={styles.grown}>
              {ward.full_name}
            </Text>
            <Icon name="chevron-right" />
          </Inline>
          <Inline spread>
            <Text variant="small" color="muted">
              Balance{' '}
              <Text variant="strong" color={wallet.balance_minor > 0 ? 'text' : 'danger'}>
                {formatMoney(wallet.balance_minor)}
              </Text>
            </Text>
            <BandBadge band={ward.wristband} />
          </Inline>
        </Column>
        {isToday ? (
          <Today spending={spending} />
        ) : (
          <AwaitedFigures period="daily" limitMinor={spending.daily.limit_minor} />
        )}
        {wallet.status === 'frozen' && (
          <Badge tone="warning" icon="lock" label="Wallet frozen: nothing can be spent" />
        )}
        {lowBalance && <Badge tone="warning" icon="alert-triangle" label="Low balance for today" />}
      </Pressable>
      {request && isToday && (
        <Column gap="xs" style={styles.request}>
          <Text variant="strong">
            {name} asks to spend {formatMoney(request.amount_minor)} at {request.merchant}
          </Text>
          <Answer key={request.decline_id} ward={ward} refusal={request} asked />
        </Column>
      )}
      {ward.wristband?.needs_pin && (
        <Button
          compact
          variant="link"
          icon="key"
          label={`Set ${name}'s band PIN`}
          onPress={() => navigate('Wristband', { wardId })}
        />
      )}
      <Inline wrap gap="xs" style={styles.actions}>
        <Button
          compact
          variant="link"
          icon="plus"
          label={`Top up ${name}`}
          onPress={() => navigate('TopUp', { walletId: wallet.id })}
          style={styles.action}
        />
        <Button
          compact
          variant="link"
          icon="sliders"
          label="Edit limits"
          accessibilityLabel={`Edit limits for ${ward.full_name}`}
          onPress={() => navigate('LimitsEditor', { wardId })}
          style={styles.action}
        />
      </Inline>
    </Group>
  );
}

/** Today's spend, and what is left of the limit that is nearest to stopping it. */
function Today({ spending }: { spending: Spending }) {
  const left = (period: Period) => spending[period].remaining_minor ?? 0;
  const limited = limitedPeriods(spending);
  const ringed = limited[0] ?? 'daily';
  const tightest = limited.findLast((period) => limited.every((other) => left(period) <= left(other)));
  return (
    <Gauge figures={spending[ringed]} caption={ringed === 'daily' ? undefined : PERIOD_UNITS[ringed]}>
      <SpentOfLimit figures={spending.daily} suffix="spent today" />
      <Text variant="label" color={tightest ? usageColor(spending[tightest]) : 'muted'}>
        {tightest ? describeLeft(tightest, left(tightest)) : 'No limits set'}
      </Text>
    </Gauge>
  );
}

const useStyles = makeStyles((colors) => ({
  summary: { gap: space.md, padding: space.base },
  pressed: { backgroundColor: colors.fill },
  grown: { flex: 1 },
  request: { padding: space.base, backgroundColor: colors.tones.warning.ground },
  actions: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  action: { flexGrow: 1 },
}));
