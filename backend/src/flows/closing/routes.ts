import { staffAccountApi } from '@school-wallet/contract/staff';
import { lockFamilies } from '../../domain/account/borrowed-numbers';
import { lockOpenAccount } from '../../domain/account/managed';
import type { Router } from '../../platform/http/router';
import { closeAccount } from './close';

export function closingRoutes(router: Router): void {
  router.mutate(staffAccountApi.close, async (context, { caller, params }) => {
    await lockFamilies(context);
    await closeAccount(context, await lockOpenAccount(context, caller, params.id));
  });
}
