import { recoveryApi } from '@school-wallet/contract';
import type { Router } from '../../../platform/http/router';
import { runOnce } from '../../../platform/idempotency/keys';
import { sendCode } from './forgot';
import { recoverySubject } from './records';
import { resetPassword } from './reset';

export function recoveryRoutes(router: Router): void {
  // Nobody is signed in, so an Idempotency-Key belongs to the account ID that it came with.
  const callerOf = (accountId: string) => `recovery:${recoverySubject(router.context, accountId)}`;

  router.handle(recoveryApi.forgot, (context, call) =>
    runOnce(context, router.claimOf(call, callerOf(call.body.account_id)), (inside) =>
      sendCode(inside, call.body.account_id),
    ),
  );
  router.handle(recoveryApi.reset, (context, call) =>
    runOnce(context, router.claimOf(call, callerOf(call.body.account_id)), (inside) =>
      resetPassword(inside, call.body),
    ),
  );
}
