import { formatMoney, type TopUp } from '@school-wallet/contract';
import { Column, IconDisc, Text } from '@/components/common';
import { withWholeAmounts } from '@/components/limits/wording';
import { formatCountdown } from '@/hooks/common/time';
import type { TopUpStage } from '@/hooks/topup/topups';
import { STAGES } from './stages';

export function TopUpOutcome({
  topUp,
  stage,
  secondsLeft,
}: {
  topUp: TopUp;
  stage: TopUpStage;
  secondsLeft: number;
}) {
  const { icon, tone, title, explain } = STAGES[stage];
  return (
    <Column gap="sm" style={{ alignItems: 'center' }}>
      <IconDisc name={icon} tone={tone} size={64} />
      <Text variant="heading" role="heading" aria-level={2} aria-live="polite" center>
        {title}
      </Text>
      <Text variant="display" center>
        {formatMoney(topUp.paid_minor ?? topUp.amount_minor)}
      </Text>
      <Text color="muted" center>
        {withWholeAmounts(explain(topUp))}
      </Text>
      {stage === 'waiting' && (
        <Text variant="label" color="primary" role="timer" center style={{ fontVariant: ['tabular-nums'] }}>
          {secondsLeft > 0 ? `${formatCountdown(secondsLeft)} left to approve` : 'Checking…'}
        </Text>
      )}
    </Column>
  );
}
