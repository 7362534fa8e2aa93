import { tillApi, walletApi } from '@school-wallet/contract';
import { findReplay } from '../../common/idempotency';
import { wholeList } from '../../common/paging';
import type { Router } from '../../common/router';
import { confirmPayment } from '../auth/confirm';
import { approvedMerchants, getMerchant } from './merchants';
import { createCheckoutQueue } from './queue';
import { refundPurchase } from './returns';
import { todaysSales } from './sales';

export function purchaseRoutes(router: Router): void {
  const buy = createCheckoutQueue(router.context);

  router.handle(tillApi.purchase, (_, { caller, body, request }) =>
    buy({
      claim: router.requiredClaimOf(request, caller.id),
      merchant: caller.merchant,
      amountMinor: body.amount_minor,
      payer: { channel: 'wristband', serial: body.serial, pin: body.pin },
    }),
  );
  router.mutate(tillApi.refund, async (context, { caller, body }) => {
    const { reference, amount_minor } = await refundPurchase(
      context,
      caller.merchant.id,
      body.reference,
      body.amount_minor,
    );
    return { reference, amount_minor };
  });
  router.handle(tillApi.sales, (context, { caller, query }) =>
    todaysSales(context, caller.merchant, query.cursor),
  );

  router.handle(walletApi.merchants, async (context, { caller }) =>
    wholeList(await approvedMerchants(context, caller.schoolId)),
  );
  router.handle(walletApi.purchase, async (context, { caller, body, request }) => {
    const claim = router.requiredClaimOf(request, caller.id);
    const repeat = await findReplay(context, claim);
    if (repeat) return repeat;
    await confirmPayment(context, caller, body);
    const merchant = await getMerchant(context, body.merchant_id);
    return buy({
      claim,
      merchant,
      amountMinor: body.amount_minor,
      payer: { channel: 'app', studentId: caller.id },
    });
  });
}
