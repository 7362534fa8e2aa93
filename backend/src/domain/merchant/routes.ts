import { walletApi } from '@school-wallet/contract';
import { staffMerchantApi } from '@school-wallet/contract/staff';
import type { Router } from '../../platform/http/router';
import { wholeList } from '../../platform/paging';
import { managedSchool } from '../school/schools';
import {
  approvedMerchants,
  changeMerchant,
  createMerchant,
  listMerchants,
  managedMerchant,
} from './merchants';
import { issueTillKey, replaceTillKey, revokeTillKey } from './tills';

export function merchantRoutes(router: Router): void {
  router.handle(walletApi.merchants, async (context, { caller }) =>
    wholeList(await approvedMerchants(context, caller.schoolId)),
  );

  router.handle(staffMerchantApi.list, async (context, { caller, params }) =>
    wholeList(await listMerchants(context, (await managedSchool(context, caller, params.id)).id)),
  );
  router.mutate(staffMerchantApi.add, async (context, { caller, params, body }) =>
    createMerchant(context, { ...body, school_id: (await managedSchool(context, caller, params.id)).id }),
  );
  router.mutate(staffMerchantApi.change, async (context, { caller, params, body }) =>
    changeMerchant(context, await managedMerchant(context, caller, params.id), body),
  );
  router.mutate(staffMerchantApi.issueKey, async (context, { caller, params, body }) =>
    issueTillKey(context, (await managedMerchant(context, caller, params.id)).id, body.label),
  );
  router.mutate(staffMerchantApi.replaceKey, async (context, { caller, params }) =>
    replaceTillKey(context, await managedMerchant(context, caller, params.id), params.key_id),
  );
  router.mutate(staffMerchantApi.revokeKey, async (context, { caller, params }) =>
    revokeTillKey(context, await managedMerchant(context, caller, params.id), params.key_id),
  );
}
