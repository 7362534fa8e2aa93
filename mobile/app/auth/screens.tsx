import { Stack } from '@/navigation/routes';
import { LoginScreen } from './LoginScreen';
import { SetupNotificationsScreen } from './SetupNotificationsScreen';
import { SetupPasswordScreen } from './SetupPasswordScreen';

export const loginScreens = () => (
  <Stack.Screen name="Login" component={LoginScreen} options={{ headerShown: false, title: 'Log in' }} />
);

const SETUP = { headerShown: false, title: 'Set up' };

/** One step at a time is registered, so there is no way around it. */
export const setupScreens = (step: 'password' | 'notifications') =>
  step === 'password' ? (
    <Stack.Screen name="SetupPassword" component={SetupPasswordScreen} options={SETUP} />
  ) : (
    <Stack.Screen name="SetupNotifications" component={SetupNotificationsScreen} options={SETUP} />
  );
