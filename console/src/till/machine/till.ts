// The till as a pure state machine. Every key, tap and answer goes through `advance`, which alone orders a payment.
import { SECOND_MS, toDecimal } from '@school-wallet/contract';
import { waiting, type Outcome } from '../outcomes';
import {
  append,
  confirm,
  erase,
  isBlank,
  moveTo,
  NEW_SALE,
  newRefund,
  takeBand,
  takeMisread,
  write,
  type Entry,
  type FieldName,
  type Order,
  type Refundable,
} from './entry';
import { BURST_GAP_MS, extendLine, READER_TAIL_MS, scanIn, type Line, type Scan } from './reader';

/** For this long after its result, a band that has just paid is taken to be brushing the reader. */
const BRUSH_MS = 10 * SECOND_MS;
/** Refund scrolls the keypad under the finger, so a tap this soon after it is the second of a double tap. */
const DOUBLE_TAP_MS = 500;

export interface TillState {
  entry: Entry;
  /** Keys show at once. If they turn out to be a scan, the entry goes back to how it was `before` them. */
  line?: Line & { before: Entry };
  scannedAt?: number;
  refundOpenedAt?: number;
  /** `isLate` if it came when the next sale had begun, so that nobody has read it yet. */
  result?: Outcome & { at: number; isLate?: boolean };
  lastSale?: Pick<Entry, 'amount' | 'serial'>;
  isChangingKey?: boolean;
}

/** What a finger or a mouse does. */
type Tap =
  | { type: 'keypad'; key: string }
  | { type: 'choose'; field: FieldName }
  | { type: 'refund'; sale?: Refundable }
  | { type: 'change_key'; isAsked: boolean };

export type TillEvent =
  | Tap
  | { type: 'key'; key: string }
  /** Pasting, and a phone's own keyboard, change a field without naming any key. */
  | { type: 'edit'; field: FieldName; text: string }
  | { type: 'outcome'; outcome: Outcome }
  | { type: 'ready' };

interface Transition {
  state: TillState;
  order?: Order;
}

export const OPENING: TillState = { entry: NEW_SALE, result: { ...waiting(), at: 0 } };

const scanOf = ({ line, entry }: TillState) => line && scanIn(line, entry.field === 'reference');
const isReadersTail = ({ scannedAt = -Infinity }: TillState, at: number) => at - scannedAt < READER_TAIL_MS;

/** Whether an Enter or Tab at this moment is a reader's, which must not press a button or move the focus. */
export const isEndOfScan = (state: TillState, at: number) => isReadersTail(state, at) || !!scanOf(state);

function entryAfter(scan: Scan, before: Entry, { result, lastSale }: TillState, at: number): Entry {
  if (scan.kind === 'misread') return takeMisread(before);
  const entry = append(before, scan.typedBefore);
  const hasJustPaid =
    scan.serial === lastSale?.serial && result && (result.open || at - result.at < BRUSH_MS);
  return hasJustPaid && isBlank(entry) ? entry : takeBand(entry, scan.serial);
}

function submit(state: TillState, at: number): Transition {
  const { entry, order } = confirm(state.entry);
  if (!order) return { state: { ...state, entry } };
  // It is not queued: by the time the last payment is known, this child may have left.
  if (state.result?.open) {
    const problem = 'This one is not sent. Send it again once the last one has its answer.';
    return { state: { ...state, entry: { ...entry, isSelected: true, problem } } };
  }
  const amountMinor = order.body.amount_minor;
  return {
    order,
    state: {
      entry: NEW_SALE,
      result: { ...waiting({ kind: order.kind, amountMinor }), at },
      lastSale:
        order.kind === 'purchase' ? { amount: toDecimal(amountMinor), serial: order.body.serial } : undefined,
    },
  };
}

const withEntry = (state: TillState, entry: Entry): Transition => ({
  state: { ...state, entry, line: undefined },
});

/** A key that a person meant, on the keyboard or the keypad. */
function press(state: TillState, key: string, at: number): Transition {
  const { entry, result } = state;
  switch (key) {
    case 'Enter':
      return submit({ ...state, line: undefined }, at);
    case 'Tab':
      return withEntry(state, entry);
    case 'Backspace': {
      const erased = erase(entry);
      return isBlank(erased) && !isBlank(entry) ? press(state, 'Escape', at) : withEntry(state, erased);
    }
    case 'Escape':
      // An old "Paid" must not come back in place of a sale that was given up.
      return withEntry({ ...state, result: result?.open && result }, NEW_SALE);
    default:
      return withEntry(state, append(entry, key));
  }
}

function hearKey(state: TillState, key: string, at: number): Transition {
  const { entry, line } = state;
  const before = line?.before ?? entry;
  if (key.length === 1) {
    const typing = { entry: append(entry, key), line: { ...extendLine(line, key, at), before } };
    return { state: { ...state, ...typing, scannedAt: undefined, isChangingKey: false } };
  }
  if (state.isChangingKey) return { state };
  if (key === 'Enter' || key === 'Tab') {
    if (isReadersTail(state, at)) return { state };
    const scan = scanOf(state);
    if (scan) return withEntry({ ...state, scannedAt: at }, entryAfter(scan, before, state, at));
  }
  return press(state, key, at);
}

function hearTap(state: TillState, tap: Tap, at: number): Transition {
  // In the middle of a burst, it would send the rest of the serial and its Enter somewhere else.
  if (state.line && at - state.line.lastKeyAt < BURST_GAP_MS) return { state };
  const isDoubleTap = at - (state.refundOpenedAt ?? -Infinity) < DOUBLE_TAP_MS;
  switch (tap.type) {
    case 'keypad':
      return isDoubleTap && tap.key !== 'Escape' ? { state } : press(state, tap.key, at);
    case 'choose':
      return withEntry(state, moveTo(state.entry, tap.field));
    case 'refund':
      return withEntry({ ...state, refundOpenedAt: at }, newRefund(tap.sale));
    case 'change_key':
      return withEntry({ ...state, isChangingKey: tap.isAsked }, state.entry);
  }
}

function hearOutcome(state: TillState, outcome: Outcome, at: number): Transition {
  const { entry, lastSale } = state;
  const told = { ...state, result: { ...outcome, at, isLate: !isBlank(entry) } };
  return outcome.wrongPin && lastSale && isBlank(entry)
    ? withEntry(told, { ...NEW_SALE, ...lastSale, field: 'pin', keptFor: lastSale.serial })
    : { state: told };
}

/** `at` is when the event happened, in milliseconds on any steady clock. */
export function advance(state: TillState, event: TillEvent, at: number): Transition {
  switch (event.type) {
    case 'key':
      return hearKey(state, event.key, at);
    case 'edit':
      return withEntry(
        { ...state, scannedAt: undefined },
        write(moveTo(state.entry, event.field), event.text),
      );
    case 'outcome':
      return hearOutcome(state, event.outcome, at);
    case 'ready':
      return { state: { ...state, result: undefined } };
    default:
      return hearTap(state, event, at);
  }
}
