import { recoveryApi } from '@school-wallet/contract';
import type { FastifyRequest } from 'fastify';
import { runOnce } from '../../common/idempotency';
import type { Router } from '../../common/router';
import { sendCode } from './forgot';
import { recoverySubject } from './records';
import { resetPassword } from './reset';

export function recoveryRoutes(router: Router): void {
  // Nobody is signed in, so a key belongs to the account ID that it came with.
  const claimOf = (request: FastifyRequest, accountId: string) =>
    router.claimOf(request, `recovery:${recoverySubject(router.context, accountId)}`);

  router.handle(recoveryApi.forgot, (context, { request, body }) =>
    runOnce(context, claimOf(request, body.account_id), (inside) => sendCode(inside, body.account_id)),
  );
  router.handle(recoveryApi.reset, (context, { request, body }) =>
    runOnce(context, claimOf(request, body.account_id), (inside) => resetPassword(inside, body)),
  );
}
