import {
  countRefusedUnder,
  formatMoney,
  PREVIEW_DAYS,
  type Category,
  type Period,
  type SpendEvent,
  type Spending,
} from '@school-wallet/contract';
import { Card, Icon, Inline, Text } from '@/components/common';
import { useColors } from '@/hooks/common/theme';
import { useServerNow } from '@/hooks/common/time';

interface Props {
  name: string;
  /** The typed limits, or the school's where none is typed. */
  inForce: Record<Period, number | null>;
  exempt: Category[];
  /** Today's figures under the draft, when today's are known. */
  spending?: Spending;
  events?: SpendEvent[];
}

function describeReplay({ refused, purchases }: ReturnType<typeof countRefusedUnder>): string {
  if (purchases === 0) return `No purchases in the last ${PREVIEW_DAYS} days to try these limits on.`;
  if (refused === 0) return `No purchase in the last ${PREVIEW_DAYS} days would have been refused.`;
  const total = `${purchases} purchase${purchases === 1 ? '' : 's'}`;
  return `${refused} of ${total} in the last ${PREVIEW_DAYS} days would have been refused.`;
}

/** What the typed limits would mean, now and over the recent past. */
export function LimitsPreview({ name, inForce, exempt, spending, events }: Props) {
  const colors = useColors();
  const now = useServerNow();
  const replay = events && countRefusedUnder(inForce, exempt, events, now);
  if (!spending && !replay) return null;
  return (
    <Card>
      {spending && (
        <Inline spread>
          <Text variant="label">{name} could spend now</Text>
          <Text variant="heading" color={spending.can_spend_now_minor > 0 ? 'primary' : 'danger'}>
            {formatMoney(spending.can_spend_now_minor)}
          </Text>
        </Inline>
      )}
      {replay && (
        <Inline aria-live="polite">
          {replay.refused > 0 ? (
            <Icon name="alert-triangle" color={colors.warning} />
          ) : (
            <Icon name="check-circle" color={replay.purchases > 0 ? colors.success : colors.muted} />
          )}
          <Text variant="small">{describeReplay(replay)}</Text>
        </Inline>
      )}
    </Card>
  );
}
