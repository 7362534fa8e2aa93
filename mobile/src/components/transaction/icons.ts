import type { TransactionType } from '@school-wallet/contract';
import type { IconName } from '@/components/common';

const TYPE_ICONS: Record<TransactionType, IconName> = {
  topup: 'plus',
  transfer_in: 'arrow-down-left',
  transfer_out: 'arrow-up-right',
  purchase: 'shopping-bag',
  refund: 'corner-up-left',
  reversal: 'rotate-ccw',
};

export const iconOf = (type: TransactionType): IconName => TYPE_ICONS[type] ?? 'file-text';
