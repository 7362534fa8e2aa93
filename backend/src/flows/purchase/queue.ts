import { createBatcher } from '../../platform/batcher';
import type { Context } from '../../platform/context';
import { isDatabaseAway } from '../../platform/database/failures';
import { ApiError } from '../../platform/errors';
import { checkOut } from './checkout';
import type { Order, Outcome } from './order';

/**
 * Purchases that arrive together share one commit, on the express line. One whose wallet is locked by
 * something else moves to the patient line, so it holds up nobody. If a batch fails, each of its purchases is
 * tried alone, so one cannot fail another.
 */
export function createCheckoutQueue(context: Context): (order: Order) => Promise<Outcome> {
  const line = (skipBusy: boolean) =>
    createBatcher({
      lanes: 3,
      maxSize: 100,
      run: (orders: Order[]) => checkOut(context, orders, { skipBusy }),
      retryAlone: (error) => !isDatabaseAway(error),
    });
  const [express, patient] = [line(true), line(false)];
  // The patient line can still come back empty, if the band was activated just after the locks were taken.
  return async (order) => (await express(order)) ?? (await patient(order)) ?? new ApiError('unavailable');
}
