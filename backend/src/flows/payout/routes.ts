import { staffWalletApi } from '@school-wallet/contract/staff';
import { lockOpenAccount, managedAccount } from '../../domain/account/managed';
import type { Router } from '../../platform/http/router';
import { cancelPayout, payOut } from './payout';

export function payoutRoutes(router: Router): void {
  router.mutate(staffWalletApi.payOut, async (context, { caller, params, body }) =>
    payOut(context, await managedAccount(context, caller, params.id), body.amount_minor, body.reason),
  );
  router.mutate(staffWalletApi.cancelPayout, async (context, { caller, params, body }) =>
    cancelPayout(context, await lockOpenAccount(context, caller, params.id), body.reference, body.reason),
  );
}
