import { wristbandApi } from '@school-wallet/contract';
import { staffBandApi } from '@school-wallet/contract/staff';
import type { UserCaller } from '../../platform/callers';
import type { TransactionContext } from '../../platform/context';
import type { Router } from '../../platform/http/router';
import { visibleStudent } from '../account/access';
import { managedAccount } from '../account/managed';
import { managedSchool } from '../school/schools';
import {
  activateBand,
  markBandFound,
  reportBandLost,
  requireBandShown,
  resumeBand,
  setBandPin,
  suspendBand,
} from './bands';
import { addSerials, listBands, removeSerial } from './stock';

async function wardShown(
  context: TransactionContext,
  guardian: UserCaller,
  id: string,
  serial: string | null | undefined,
) {
  const ward = await visibleStudent(context, guardian, id);
  await requireBandShown(context, ward, serial);
  return ward;
}

export function wristbandRoutes(router: Router): void {
  router.mutate(wristbandApi.activate, async (context, { caller, params, body }) =>
    activateBand(
      context,
      caller,
      await wardShown(context, caller, params.id, body.replaces),
      body.serial,
      body.pin,
    ),
  );
  router.mutate(wristbandApi.setPin, async (context, { caller, params, body }) =>
    setBandPin(context, caller, await wardShown(context, caller, params.id, body.serial), body.pin),
  );
  const actions = [
    [wristbandApi.suspend, suspendBand],
    [wristbandApi.resume, resumeBand],
    [wristbandApi.lost, reportBandLost],
    [wristbandApi.found, markBandFound],
  ] as const;
  for (const [endpoint, act] of actions) {
    router.mutate(endpoint, async (context, { caller, params, body }) =>
      act(context, caller, await wardShown(context, caller, params.id, body.serial)),
    );
  }

  router.handle(staffBandApi.list, async (context, { caller, params, query }) =>
    listBands(context, (await managedSchool(context, caller, params.id)).id, query),
  );
  router.mutate(staffBandApi.load, async (context, { caller, params, body }) =>
    addSerials(context, (await managedSchool(context, caller, params.id)).id, body.serials),
  );
  router.mutate(staffBandApi.remove, async (context, { caller, params }) =>
    removeSerial(context, (await managedSchool(context, caller, params.id)).id, params.serial),
  );
  router.mutate(staffBandApi.suspend, async (context, { caller, params }) => {
    const student = await managedAccount(context, caller, params.id);
    return suspendBand(context, { fullName: student.school_name }, student);
  });
}
