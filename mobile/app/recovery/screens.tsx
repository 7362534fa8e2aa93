import { Stack } from '@/navigation/routes';
import { EnterIdScreen } from './EnterIdScreen';
import { FindIdScreen } from './FindIdScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';

export const recoveryScreens = () => (
  <Stack.Group>
    <Stack.Screen name="FindId" component={FindIdScreen} options={{ title: 'Text me my ID' }} />
    <Stack.Screen name="EnterId" component={EnterIdScreen} options={{ title: 'Text me my ID' }} />
    <Stack.Screen
      name="ForgotPassword"
      component={ForgotPasswordScreen}
      options={{ title: 'Forgot password' }}
    />
    <Stack.Screen
      name="ResetPassword"
      component={ResetPasswordScreen}
      options={{ title: 'Reset password' }}
    />
  </Stack.Group>
);
