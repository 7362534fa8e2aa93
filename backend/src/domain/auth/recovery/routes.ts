import { recoveryApi } from '@school-wallet/contract';
import type { Router } from '../../../platform/http/router';
import { runOnce } from '../../../platform/idempotency/keys';
import { textAccountIds } from './account-ids';
import { sendCode } from './forgot';
import { recoverySubject } from './records';
import { checkCode, resetPassword } from './reset';

export function recoveryRoutes(router: Router): void {
  // Nobody is signed in, so an Idempotency-Key belongs to the account ID or number that it came with.
  const claimOf = (call: Parameters<Router['claimOf']>[0], typed: string) =>
    router.claimOf(call, `recovery:${recoverySubject(router.context, typed)}`);

  router.handle(recoveryApi.accountIds, (context, call) =>
    runOnce(context, claimOf(call, call.body.phone), (inside) => textAccountIds(inside, call.body.phone)),
  );
  router.handle(recoveryApi.forgot, (context, call) =>
    runOnce(context, claimOf(call, call.body.account_id), (inside) => sendCode(inside, call.body)),
  );
  router.handle(recoveryApi.checkCode, (context, call) =>
    runOnce(context, claimOf(call, call.body.account_id), (inside) => checkCode(inside, call.body)),
  );
  router.handle(recoveryApi.reset, (context, call) =>
    runOnce(context, claimOf(call, call.body.account_id), (inside) => resetPassword(inside, call.body)),
  );
}
