import { staffAccountApi } from '@school-wallet/contract/staff';
import { lockOpenAccount } from '../../domain/account/managed';
import type { Router } from '../../platform/http/router';
import { closeAccount } from './close';

export function closingRoutes(router: Router): void {
  router.mutate(staffAccountApi.close, async (context, { caller, params }) =>
    closeAccount(context, await lockOpenAccount(context, caller, params.id)),
  );
}
