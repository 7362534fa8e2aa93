import { SECOND_MS, tillApi, type ShouldRepeat } from '@school-wallet/contract';
import { call } from '../api/client';
import { payOnceAs, savedInBrowser } from '../api/paying';
import { firstReleaseSale, tillKey } from '../api/stored';
import type { Order } from './machine/entry';

const PATIENCE_MS = 10 * SECOND_MS;
/** Shorter, because a payment is sent more than once. */
const PATIENCE_PER_TRY_MS = 5 * SECOND_MS;

/** What is saved before a payment is sent. The band's PIN is no part of it. */
export interface Payment {
  kind: 'purchase' | 'refund';
  amountMinor: number;
  /** It may be another till's, so finding no trace of it here does not show that it failed. */
  tillUnknown?: true;
}

const leftByFirstRelease = () =>
  JSON.parse(firstReleaseSale.get() ?? 'null') as (Payment & { key: string }) | null;

// 0.1.0 did not save which till made a payment. That is certain only while the browser keeps the same key.
tillKey.subscribe(() => {
  const left = leftByFirstRelease();
  if (left) firstReleaseSale.set(JSON.stringify({ ...left, tillUnknown: true }));
});

/** Asks which till a key belongs to, and gives that till's way of paying. */
export async function openTill(token: string) {
  const connection = { token, patienceMs: PATIENCE_MS };
  const { till_id: id } = await call(tillApi.sales, { query: {} }, connection);
  const saved = savedInBrowser<Payment>('till', id);
  const left = leftByFirstRelease();
  if (left) {
    const { key, ...note } = left;
    await saved.write({ key, note });
    firstReleaseSale.set(null);
  }
  const once = payOnceAs(tillApi.settle, connection, saved);
  return {
    id,
    learn: () => once.learn(),
    acknowledge: (key: string) => once.acknowledge(key),
    pay: (payment: Payment, body: Order['body'], shouldRepeat: ShouldRepeat) =>
      once.pay(
        payment,
        (key) => call(tillApi[payment.kind], { body }, { token, key, patienceMs: PATIENCE_PER_TRY_MS }),
        shouldRepeat,
      ),
  };
}

export type OpenTill = Awaited<ReturnType<typeof openTill>>;
