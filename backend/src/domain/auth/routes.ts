import { authApi, pushApi } from '@school-wallet/contract';
import { staffSessionApi, staffSignInApi } from '@school-wallet/contract/staff';
import type { Router } from '../../platform/http/router';
import { lockOpenAccount } from '../account/managed';
import { newsSince } from '../notification/inbox';
import { managedSchool, schoolsOf } from '../school/schools';
import { changePassword, changeUserPassword, preparePasswordChange } from './change-password';
import { logInStaff, logInUser } from './login';
import { issuePassword } from './passwords';
import { endPushToken, issuePushToken } from './push-tokens';
import { countUnused, prepareUnusedSlips, reissuePassword, reissueUnusedSlips } from './reissue';
import { endSession, refreshSession } from './sessions';

export function authRoutes(router: Router): void {
  router.handle(authApi.login, (context, { body }) => logInUser(context, body));
  router.handle(authApi.refresh, (context, { body }) => refreshSession(context, body.refresh_token));
  router.handle(authApi.logout, async (context, { caller }) => {
    await endSession(context, caller.sessionId);
    await endPushToken(context, caller.deviceId);
  });
  router.prepareAndMutate(
    authApi.changePassword,
    (context, { caller, body }) =>
      preparePasswordChange(context, caller, body.current_password, body.new_password),
    (context, { caller }, change) => changeUserPassword(context, caller, change),
  );

  router.handle(pushApi.register, async (context, { caller }) => ({
    push_token: await issuePushToken(context, caller),
    after: (await newsSince(context, caller.id)).after,
  }));
  router.handle(pushApi.messages, (context, { caller, query }) =>
    newsSince(context, caller.userId, query.after),
  );
  router.handle(pushApi.unregister, (context, { caller }) => endPushToken(context, caller.id));

  router.handle(staffSessionApi.login, (context, { body }) => logInStaff(context, body));
  router.handle(staffSessionApi.logout, (context, { caller }) => endSession(context, caller.sessionId));
  router.prepareAndMutate(
    staffSessionApi.changePassword,
    (context, { caller, body }) =>
      preparePasswordChange(context, caller, body.current_password, body.new_password),
    (context, { caller }, change) => changePassword(context, caller, change),
  );
  router.handle(staffSessionApi.me, async (context, { caller }) => ({
    id: caller.id,
    username: caller.username,
    role: caller.role,
    schools: await schoolsOf(context, caller),
  }));

  router.prepareAndMutate(
    staffSignInApi.reissue,
    issuePassword,
    async (context, { caller, params, body }, temporary) =>
      reissuePassword(context, await lockOpenAccount(context, caller, params.id), temporary, body),
  );
  router.handle(staffSignInApi.countUnused, async (context, { caller, params }) =>
    countUnused(context, (await managedSchool(context, caller, params.id)).id),
  );
  router.prepareAndMutate(
    staffSignInApi.reissueUnused,
    async (context, { caller, params, body }) =>
      prepareUnusedSlips(context, (await managedSchool(context, caller, params.id)).id, body.cursor),
    (context, { caller, params }, prepared) => reissueUnusedSlips(context, caller, params.id, prepared),
  );
}
