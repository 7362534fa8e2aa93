// What still stops a refused purchase, and where a guardian can put that right.
import { CommonActions } from '@react-navigation/native';
import {
  CURRENT_PERIOD_NAMES,
  formatMoney,
  PERIODS,
  type RefusalReason,
  type Ward,
} from '@school-wallet/contract';
import type { Destination } from '@/navigation/destinations';

const OBSTACLES: Record<RefusalReason, string> = {
  band_not_active: 'The band cannot pay just now.',
  wrong_pin: 'The band PIN was wrong.',
  wallet_frozen: 'The wallet is frozen.',
  merchant_not_approved: 'The school has not approved this merchant.',
  category_blocked: 'This kind of purchase is blocked.',
  limit_exceeded: 'It is over a limit.',
  insufficient_balance: 'There is not enough in the wallet.',
};

export type Standing = Pick<Ward, 'wallet' | 'spending'>;

function inFigures(reason: RefusalReason, amountMinor: number, { wallet, spending }: Standing): string {
  const short = amountMinor - wallet.balance_minor;
  if (reason === 'insufficient_balance' && short > 0) return `The balance is ${formatMoney(short)} short.`;
  if (reason !== 'limit_exceeded') return '';
  return PERIODS.flatMap((period) => {
    const left = spending[period].remaining_minor;
    return left !== null && left < amountMinor
      ? `Over the ${period} limit: ${formatMoney(left)} left ${CURRENT_PERIOD_NAMES[period]}.`
      : [];
  }).join(' ');
}

/** With the student's standing, it gives the figures as they are now, which the till's words no longer may. */
export function describeObstacle(
  reason: RefusalReason,
  amountMinor: number,
  standing?: Standing | null,
): string {
  const figures = standing && inFigures(reason, amountMinor, standing);
  if (figures) return figures;
  // A newer server may give a reason that this version does not know.
  return OBSTACLES[reason] ?? 'Something else stops it.';
}

const remedy = (label: string, { name, params }: Destination) => ({
  label,
  open: CommonActions.navigate(name, params),
});
export type Remedy = ReturnType<typeof remedy>;

export function remedyFor(reason: RefusalReason, { id: wardId }: Ward): Remedy {
  const params = { wardId };
  switch (reason) {
    case 'insufficient_balance':
      return remedy('Top up', { name: 'TopUp', params });
    case 'band_not_active':
    case 'wrong_pin':
      return remedy('See band', { name: 'Wristband', params });
    case 'category_blocked':
    case 'limit_exceeded':
      return remedy('See limits', { name: 'LimitsEditor', params });
    default:
      return remedy('Ask school', { name: 'NewTicket', params: { category: 'payment' } });
  }
}
