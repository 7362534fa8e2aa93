import { wristbandApi } from '@school-wallet/contract';
import { visibleStudent } from '../../common/access';
import type { Router } from '../../common/router';
import { activateBand, reportBandLost, resumeBand, setBandPin, suspendBand } from './bands';
import { reportBandMissing } from './missing';

export function wristbandRoutes(router: Router): void {
  router.mutate(wristbandApi.activate, async (context, { caller, params, body }) =>
    activateBand(context, caller, await visibleStudent(context, caller, params.id), body.serial, body.pin),
  );
  router.mutate(wristbandApi.setPin, async (context, { caller, params, body }) =>
    setBandPin(context, caller, await visibleStudent(context, caller, params.id), body.pin),
  );
  const actions = [
    [wristbandApi.suspend, suspendBand],
    [wristbandApi.resume, resumeBand],
    [wristbandApi.lost, reportBandLost],
  ] as const;
  for (const [endpoint, act] of actions) {
    router.mutate(endpoint, async (context, { caller, params }) =>
      act(context, caller, await visibleStudent(context, caller, params.id)),
    );
  }
  router.mutate(wristbandApi.reportMissing, async (context, { caller, params }) =>
    reportBandMissing(context, caller, await visibleStudent(context, caller, params.id)),
  );
}
