import { signOf, type Category, type Receipt, type TransactionType } from '@school-wallet/contract';
import type { IconName } from '@/components/common';
import type { Tint } from '@/constants/theme';

const TYPE_ICONS: Record<TransactionType, IconName> = {
  topup: 'plus',
  transfer_in: 'arrow-down-left',
  transfer_out: 'arrow-up-right',
  purchase: 'shopping-bag',
  refund: 'corner-up-left',
  reversal: 'rotate-ccw',
};

type Look = { icon: IconName; tone: Tint };

const CATEGORY_LOOKS: Record<Category, Look> = {
  meals: { icon: 'coffee', tone: 'orange' },
  supplies: { icon: 'book-open', tone: 'violet' },
  fees: { icon: 'file-text', tone: 'sky' },
  other: { icon: 'tag', tone: 'pink' },
};

export const lookOfCategory = (category: Category): Look =>
  CATEGORY_LOOKS[category] ?? { icon: 'tag', tone: 'neutral' };

/** A purchase looks like its category, and anything else like its type. */
export function lookOfTransaction({ type, category }: Receipt): Look {
  if (type === 'purchase' && category) return lookOfCategory(category);
  return { icon: TYPE_ICONS[type] ?? 'file-text', tone: signOf(type) === '+' ? 'success' : 'neutral' };
}
