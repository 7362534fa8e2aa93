import { staffWalletApi } from '@school-wallet/contract/staff';
import { managedAccount } from '../../domain/account/managed';
import type { Router } from '../../platform/http/router';
import { payOut } from './payout';

export function payoutRoutes(router: Router): void {
  router.mutate(staffWalletApi.payOut, async (context, { caller, params, body }) =>
    payOut(context, await managedAccount(context, caller, params.id), body.amount_minor, body.reason),
  );
}
