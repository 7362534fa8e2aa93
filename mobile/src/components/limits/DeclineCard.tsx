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
import { Badge, Card, ErrorNotice, IconDisc, Inline, Text, WriteButton } from '@/components/common';
import { useLargeText } from '@/hooks/common/theme';
import { useServerNow } from '@/hooks/common/time';
import { useAskToAllow } from '@/hooks/limits/declines';
import { useIsGuardian } from '@/store/session';
import { Answer } from './Answer';
import { listed, withWholeAmounts } from './wording';

interface Props {
  studentId: string;
  decline: Decline;
  /** For a guardian, who can then allow it. */
  ward?: Ward | null;
}

export function DeclineCard({ studentId, decline, ward }: Props) {
  const isGuardian = useIsGuardian();
  const largeText = useLargeText();
  const { id, merchant, amount_minor, created_at, periods, request_status } = decline;
  const today = dayOf(created_at) === dayOf(useServerNow());
  const when = today ? `Today, ${formatTime(created_at)}` : formatInAccra(created_at, 'D MMM, HH:mm');
  // The till's own words speak of "today", which is wrong from the next day on.
  const reason =
    today || periods.length === 0
      ? decline.message
      : `Over the ${listed(periods)} limit${periods.length > 1 ? 's' : ''}.`;
  const open = today && decline.can_allow;

  return (
    <Card>
      <Inline gap="md">
        {!largeText && <IconDisc name="x" tone={open ? 'danger' : 'neutral'} />}
        <View style={styles.words}>
          <Text variant="strong">
            {formatMoney(amount_minor)} at {merchant}
          </Text>
          <Text variant="small" color="muted">
            Declined · {when} · {nameOf(decline.channel, { app: 'App', wristband: 'Band' })}
          </Text>
        </View>
      </Inline>
      {!(today && decline.allowed_by_name) && <Text variant="small">{withWholeAmounts(reason)}</Text>}
      <Outcome decline={decline} today={today} />
      {open && ward && (
        <Answer
          ward={ward}
          refusal={{ decline_id: id, amount_minor, merchant }}
          asked={request_status === 'open'}
        />
      )}
      {open && !isGuardian && request_status === null && <Ask studentId={studentId} declineId={id} />}
    </Card>
  );
}

function Outcome({
  decline: { allowed_by_name, request_status },
  today,
}: {
  decline: Decline;
  today: boolean;
}) {
  if (allowed_by_name) return <Badge tone="success" icon="check" label={`Allowed by ${allowed_by_name}`} />;
  if (request_status === null) return null;
  if (request_status === 'refused') return <Badge icon="x" label="Asked, and the answer was no" />;
  // A newer server may have more answers than this version knows.
  if (!['open', 'approved', 'lapsed'].includes(request_status)) return <Badge label="Asked" />;
  return today ? (
    <Badge tone="warning" icon="clock" label="Asked, waiting for an answer" />
  ) : (
    <Badge icon="clock" label="Asked, but not answered that day" />
  );
}

function Ask({ studentId, declineId }: { studentId: string; declineId: string }) {
  const ask = useAskToAllow(studentId, declineId);
  return (
    <>
      <ErrorNotice error={ask.error} />
      <WriteButton
        compact
        variant="secondary"
        icon="send"
        label="Ask a guardian to allow it"
        loading={ask.isPending}
        disabled={ask.isSuccess}
        onPress={ask.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
