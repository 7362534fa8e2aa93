import {
  dayOf,
  formatInAccra,
  formatMoney,
  formatTime,
  nameOf,
  type Decline,
  type Ward,
} from '@school-wallet/contract';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, IconDisc, Inline, Text, WriteButton } from '@/components/common';
import { useLargeText } from '@/hooks/common/theme';
import { useServerNow } from '@/hooks/common/time';
import { useAskToAllow } from '@/hooks/limits/declines';
import type { Standing } from '@/services/obstacles';
import { useIsGuardian } from '@/store/session';
import { Answer } from './Answer';
import { describeOutlook, describeReason, lapsed, lookOfMatter } from './matter-wording';
import { withWholeAmounts } from './wording';

interface Props {
  studentId: string;
  decline: Decline;
  /** For a guardian, who can then answer it. */
  ward?: Ward | null;
  /** Today's figures, where there is no `ward` to give them. */
  standing?: Standing | null;
}

/** One matter: a day's refusals of the same purchase, and what came of them. */
export function DeclineCard({ studentId, decline: asRead, ward, standing = ward }: Props) {
  const isGuardian = useIsGuardian();
  const largeText = useLargeText();
  const today = dayOf(asRead.created_at) === dayOf(useServerNow());
  const decline = today ? asRead : lapsed(asRead);
  const { merchant, amount_minor, created_at, times } = decline;
  const when = today ? `Today, ${formatTime(created_at)}` : formatInAccra(created_at, 'D MMM, HH:mm');
  const { label, icon, tone } = lookOfMatter(decline);
  const outlook = today && describeOutlook(decline, standing);
  const isAllowed = decline.state === 'allowed';

  return (
    <Card>
      <Inline gap="md">
        {!largeText && <IconDisc name={icon} tone={tone} />}
        <View style={styles.words}>
          <Text variant="strong">
            {formatMoney(amount_minor)} at {merchant}
          </Text>
          <Text variant="small" color="muted">
            {isAllowed ? 'Tried' : 'Declined'}
            {times > 1 && ` ${times} times`} · {when} ·{' '}
            {nameOf(decline.channel, { app: 'App', wristband: 'Band' })}
          </Text>
        </View>
      </Inline>
      {!isAllowed && <Text variant="small">{withWholeAmounts(describeReason(decline, standing))}</Text>}
      {label && <Badge label={label} icon={icon} tone={tone} />}
      {outlook && (
        <Text variant="small" color={decline.still_refused_by ? 'warning' : 'text'}>
          {withWholeAmounts(outlook)}
        </Text>
      )}
      {ward && (decline.can_allow || isAllowed) && <Answer ward={ward} decline={decline} />}
      {!isGuardian && decline.can_ask && decline.still_refused_by && (
        <Ask studentId={studentId} decline={decline} />
      )}
    </Card>
  );
}

function Ask({ studentId, decline }: { studentId: string; decline: Decline }) {
  const ask = useAskToAllow(studentId, decline);
  return (
    <WriteButton
      compact
      variant="secondary"
      icon="send"
      label="Ask a guardian to allow it"
      loading={ask.isPending}
      onPress={ask.mutate}
    />
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
