import { wristbandApi } from '@school-wallet/contract';
import { visibleStudent } from '../../domain/account/access';
import type { Router } from '../../platform/http/router';
import { reportBandMissing } from './report';

export function missingBandRoutes(router: Router): void {
  router.mutate(wristbandApi.reportMissing, async (context, { caller, params }) =>
    reportBandMissing(context, caller, await visibleStudent(context, caller, params.id)),
  );
}
