import { walletApi } from '@school-wallet/contract';
import { confirmPayment } from '../../domain/auth/confirm';
import type { Router } from '../../platform/http/router';
import { sendToWard } from './transfer';

export function transferRoutes(router: Router): void {
  router.prepareAndMutate(
    walletApi.transfer,
    (context, { caller, body }) => confirmPayment(context, caller, body),
    (context, { caller, body }) => sendToWard(context, caller, body),
  );
}
