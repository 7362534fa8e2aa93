import { authApi } from '@school-wallet/contract';
import { staffSessionApi } from '@school-wallet/contract/staff';
import type { Router } from '../../common/router';
import { schoolsOf } from '../school/schools';
import { changePassword, preparePasswordChange } from './change-password';
import { logInStaff, logInUser } from './login';
import { endSession, refreshSession } from './sessions';

export function authRoutes(router: Router): void {
  router.handle(authApi.login, (context, { body }) => logInUser(context, body.account_id, body.password));
  router.handle(authApi.refresh, (context, { body }) => refreshSession(context, body.refresh_token));
  router.handle(authApi.logout, (context, { caller }) => endSession(context, caller.sessionId));
  router.prepareAndMutate(
    authApi.changePassword,
    (context, { caller, body }) =>
      preparePasswordChange(context, caller, body.current_password, body.new_password),
    (context, { caller }, change) => changePassword(context, caller, change),
  );

  router.handle(staffSessionApi.login, (context, { body }) =>
    logInStaff(context, body.username, body.password),
  );
  router.handle(staffSessionApi.logout, (context, { caller }) => endSession(context, caller.sessionId));
  router.handle(staffSessionApi.me, async (context, { caller }) => ({
    id: caller.id,
    username: caller.username,
    role: caller.role,
    schools: await schoolsOf(context, caller),
  }));
}
