import { parseAmount, type TopUpFailure } from '@school-wallet/contract';
import { z } from 'zod';
import type { HttpAnswer } from '../http-client';
import { providerRef, type DefiniteFailure, type Paid, type Trouble } from './provider';

/** A code, id or amount from a network, sent as text or as a number, and safe to store and show. */
export const word = z
  .union([z.string(), z.number()])
  .transform(String)
  .pipe(z.string().regex(/^[\w .:/-]{1,100}$/));

/** For fields that only add detail: a garbled one must not hide the rest of the answer. */
export const optionalWord = word.optional().catch(undefined);

export const failed = (reason: TopUpFailure, detail: string): DefiniteFailure => ({
  state: 'failed',
  reason,
  detail,
});

export const notKnown = (detail: string) => ({ state: 'unknown', detail }) as const;

/** Marks an outcome as caused by our own set-up, which brings it to staff at once. */
export const ourFault = <Outcome extends Trouble>(
  outcome: Outcome,
  settings?: readonly string[],
): Outcome => ({
  ...outcome,
  setUpFault: true,
  settings,
});

/** Whether the reference that an answer gives back is that of the request which we asked about. */
export const isOurs = (echoed: unknown, ours: string) => providerRef.safeParse(echoed).data === ours;

/** A cache or a muddled gateway can hand us the answer to another request. */
export const isAnothers = (echoed: unknown, ours: string) => Boolean(echoed) && !isOurs(echoed, ours);
export const ABOUT_ANOTHER = notKnown('the answer is about another request');

export const describe = (answer: HttpAnswer, code?: string) =>
  `HTTP ${answer.status}${code ? ` ${code}` : ''}`;

/** Turns a list of each reason's codes into a look-up by code, without regard to case. */
export function reasonsByCode(codes: Partial<Record<TopUpFailure, string[]>>) {
  const reasons = new Map(
    Object.entries(codes).flatMap(([reason, list]) =>
      list.map((code) => [code.toLowerCase(), reason as TopUpFailure] as const),
    ),
  );
  return (code: string | undefined) => reasons.get(code?.toLowerCase() ?? '');
}

/** "50.00" is "50" and "5.50" is "5.5". */
export const withoutTrailingZeros = (decimal: string) => decimal.replace(/(\.\d*[1-9])0+$|\.0*$/, '$1');

interface ReportedPayment {
  networkTransactionId?: string;
  amount?: unknown;
  currency?: unknown;
}

/** Digits alone, with nothing but zeros after the pesewas. */
const DECIMAL = /^\d+(\.\d{1,2}0*)?$/;

/** A payment that the network calls complete. */
export function succeeded(
  { networkTransactionId, amount, currency }: ReportedPayment,
  ourCurrency: string,
): Paid {
  const paid = { state: 'success', networkTransactionId } as const;
  const read = (value: unknown) => optionalWord.parse(value) ?? '(unreadable)';
  const paidCurrency = currency === undefined ? ourCurrency : read(currency).toUpperCase();
  if (amount === undefined && paidCurrency === ourCurrency) return paid;

  const decimal = read(amount);
  const parsed = parseAmount(withoutTrailingZeros(decimal));
  return paidCurrency === ourCurrency && DECIMAL.test(decimal) && parsed.ok && parsed.minor > 0
    ? { ...paid, amountMinor: parsed.minor }
    : { ...paid, uncreditable: `${paidCurrency} ${decimal}` };
}

/** What a statement line says. It is fixed, since networks refuse punctuation and have no need of a child's name. */
export const PAYMENT_DESCRIPTION = 'School Wallet top up';
