// The sale or refund that is being entered, and the rules for filling it in.
import { parseAmount, tillApi, type InputOf } from '@school-wallet/contract';

export type Order =
  | { kind: 'purchase'; body: InputOf<typeof tillApi.purchase>['body'] }
  | { kind: 'refund'; body: InputOf<typeof tillApi.refund>['body'] };

export const FIELDS = { purchase: ['amount', 'serial', 'pin'], refund: ['reference', 'amount'] } as const;
export type FieldName = (typeof FIELDS)[Order['kind']][number];

export interface Entry extends Record<FieldName, string> {
  kind: Order['kind'];
  /** Where the next key goes, wherever the browser's focus is. */
  field: FieldName;
  /** The next key replaces what the field holds. */
  isSelected?: boolean;
  problem?: string;
  /** A scan ended the amount, maybe while it was still being typed. */
  isAmountCut?: boolean;
  /** What looked like another amount was typed where the band or PIN was due. */
  hadStrayAmount?: boolean;
  /** After a wrong PIN, the amount is kept for this band alone. */
  keptFor?: string;
  /** Whose sale is being refunded. */
  studentName?: string;
}

export const NEW_SALE: Entry = {
  kind: 'purchase',
  field: 'amount',
  amount: '',
  serial: '',
  pin: '',
  reference: '',
};

export type Refundable = Pick<Entry, 'reference' | 'amount' | 'studentName'>;

export const newRefund = (sale?: Refundable): Entry =>
  moveTo({ ...NEW_SALE, ...sale, kind: 'refund' }, sale ? 'amount' : 'reference');

export const isBlank = ({ kind, amount, serial, pin }: Entry) =>
  kind === 'purchase' && !amount && !serial && !pin;

/** A PIN agrees to one amount from one band, so going back to either forgets it. */
export const moveTo = (entry: Entry, field: FieldName): Entry => ({
  ...entry,
  field,
  pin: '',
  isSelected: true,
});

export function write(entry: Entry, text: string): Entry {
  return {
    ...entry,
    ...(entry.field === 'amount' && { isAmountCut: false, hadStrayAmount: false, keptFor: undefined }),
    ...(entry.field === 'reference' && { studentName: undefined }),
    [entry.field]: text,
    isSelected: false,
    problem: undefined,
  };
}

const keptText = (entry: Entry) => (entry.isSelected ? '' : entry[entry.field]);

/** Nothing is filtered or cut short: what was left of a serial could pass for an amount or a PIN. */
export const append = (entry: Entry, text: string) => (text ? write(entry, keptText(entry) + text) : entry);
export const erase = (entry: Entry) => write(entry, keptText(entry).slice(0, -1));

const CODES = { ...tillApi.purchase.body.shape, ...tillApi.refund.body.shape };

function problemWith(entry: Entry, field: FieldName): string | undefined {
  if (field !== 'amount') return CODES[field].safeParse(entry[field]).error?.issues[0]?.message;
  // A child types a PIN after a scan, whatever the screen asks for.
  if (CODES.pin.safeParse(entry.amount).success)
    return 'That looks like a PIN. Type the amount with its point, like 12.50 or 1500.00.';
  const amount = parseAmount(entry.amount);
  return amount.ok ? undefined : amount.message;
}

const askAgain = (entry: Entry, field: FieldName, problem?: string): Entry => ({
  ...write(moveTo(entry, field), ''),
  problem,
});

/** Moves to the first field that is empty or wrong, if there is one. */
function askForNext(entry: Entry): Entry | undefined {
  const field = FIELDS[entry.kind].find((name) => problemWith(entry, name));
  return field && askAgain(entry, field, entry[field] ? problemWith(entry, field) : undefined);
}

const AMOUNT_CUT = 'A band was scanned during the amount. Type the amount again.';

/** As when a child walks off, and the cashier begins the next sale without clearing theirs. */
const hasStrayAmount = (entry: Entry) =>
  entry.hadStrayAmount ||
  (entry.field !== 'amount' &&
    !problemWith({ ...entry, amount: keptText(entry) }, 'amount') &&
    !!problemWith(entry, entry.field));

export function takeBand(entry: Entry, serial: string): Entry {
  const afresh = { ...NEW_SALE, serial };
  // Left open, a refund would take the PIN that follows as its amount.
  if (entry.kind === 'refund') return { ...afresh, problem: 'A band was scanned, so no refund was made.' };
  if (entry.keptFor && entry.keptFor !== serial) return afresh;
  if (entry.isAmountCut && entry.pin) return { ...afresh, problem: AMOUNT_CUT };
  if (hasStrayAmount(entry))
    return { ...afresh, problem: 'The last sale was not finished. Type the amount again.' };
  const scanned = { ...entry, serial, pin: '', isAmountCut: entry.isAmountCut || entry.field === 'amount' };
  return askForNext(scanned) ?? scanned;
}

/** The band before it is dropped too, so that the next PIN is not tried on it. */
export function takeMisread(entry: Entry): Entry {
  const isAmountSafe = entry.kind === 'purchase' && entry.field !== 'amount' && !entry.isAmountCut;
  return isAmountSafe
    ? askAgain(entry, 'serial', 'That was not a whole band serial. Scan the band again.')
    : { ...NEW_SALE, problem: 'That was not a whole band serial. Type the amount, then scan again.' };
}

/** Enter: moves on, or from the last field gives the order to send. */
export function confirm(entry: Entry): { entry: Entry; order?: Order } {
  const { kind, field, pin } = entry;
  if (!entry[field]) return { entry };
  if (field === 'pin' && entry.isAmountCut && problemWith(entry, 'pin'))
    return { entry: askAgain(entry, 'amount', AMOUNT_CUT) };

  const unfinished = askForNext({ ...entry, hadStrayAmount: hasStrayAmount(entry) });
  const amount = parseAmount(entry.amount);
  if (unfinished || !amount.ok) return { entry: unfinished ?? entry };
  if (field === 'reference') return { entry: moveTo(entry, 'amount') };
  const amount_minor = amount.minor;
  return {
    entry,
    order:
      kind === 'purchase'
        ? { kind, body: { amount_minor, serial: CODES.serial.parse(entry.serial), pin } }
        : { kind, body: { amount_minor, reference: CODES.reference.parse(entry.reference) } },
  };
}
