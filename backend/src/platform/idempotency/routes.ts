import { tillApi, walletApi } from '@school-wallet/contract';
import { staffSessionApi } from '@school-wallet/contract/staff';
import type { Router } from '../http/router';
import { settleKey } from './keys';

export function settleRoutes(router: Router): void {
  for (const settle of [walletApi.settlePayment, tillApi.settle, staffSessionApi.settle]) {
    router.handle(settle, async (context, { caller, body }) => {
      const { status, text } = await settleKey(context, caller.id, body.key);
      return { status, body: JSON.parse(text ?? 'null') as unknown };
    });
  }
}
