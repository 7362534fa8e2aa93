import { staffSchoolApi } from '@school-wallet/contract/staff';
import type { Router } from '../../platform/http/router';
import { managedSchool, saveDetails } from './schools';

export function schoolRoutes(router: Router): void {
  router.mutate(staffSchoolApi.saveDetails, async (context, { caller, params, body }) =>
    saveDetails(context, await managedSchool(context, caller, params.id), body),
  );
}
