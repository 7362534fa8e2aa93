import { staffAccountApi } from '@school-wallet/contract/staff';
import { issuePassword } from '../../domain/auth/passwords';
import { managedSchool } from '../../domain/school/schools';
import type { Router } from '../../platform/http/router';
import { issueAccount } from './issue';

export function issuingRoutes(router: Router): void {
  router.prepareAndMutate(
    staffAccountApi.issue,
    issuePassword,
    async (context, { caller, params, body }, temporary) =>
      issueAccount(context, await managedSchool(context, caller, params.id), body, temporary),
  );
}
