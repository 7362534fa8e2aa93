// What Home puts before a guardian. It all comes from the list of wards, so it costs no request.
import {
  describeDaysLeft,
  formatMoney,
  isSpendingCurrent,
  type Decline,
  type Instant,
  type Ward,
} from '@school-wallet/contract';
import { describeObstacle, remedyFor, type Remedy } from './obstacles';
import { namesOf } from './ward-names';

const MOST_URGENT_FIRST = ['request', 'band', 'refusal', 'balance'] as const;

export interface Need {
  id: string;
  kind: (typeof MOST_URGENT_FIRST)[number];
  ward: Ward;
  title: string;
  detail: string;
  /** A purchase to answer on the spot, or the screen to open. */
  action: { answer: Decline } | Remedy;
}

export const isBalanceLow = ({ wallet, low_balance_minor }: Ward) =>
  wallet.balance_minor < (low_balance_minor ?? 0);

/** Null when the history is too short to say, or there is no money to last. */
export const describeLasting = ({ wallet, days_left }: Ward) =>
  days_left === null || wallet.balance_minor === 0 ? null : `Lasts ${describeDaysLeft(days_left)}`;

function matterNeed(ward: Ward, name: string, decline: Decline): Need | undefined {
  const { matter_id: id, state, still_refused_by, amount_minor, reason } = decline;
  const purchase = `${formatMoney(amount_minor)} at ${decline.merchant}`;
  // The server cannot know whether the student has remembered the PIN since.
  const obstacle = still_refused_by ?? (reason === 'wrong_pin' ? reason : null);
  const detail = obstacle ? describeObstacle(obstacle, amount_minor, ward) : 'Nothing stops it now.';
  if (state === 'asked')
    return {
      id,
      kind: 'request',
      ward,
      title: `${name} asks to spend ${purchase}`,
      detail,
      action: { answer: decline },
    };
  if (!obstacle || (state !== 'refused' && state !== 'allowed')) return undefined;
  return {
    id,
    kind: 'refusal',
    ward,
    title: `${name}'s ${purchase} ${state === 'allowed' ? 'is allowed, but cannot be paid yet' : 'was refused'}`,
    detail,
    action:
      decline.can_allow && obstacle === 'limit_exceeded' ? { answer: decline } : remedyFor(obstacle, ward),
  };
}

function bandNeed(ward: Ward, name: string): Need | undefined {
  const need = {
    id: `band ${ward.id}`,
    kind: 'band',
    ward,
    action: remedyFor('band_not_active', ward),
  } as const;
  if (ward.wristband?.reported_missing)
    return { ...need, title: `${name} cannot find their band`, detail: 'Stop it, or say it has been found.' };
  if (!ward.wristband?.needs_pin) return undefined;
  return {
    ...need,
    title: `${name}'s band cannot pay`,
    detail: 'Its old PIN no longer works.',
    action: { ...need.action, label: 'Set PIN' },
  };
}

function balanceNeed(ward: Ward, name: string): Need | undefined {
  const { balance_minor, status } = ward.wallet;
  // A frozen wallet takes no top-up.
  if (!isBalanceLow(ward) || status === 'frozen') return undefined;
  const lasting = describeLasting(ward);
  const left = `${formatMoney(balance_minor)} left.${lasting ? ` ${lasting}.` : ''}`;
  return {
    id: `balance ${ward.id}`,
    kind: 'balance',
    ward,
    title: `${name}'s ${balance_minor === 0 ? 'wallet is empty' : 'balance is low'}`,
    detail: balance_minor === 0 ? 'Nothing can be bought.' : left,
    action: remedyFor('insufficient_balance', ward),
  };
}

export function needsOf(wards: readonly Ward[], now: Instant): Need[] {
  const needs = wards.flatMap((ward) => {
    const name = namesOf(ward, wards).shortName;
    const matters = isSpendingCurrent(ward.spending, now) ? ward.refusals_today : [];
    return [
      ...matters.map((decline) => matterNeed(ward, name, decline)),
      bandNeed(ward, name),
      balanceNeed(ward, name),
    ];
  });
  return MOST_URGENT_FIRST.flatMap((kind) => needs.filter((need): need is Need => need?.kind === kind));
}
