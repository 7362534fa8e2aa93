import { CATEGORY_NAMES, formatMoney, nameOf, type Limits } from '@school-wallet/contract';
import type { LimitsEditor } from '@/hooks/limits/editor';
import { confirm } from '@/store/dialog';
import { listed } from './wording';

/** "12,505" is thousands, but one slip of the thumb away from "12,50". */
const MAY_MEAN_PESEWAS = /,\d{3}(?![.,\d])/;

function askAboutZero(name: string, { exempt_categories, blocked_categories }: Limits) {
  const passing = exempt_categories.filter((category) => !blocked_categories.includes(category));
  const names = listed(passing.map((category) => nameOf(category, CATEGORY_NAMES).toLowerCase()));
  const effect = names
    ? `${name} cannot buy meals, but can still pay for ${names}, which don't count toward the limits.`
    : `${name} cannot buy anything, not even meals.`;
  return confirm({
    title: names ? `Stop all spending but ${names}?` : 'Stop all spending?',
    message: `With a limit of zero, ${effect} Any extras and unused approvals are withdrawn.`,
    confirmLabel: 'Save zero limit',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}

/** Asks about each typed limit that may not do what was meant. True if the save should go ahead. */
export async function confirmDraft(name: string, { form, changed, draft }: LimitsEditor, limits: Limits) {
  for (const period of changed.filter((each) => MAY_MEAN_PESEWAS.test(form.getValues(each)))) {
    const amount = formatMoney(draft[period] ?? 0);
    const agreed = await confirm({
      title: `A ${period} limit of ${amount}?`,
      message:
        'Three digits after a comma are read as thousands of cedis. For pesewas, type two, like 12,50.',
      confirmLabel: `Save ${amount}`,
      cancelLabel: 'Keep editing',
    });
    if (!agreed) return false;
  }
  return !changed.some((period) => draft[period] === 0) || askAboutZero(name, limits);
}
