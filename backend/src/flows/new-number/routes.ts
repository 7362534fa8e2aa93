import { accountApi } from '@school-wallet/contract';
import { staffAccountApi, staffSignInApi } from '@school-wallet/contract/staff';
import { lockFamilies } from '../../domain/account/borrowed-numbers';
import { answerInvitation, unlinkGuardian } from '../../domain/account/links';
import { lockOpenAccount, managedAccount } from '../../domain/account/managed';
import type { Router } from '../../platform/http/router';
import { changePhone, takingNumberBack } from './change';

/** The calls that can give an account a new number. */
export function newNumberRoutes(router: Router): void {
  router.mutate(staffSignInApi.changePhone, async (context, { caller, params, body }) => {
    await lockFamilies(context);
    await changePhone(context, await lockOpenAccount(context, caller, params.id), body.phone);
  });
  router.mutate(staffAccountApi.unlink, async (context, { caller, params: { id, guardian_id } }) => {
    const student = await managedAccount(context, caller, id);
    await lockFamilies(context);
    await takingNumberBack(context, guardian_id, () => unlinkGuardian(context, student, guardian_id));
  });
  router.mutate(accountApi.answerInvitation, async (context, { caller, params, body }) => {
    await lockFamilies(context);
    await takingNumberBack(context, caller.id, () =>
      answerInvitation(context, caller, params.id, body.accept),
    );
  });
}
