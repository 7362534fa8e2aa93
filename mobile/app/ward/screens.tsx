import type { Role } from '@school-wallet/contract';
import { Stack } from '@/navigation/routes';
import { ActivateBandScreen } from './ActivateBandScreen';
import { DeclinesScreen } from './DeclinesScreen';
import { LimitHistoryScreen } from './LimitHistoryScreen';
import { LimitsEditorScreen } from './LimitsEditorScreen';
import { PayScreen } from './PayScreen';
import { WardDetailScreen } from './WardDetailScreen';
import { WristbandScreen } from './WristbandScreen';

export const wardScreens = (role: Role) => (
  <Stack.Group>
    {role === 'guardian' ? (
      <>
        <Stack.Screen name="WardDetail" component={WardDetailScreen} options={{ title: 'Ward' }} />
        <Stack.Screen name="LimitsEditor" component={LimitsEditorScreen} options={{ title: 'Limits' }} />
        <Stack.Screen name="Wristband" component={WristbandScreen} options={{ title: 'Wristband' }} />
        <Stack.Screen name="ActivateBand" component={ActivateBandScreen} options={{ title: 'New band' }} />
      </>
    ) : (
      <Stack.Screen name="Pay" component={PayScreen} options={{ title: 'Pay' }} />
    )}
    <Stack.Screen
      name="LimitHistory"
      component={LimitHistoryScreen}
      options={{ title: 'History of changes' }}
    />
    <Stack.Screen name="Declines" component={DeclinesScreen} options={{ title: 'Declined attempts' }} />
  </Stack.Group>
);
