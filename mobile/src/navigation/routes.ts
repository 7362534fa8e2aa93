import type { NavigatorScreenParams, PathConfigMap } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TicketCategory } from '@school-wallet/contract';

export type TabParams = {
  Home: undefined;
  History: { walletId?: string } | undefined;
  Support: undefined;
  Profile: undefined;
};

/** Params show in the web build's address bar, so they hold ids and never a code or password. */
export type StackParams = {
  Login: { accountId?: string } | undefined;
  SetupPassword: undefined;
  SetupNotifications: undefined;

  FindId: undefined;
  EnterId: undefined;
  ForgotPassword: { accountId?: string } | undefined;
  ResetPassword: { accountId: string } | undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TopUp: { walletId?: string; wardId?: string; retryOf?: string } | undefined;
  TopUpStatus: { topUpId: string };
  Send: { wardId?: string } | undefined;
  Receipt: { transactionId: string; after?: 'paying' };

  WardDetail: { wardId: string };
  LimitsEditor: { wardId: string };
  LimitHistory: { wardId: string };
  Declines: { wardId: string };
  Wristband: { wardId: string };
  ActivateBand: { wardId: string };
  Pay: undefined;

  NewTicket: { reference?: string; category?: TicketCategory } | undefined;
  Ticket: { ticketId: string };
  Notifications: undefined;
  ChangePassword: undefined;
  SavedNumbers: undefined;
};

/** Each screen's address under /app/ in the web build. */
export const PATHS: Required<PathConfigMap<StackParams>> = {
  Login: 'login',
  SetupPassword: 'setup/password',
  SetupNotifications: 'setup/notifications',

  FindId: 'find-id',
  EnterId: 'find-id/sent',
  ForgotPassword: 'forgot',
  ResetPassword: 'forgot/reset',

  Tabs: { screens: { Home: 'home', History: 'history', Support: 'support', Profile: 'profile' } },
  TopUp: 'top-up',
  TopUpStatus: 'top-up/:topUpId',
  Send: 'send',
  Receipt: 'receipts/:transactionId',

  WardDetail: 'wards/:wardId',
  LimitsEditor: 'wards/:wardId/limits',
  LimitHistory: 'wards/:wardId/limit-history',
  Declines: 'wards/:wardId/declines',
  Wristband: 'wards/:wardId/wristband',
  ActivateBand: 'wards/:wardId/wristband/activate',
  Pay: 'pay',

  NewTicket: 'support/new',
  Ticket: 'support/tickets/:ticketId',
  Notifications: 'notifications',
  ChangePassword: 'profile/password',
  SavedNumbers: 'profile/numbers',
};

export const Stack = createNativeStackNavigator<StackParams>();

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation()
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
