import { inPlainWords, type Decline } from '@school-wallet/contract';
import type { IconName } from '@/components/common';
import type { Tone } from '@/constants/theme';
import { describeObstacle, type Standing } from '@/services/obstacles';
import { listed } from './wording';

const AFTER_ITS_DAY: Partial<Record<Decline['state'], Decline['state']>> = {
  asked: 'unanswered',
  allowed: 'unused',
};

/** A matter whose day has ended, as the server would now give it. It may have been read before midnight. */
export const lapsed = (decline: Decline): Decline => ({
  ...decline,
  state: AFTER_ITS_DAY[decline.state] ?? decline.state,
  still_refused_by: null,
  can_allow: false,
  can_ask: false,
});

type Look = { label?: string; icon: IconName; tone: Tone };

export function lookOfMatter({ state, answered_by_name, still_refused_by }: Decline): Look {
  const who = answered_by_name ?? 'a guardian';
  const looks: Record<Decline['state'], Look> = {
    refused: { icon: 'x', tone: still_refused_by ? 'danger' : 'neutral' },
    asked: { label: 'Asked, waiting for an answer', icon: 'clock', tone: 'warning' },
    allowed: { label: `Allowed by ${who}`, icon: 'check', tone: still_refused_by ? 'warning' : 'success' },
    denied: { label: `Asked, and ${who} said no`, icon: 'x', tone: 'neutral' },
    withdrawn: { label: `Approval withdrawn by ${who}`, icon: 'rotate-ccw', tone: 'neutral' },
    paid: { label: 'Paid afterwards', icon: 'check', tone: 'success' },
    unanswered: { label: 'Asked, but not answered that day', icon: 'clock', tone: 'neutral' },
    unused: { label: 'Allowed, but not bought that day', icon: 'clock', tone: 'neutral' },
  };
  // A newer server may have more states than this version knows.
  return looks[state] ?? { label: inPlainWords(state), icon: 'info', tone: 'neutral' };
}

export function describeReason(decline: Decline, standing?: Standing | null): string {
  const { reason, message, periods, amount_minor, still_refused_by } = decline;
  if (reason !== 'limit_exceeded') return message;
  if (standing && still_refused_by === 'limit_exceeded')
    return describeObstacle(still_refused_by, amount_minor, standing);
  return `It was over the ${listed(periods)} limit${periods.length > 1 ? 's' : ''}.`;
}

/** For one of today's matters: what another try would meet, where the reason does not already say. */
export function describeOutlook(decline: Decline, standing?: Standing | null): string | undefined {
  const { state, reason, still_refused_by: obstacle, amount_minor } = decline;
  if (state === 'paid' || (obstacle === reason && state !== 'allowed')) return undefined;
  if (obstacle) return `It cannot be paid yet. ${describeObstacle(obstacle, amount_minor, standing)}`;
  if (state === 'allowed') return 'It can be paid once, until midnight.';
  return reason === 'wrong_pin' ? undefined : 'Nothing stops it now.';
}
