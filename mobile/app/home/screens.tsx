import type { Role } from '@school-wallet/contract';
import { Stack } from '@/navigation/routes';
import { SendScreen } from './SendScreen';
import { TopUpScreen } from './TopUpScreen';
import { TopUpStatusScreen } from './TopUpStatusScreen';

export const homeScreens = (role: Role) =>
  role === 'guardian' && (
    <Stack.Group>
      <Stack.Screen name="TopUp" component={TopUpScreen} options={{ title: 'Top up' }} />
      <Stack.Screen name="TopUpStatus" component={TopUpStatusScreen} options={{ title: 'Top up' }} />
      <Stack.Screen name="Send" component={SendScreen} options={{ title: 'Send to ward' }} />
    </Stack.Group>
  );
