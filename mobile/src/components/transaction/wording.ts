import {
  formatMoney,
  TRANSACTION_SIGNS,
  type Transaction,
  type TransactionType,
} from '@school-wallet/contract';
import type { IconName } from '@/components/common';

export const TYPE_ICONS: Record<TransactionType, IconName> = {
  topup: 'plus',
  transfer_in: 'arrow-down-left',
  transfer_out: 'arrow-up-right',
  purchase: 'shopping-bag',
  refund: 'corner-up-left',
  reversal: 'rotate-ccw',
};

export const STATUS_NAMES: Record<Transaction['status'], string> = {
  pending: 'Pending',
  success: 'Successful',
  failed: 'Failed',
  reversed: 'Reversed',
};

export function signedAmount({ type, amount_minor }: Transaction): string {
  return `${TRANSACTION_SIGNS[type] > 0 ? '+' : '−'}${formatMoney(amount_minor)}`;
}
