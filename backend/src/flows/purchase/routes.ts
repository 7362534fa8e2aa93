import { tillApi, walletApi } from '@school-wallet/contract';
import { staffWalletApi } from '@school-wallet/contract/staff';
import { managedAccount } from '../../domain/account/managed';
import { confirmPayment } from '../../domain/auth/confirm';
import { getMerchant } from '../../domain/merchant/merchants';
import { ApiError } from '../../platform/errors';
import type { Router } from '../../platform/http/router';
import { findReplay } from '../../platform/idempotency/keys';
import { createCheckoutQueue } from './queue';
import { refundPurchase, reversePurchase } from './returns';

export function purchaseRoutes(router: Router): void {
  const buy = createCheckoutQueue(router.context);

  router.handle(
    tillApi.purchase,
    async (_, call) => {
      const { caller, body } = call;
      const outcome = await buy({
        claim: router.requiredClaimOf(call, caller.id),
        amountMinor: body.amount_minor,
        channel: 'wristband',
        tillKeyHash: caller.keyHash,
        serial: body.serial,
        pin: body.pin,
      });
      // Thrown, so that the gate forgets the key.
      if (outcome instanceof ApiError && outcome.code === 'unauthorised') throw outcome;
      return outcome;
    },
    { gate: 'recalling' },
  );
  router.handle(walletApi.purchase, async (context, call) => {
    const { caller, body } = call;
    const claim = router.requiredClaimOf(call, caller.id);
    const repeat = await findReplay(context, claim);
    if (repeat) return repeat;
    await confirmPayment(context, caller, body);
    return buy({
      claim,
      merchant: await getMerchant(context, body.merchant_id),
      amountMinor: body.amount_minor,
      channel: 'app',
      studentId: caller.id,
    });
  });

  router.mutate(tillApi.refund, (context, { caller, body }) =>
    refundPurchase(context, caller.merchant.id, body.reference, body.amount_minor),
  );
  router.mutate(staffWalletApi.reverse, async (context, { caller, params, body }) =>
    reversePurchase(
      context,
      (await managedAccount(context, caller, params.id)).id,
      body.reference,
      body.reason,
    ),
  );
}
