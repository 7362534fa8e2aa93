import {
  CATEGORY_NAMES,
  formatDateTime,
  formatMoney,
  inPlainWords,
  nameOf,
  PERIOD_NAMES,
  type LimitChange,
} from '@school-wallet/contract';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, IconDisc, Inline, Notice, Text, type IconName } from '@/components/common';
import type { Tone } from '@/constants/theme';
import { useLargeText } from '@/hooks/common/theme';

/** The kinds of change that go from one amount to another. */
const WITH_AMOUNTS: LimitChange['kind'][] = ['limit', 'extra', 'policy', 'low_balance'];

function headline(change: LimitChange): [title: string, icon: IconName, tone: Tone] {
  const { kind, period, category, blocked, from_minor: from, to_minor: to } = change;
  if (kind === 'block' && category) {
    const name = nameOf(category, CATEGORY_NAMES);
    return blocked ? [`${name} blocked`, 'slash', 'danger'] : [`${name} unblocked`, 'check', 'success'];
  }
  if (kind === 'exemption' && category) {
    const name = nameOf(category, CATEGORY_NAMES);
    return change.exempt
      ? [`${name} put outside the limits`, 'unlock', 'info']
      : [`${name} count toward the limits`, 'sliders', 'info'];
  }
  if (kind === 'approval') {
    const purchase = `${formatMoney(to ?? from ?? 0)} at ${change.merchant}`;
    return to === null
      ? [`Approval of ${purchase} withdrawn`, 'rotate-ccw', 'neutral']
      : [`${purchase} allowed`, 'check', 'success'];
  }
  if (kind === 'low_balance')
    return to === null
      ? ['Low-balance warning turned off', 'bell-off', 'neutral']
      : ['Low-balance warning set', 'bell', 'info'];
  // A kind that a newer server has added is told in the server's own words.
  if (!WITH_AMOUNTS.includes(kind)) return [inPlainWords(change.summary), 'sliders', 'neutral'];
  const name = period ? nameOf(period, PERIOD_NAMES) : 'Spending';
  const rose = (to ?? 0) > (from ?? 0);
  if (kind === 'policy') return [`${name} limits turned ${to === null ? 'off' : 'on'}`, 'home', 'neutral'];
  if (kind === 'extra')
    return rose
      ? [`${name} extra allowed`, 'gift', 'success']
      : [`${name} extra withdrawn`, 'gift', 'neutral'];
  if (to === null) return [`${name} limit removed`, 'unlock', 'neutral'];
  if (from === null) return [`${name} limit set`, 'sliders', 'info'];
  return rose
    ? [`${name} limit raised`, 'arrow-up', 'success']
    : [`${name} limit lowered`, 'arrow-down', 'warning'];
}

export function ChangeCard({ change }: { change: LimitChange }) {
  const largeText = useLargeText();
  const { kind, actor_name, summary, created_at } = change;
  const [title, icon, tone] = headline(change);
  const when = formatDateTime(created_at);
  const amount = (minor: number | null) => {
    if (kind === 'extra' && !minor) return 'No extra';
    if (kind === 'low_balance' && minor === null) return 'Off';
    return minor === null ? 'Not set' : formatMoney(minor);
  };
  return (
    <Card>
      <Inline gap="md" accessible role="group" aria-label={`${actor_name} ${summary}, ${when}`}>
        {!largeText && <IconDisc name={icon} tone={tone} />}
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          {WITH_AMOUNTS.includes(kind) && (
            <Inline wrap style={styles.amounts}>
              <Text color="muted">{amount(change.from_minor)}</Text>
              <Icon name="arrow-right" size={16} />
              <Text variant="strong">{amount(change.to_minor)}</Text>
            </Inline>
          )}
          <Text variant="caption" color="muted">
            {actor_name} · {when}
          </Text>
        </View>
      </Inline>
      {change.after_reset && (
        <Notice tone="warning" message={`Made within a day of a reset of ${actor_name}'s password.`} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 }, amounts: { rowGap: 0 } });
