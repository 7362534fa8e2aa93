import type { Role } from '@school-wallet/contract';
import { Stack } from '@/navigation/routes';
import { ChangePasswordScreen } from './ChangePasswordScreen';

export const profileScreens = (_role: Role) => (
  <Stack.Group>
    <Stack.Screen
      name="ChangePassword"
      component={ChangePasswordScreen}
      options={{ title: 'Change password' }}
    />
  </Stack.Group>
);
