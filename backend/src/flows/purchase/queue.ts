import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@school-wallet/contract';
import { createBatcher } from '../../platform/batcher';
import { forSales, type Context } from '../../platform/context';
import { isDatabaseAway } from '../../platform/database/failures';
import { ApiError } from '../../platform/errors';
import { checkOut } from './checkout';
import type { Order, Outcome } from './order';

const LONGEST_PAUSE_MS = 50;
/** A till waits ten seconds for its answer. */
const GIVE_UP_AFTER_MS = 8 * SECOND_MS;

/**
 * Purchases that arrive together share one commit. One whose wallet is locked by something else steps aside and
 * joins a later batch, so while it waits it holds no connection and holds up nobody. If a batch fails, each of its
 * purchases is tried alone, so one cannot fail another.
 */
export function createCheckoutQueue(context: Context): (order: Order) => Promise<Outcome> {
  const tryOnce = createBatcher({
    lanes: 3,
    maxSize: 100,
    run: (orders: Order[]) => checkOut(forSales(context), orders),
    groupOf: (order) => (order.channel === 'app' ? order.studentId : order.serial),
    retryAlone: (error) => !isDatabaseAway(error),
  });
  return async (order) => {
    const giveUpAt = performance.now() + GIVE_UP_AFTER_MS;
    for (let tries = 0; performance.now() < giveUpAt; tries += 1) {
      const outcome = await tryOnce(order);
      if (outcome) return outcome;
      await sleep(Math.min(2 ** tries, LONGEST_PAUSE_MS));
    }
    return new ApiError('unavailable');
  };
}
