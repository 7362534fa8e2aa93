import { formatMoney, parseAmount } from '@school-wallet/contract';
import { isBlank, type Entry, type FieldName } from './machine/entry';
import type { TillState } from './machine/till';
import type { Outcome } from './outcomes';

const PROMPTS = {
  amount: 'Type the amount.',
  serial: 'Scan the band, or type its serial.',
  pin: 'The student types the PIN.',
  reference: "Type the reference on the student's receipt.",
};

export const promptFor = ({ kind, field }: Entry) =>
  kind === 'refund' && field === 'amount' ? 'Refund all of the sale, or type a part.' : PROMPTS[field];

/** A child types the PIN as soon as their band is scanned, even while the amount is still due. */
export const isMasked = (entry: Entry, field: FieldName) =>
  field === 'pin' || (field === entry.field && entry.serial !== '' && /^\d{3,4}$/.test(entry[field]));

/** What the large panel says. The last customer's "Paid" must never read as the next one's. */
export function displayOf({ entry, result }: TillState): Outcome & { caption?: string } {
  if (isBlank(entry) && !entry.problem) return result ?? { tone: 'quiet', headline: 'Ready', detail: '' };
  if (result && (result.open || entry.keptFor)) return result;
  if (result?.isLate) return { ...result, caption: 'The one before' };
  const amount = parseAmount(entry.amount);
  const mayBePin = entry.field === 'amount' && entry.serial !== '';
  return {
    tone: entry.kind === 'refund' ? 'warning' : 'quiet',
    caption: result && `The one before: ${result.headline.replace(/^./, (first) => first.toLowerCase())}`,
    headline: amount.ok && !mayBePin ? formatMoney(amount.minor) : 'Amount?',
    detail: entry.kind === 'refund' ? `Refund ${entry.studentName ?? 'by reference'}` : 'New sale',
  };
}
