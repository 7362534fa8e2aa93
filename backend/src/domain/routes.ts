import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { limitRoutes } from './limits/routes';
import { notificationRoutes } from './notification/routes';
import { purchaseRoutes } from './purchase/routes';
import { recoveryRoutes } from './recovery/routes';
import { rosterRoutes } from './roster/routes';
import { schoolRoutes } from './school/routes';
import { staffRoutes } from './staff/routes';
import { supportRoutes } from './support/routes';
import { topUpRoutes } from './topup/routes';
import { walletRoutes } from './wallet/routes';
import { wristbandRoutes } from './wristband/routes';

export const ROUTES = [
  accountRoutes,
  authRoutes,
  limitRoutes,
  notificationRoutes,
  purchaseRoutes,
  recoveryRoutes,
  rosterRoutes,
  schoolRoutes,
  staffRoutes,
  supportRoutes,
  topUpRoutes,
  walletRoutes,
  wristbandRoutes,
];
