import type { Answer } from '../../common/answer';
import { createBatcher } from '../../common/batcher';
import type { Context } from '../../common/context';
import { ApiError } from '../../common/errors';
import { isDatabaseAway } from '../../infrastructure/database/failures';
import { checkOut } from './checkout';
import type { Order } from './order';

/**
 * Purchases that arrive together share one commit. If that fails, each is tried alone, so one cannot fail another;
 * and one whose wallet is busy waits in a line of its own, so it cannot hold up another either.
 */
export function createCheckoutQueue(context: Context): (order: Order) => Promise<Answer | ApiError> {
  const line = (skipBusy: boolean) =>
    createBatcher({
      lanes: 3,
      maxSize: 100,
      run: (orders: Order[]) => checkOut(context, orders, { skipBusy }),
      retryAlone: (error) => !isDatabaseAway(error),
    });
  const [express, patient] = [line(true), line(false)];
  // Even the patient line misses a band that was activated while it was taking its locks.
  return async (order) => (await express(order)) ?? (await patient(order)) ?? new ApiError('unavailable');
}
