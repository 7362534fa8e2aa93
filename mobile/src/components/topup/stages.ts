import {
  formatMoney,
  formatPhone,
  nameOf,
  NETWORK_NAMES,
  TOPUP_FAILURES,
  type TopUp,
} from '@school-wallet/contract';
import type { IconName } from '@/components/common';
import type { Tone } from '@/constants/theme';
import type { TopUpStage } from '@/hooks/topup/topups';

interface Telling {
  icon: IconName;
  tone: Tone;
  title: string;
  /** For a row on Home. */
  brief: string;
  explain: (topUp: TopUp) => string;
}

const otherAmount = ({ network, paid_minor, amount_minor }: TopUp) =>
  paid_minor === null
    ? ''
    : `${nameOf(network, NETWORK_NAMES)} says you paid ${formatMoney(paid_minor)}, not ${formatMoney(amount_minor)}. `;

export const STAGES: Record<TopUpStage, Telling> = {
  waiting: {
    icon: 'smartphone',
    tone: 'info',
    title: 'Approve the prompt on your phone',
    brief: 'Awaiting approval',
    explain: ({ msisdn }) => `Enter your MoMo PIN on ${formatPhone(msisdn)}.`,
  },
  success: {
    icon: 'check',
    tone: 'success',
    title: 'Top-up successful',
    brief: 'Successful',
    explain: (topUp) => `${otherAmount(topUp)}The money is in the wallet.`,
  },
  failed: {
    icon: 'alert-circle',
    tone: 'danger',
    title: 'Top-up failed',
    brief: 'Failed',
    explain: ({ failure_message }) => failure_message ?? TOPUP_FAILURES.other,
  },
  expired: {
    icon: 'clock',
    tone: 'warning',
    title: 'Top-up expired',
    brief: 'Expired',
    explain: () => 'If you were charged, the money will still arrive. If you were not, try again.',
  },
  pending: {
    icon: 'help-circle',
    tone: 'warning',
    title: 'Top-up pending',
    brief: 'Result not known',
    explain: () =>
      "We couldn't learn the outcome. If you approved it, it will arrive. Check before you pay again.",
  },
  other_amount: {
    icon: 'search',
    tone: 'warning',
    title: 'The school is checking your top-up',
    brief: 'With the school',
    explain: (topUp) =>
      `${otherAmount(topUp)}The school has been asked to add it, under reference ${topUp.reference}.`,
  },
  unconfirmed: {
    icon: 'help-circle',
    tone: 'warning',
    title: 'Top-up not confirmed',
    brief: 'Not confirmed',
    explain: ({ reference }) =>
      `Nothing was added to the wallet. If you were charged, give the school reference ${reference}. If you were not, try again.`,
  },
};
