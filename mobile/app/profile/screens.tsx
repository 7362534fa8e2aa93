import type { Role } from '@school-wallet/contract';
import { Stack } from '@/navigation/routes';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { NotificationsScreen } from './NotificationsScreen';
import { SavedNumbersScreen } from './SavedNumbersScreen';

export const profileScreens = (role: Role) => (
  <Stack.Group>
    <Stack.Screen
      name="ChangePassword"
      component={ChangePasswordScreen}
      options={{ title: 'Change password' }}
    />
    <Stack.Screen name="Notifications" component={NotificationsScreen} options={{ title: 'Notifications' }} />
    {role === 'guardian' && (
      <Stack.Screen name="SavedNumbers" component={SavedNumbersScreen} options={{ title: 'MoMo numbers' }} />
    )}
  </Stack.Group>
);
