import { staffSignInApi } from '@school-wallet/contract/staff';
import { lockOpenAccount } from '../../domain/account/managed';
import type { Router } from '../../platform/http/router';
import { changePhone } from './change';

export function newNumberRoutes(router: Router): void {
  router.mutate(staffSignInApi.changePhone, async (context, { caller, params, body }) =>
    changePhone(context, await lockOpenAccount(context, caller, params.id), body.phone),
  );
}
