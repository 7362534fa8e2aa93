import { tillApi, walletApi } from '@school-wallet/contract';
import { visibleWallet } from '../../common/access';
import { settleKey } from '../../common/idempotency';
import type { Router } from '../../common/router';
import { confirmPayment } from '../auth/confirm';
import { getTransaction, listTransactions } from './history';
import { sendToWard } from './transfers';

export function walletRoutes(router: Router): void {
  router.handle(walletApi.wallet, (context, { caller, params }) => visibleWallet(context, caller, params.id));
  router.handle(walletApi.transactions, (context, { caller, query }) =>
    listTransactions(context, caller, query),
  );
  router.handle(walletApi.transaction, (context, { caller, params }) =>
    getTransaction(context, caller, params.id),
  );
  router.prepareAndMutate(
    walletApi.transfer,
    (context, { caller, body }) => confirmPayment(context, caller, body),
    (context, { caller, body }) => sendToWard(context, caller, body),
  );
  for (const settle of [walletApi.settlePayment, tillApi.settle]) {
    router.handle(settle, async (context, { caller, body }) => {
      const { status, json } = await settleKey(context, caller.id, body.key);
      return { status, body: JSON.parse(json ?? 'null') as unknown };
    });
  }
}
