import { accountRoutes } from '../domain/account/routes';
import { auditStaffChange } from '../domain/audit/events';
import { findPushTokens } from '../domain/auth/push-tokens';
import { recoveryRoutes } from '../domain/auth/recovery/routes';
import { authRoutes } from '../domain/auth/routes';
import { findSessions } from '../domain/auth/session-lookup';
import { sessionOwnerOf } from '../domain/auth/sessions';
import { ledgerRoutes } from '../domain/ledger/routes';
import { limitRoutes } from '../domain/limits/routes';
import { merchantRoutes } from '../domain/merchant/routes';
import { findTills } from '../domain/merchant/tills';
import { notificationRoutes } from '../domain/notification/routes';
import { schoolRoutes } from '../domain/school/routes';
import { supportRoutes } from '../domain/support/routes';
import { topUpRoutes } from '../domain/topup/routes';
import { wristbandRoutes } from '../domain/wristband/routes';
import { closingRoutes } from '../flows/closing/routes';
import { issuingRoutes } from '../flows/issuing/routes';
import { missingBandRoutes } from '../flows/missing-band/routes';
import { newNumberRoutes } from '../flows/new-number/routes';
import { payoutRoutes } from '../flows/payout/routes';
import { policyRoutes } from '../flows/policy/routes';
import { purchaseRoutes } from '../flows/purchase/routes';
import { rosterRoutes } from '../flows/roster/routes';
import { transferRoutes } from '../flows/transfer/routes';
import type { Context } from '../platform/context';
import { createIdentifier } from '../platform/http/authenticate';
import type { ServerOptions } from '../platform/http/server';
import { settleRoutes } from '../platform/idempotency/routes';
import { reportRoutes } from '../reports/routes';

/** The routes that both modes have, in the order of their layers. */
export const ROUTES = [
  settleRoutes,

  notificationRoutes,
  schoolRoutes,
  accountRoutes,
  ledgerRoutes,
  authRoutes,
  recoveryRoutes,
  merchantRoutes,
  wristbandRoutes,
  limitRoutes,
  supportRoutes,
  topUpRoutes,

  closingRoutes,
  issuingRoutes,
  missingBandRoutes,
  newNumberRoutes,
  payoutRoutes,
  policyRoutes,
  purchaseRoutes,
  rosterRoutes,
  transferRoutes,

  reportRoutes,
];

export const routerHooks = (context: Context): ServerOptions['hooks'] => ({
  sessionOwnerOf: (token) => sessionOwnerOf(context, token),
  identify: createIdentifier(context, {
    sessions: findSessions,
    tills: findTills,
    pushTokens: findPushTokens,
  }),
  auditStaffChange,
});
