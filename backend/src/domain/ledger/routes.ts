import { walletApi } from '@school-wallet/contract';
import { staffWalletApi } from '@school-wallet/contract/staff';
import type { Router } from '../../platform/http/router';
import { visibleWallet } from '../account/access';
import { lockOpenAccount, managedAccount } from '../account/managed';
import { getReceipt, listTransactions } from './history';
import { walletEntries } from './staff-history';
import { freezeOrUnfreeze } from './wallets';

export function ledgerRoutes(router: Router): void {
  router.handle(walletApi.wallet, (context, { caller, params }) => visibleWallet(context, caller, params.id));
  router.handle(walletApi.transactions, (context, { caller, query }) =>
    listTransactions(context, caller, query),
  );
  router.handle(walletApi.transaction, (context, { caller, params }) =>
    getReceipt(context, caller, params.id),
  );

  router.handle(staffWalletApi.transactions, async (context, { caller, params, query }) =>
    walletEntries(context, caller.schoolId, await managedAccount(context, caller, params.id), query),
  );
  router.mutate(staffWalletApi.setStatus, async (context, { caller, params, body }) =>
    freezeOrUnfreeze(context, await lockOpenAccount(context, caller, params.id), body.status),
  );
}
