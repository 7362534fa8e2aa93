import type { Notification, NotificationKind } from '@school-wallet/contract';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, IconDisc, Inline, Text, When, type IconName } from '@/components/common';
import type { Tone } from '@/constants/theme';
import { useLargeText } from '@/hooks/common/theme';

const LOOKS: Record<NotificationKind, { name: IconName; tone: Tone }> = {
  topup_result: { name: 'smartphone', tone: 'info' },
  transfer_received: { name: 'arrow-down-left', tone: 'success' },
  purchase_over_half_daily: { name: 'shopping-bag', tone: 'warning' },
  wallet_changed: { name: 'credit-card', tone: 'info' },
  band_suspended: { name: 'watch', tone: 'danger' },
  band_reported_missing: { name: 'watch', tone: 'warning' },
  band_changed: { name: 'watch', tone: 'info' },
  purchase_declined: { name: 'slash', tone: 'danger' },
  extra_requested: { name: 'help-circle', tone: 'warning' },
  extra_answered: { name: 'corner-up-left', tone: 'info' },
  low_balance: { name: 'trending-down', tone: 'warning' },
  limits_changed: { name: 'sliders', tone: 'info' },
  policy_changed: { name: 'book-open', tone: 'info' },
  password_reset: { name: 'lock', tone: 'warning' },
  ticket_answered: { name: 'message-circle', tone: 'success' },
  ward_invitation: { name: 'user-plus', tone: 'info' },
};

export function NotificationCard({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}) {
  const { kind, title, body, read, created_at } = notification;
  const largeText = useLargeText();
  return (
    <Card onPress={onPress}>
      <Inline gap="md" style={styles.top}>
        {!largeText && <IconDisc {...(LOOKS[kind] ?? { name: 'bell' })} />}
        <Column gap="xs" style={styles.words}>
          <Text variant={read ? 'body' : 'strong'}>{title}</Text>
          <Text variant="small" color="muted">
            {body}
          </Text>
          <Inline spread>
            <When time={created_at} />
            {!read && <Badge label="New" tone="info" />}
          </Inline>
        </Column>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' }, words: { flex: 1 } });
