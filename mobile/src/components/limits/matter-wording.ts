import type { Decline } from '@school-wallet/contract';
import type { IconName } from '@/components/common';
import type { Tone } from '@/constants/theme';
import { describeState } from '@/services/matter-state';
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

export function lookOfMatter(decline: Decline): Look {
  const { state, still_refused_by } = decline;
  if (state === 'refused') return { icon: 'x', tone: still_refused_by ? 'danger' : 'neutral' };
  const looks: Record<typeof state, Look> = {
    asked: { icon: 'clock', tone: 'warning' },
    allowed: { icon: 'check', tone: still_refused_by ? 'warning' : 'success' },
    denied: { icon: 'x', tone: 'neutral' },
    withdrawn: { icon: 'rotate-ccw', tone: 'neutral' },
    paid: { icon: 'check', tone: 'success' },
    unanswered: { icon: 'clock', tone: 'neutral' },
    unused: { icon: 'clock', tone: 'neutral' },
  };
  // A newer server may have more states than this version knows.
  return { label: describeState(decline), ...(looks[state] ?? { icon: 'info', tone: 'neutral' }) };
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
