import { formatMoney, formatPhone, TOPUP_FAILURES, type TopUp } from '@school-wallet/contract';
import { Column, IconDisc, Text, type IconName } from '@/components/common';
import type { Tone } from '@/constants/theme';
import { formatCountdown } from '@/hooks/common/time';
import type { TopUpStage } from '@/hooks/topup/topups';

const STAGES: Record<
  TopUpStage,
  { icon: IconName; tone: Tone; title: string; explain: (topUp: TopUp) => string }
> = {
  waiting: {
    icon: 'smartphone',
    tone: 'info',
    title: 'Approve the prompt on your phone',
    explain: ({ msisdn }) => `Enter your MoMo PIN on ${formatPhone(msisdn)}.`,
  },
  success: {
    icon: 'check',
    tone: 'success',
    title: 'Top-up successful',
    explain: () => 'The money is in the wallet.',
  },
  failed: {
    icon: 'x',
    tone: 'danger',
    title: 'Top-up failed',
    explain: ({ failure_message }) => failure_message ?? TOPUP_FAILURES.other,
  },
  expired: {
    icon: 'clock',
    tone: 'warning',
    title: 'Top-up expired',
    explain: () => "If you were charged, it will still arrive. Don't pay again.",
  },
  pending: {
    icon: 'help-circle',
    tone: 'warning',
    title: 'Top-up pending',
    explain: () => "We couldn't learn the outcome. If you approved it, it will arrive. Don't pay again.",
  },
};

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
        {formatMoney(topUp.amount_minor)}
      </Text>
      <Text color="muted" center>
        {explain(topUp)}
      </Text>
      {stage === 'waiting' && (
        <Text variant="label" color="primary" role="timer" center style={{ fontVariant: ['tabular-nums'] }}>
          {secondsLeft > 0 ? `${formatCountdown(secondsLeft)} left to approve` : 'Checking…'}
        </Text>
      )}
    </Column>
  );
}
