import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/common';
import { haptics } from '@/device/haptics';
import { useColors } from '@/hooks/common/theme';
import { usePush } from '@/hooks/notification/push';
import type { TabParams } from '@/navigation/routes';
import { useIsGuardian } from '@/store/session';
import { HistoryScreen } from './history/HistoryScreen';
import { GuardianHomeScreen } from './home/GuardianHomeScreen';
import { StudentHomeScreen } from './home/StudentHomeScreen';
import { ProfileScreen } from './profile/ProfileScreen';
import { SupportScreen } from './support/SupportScreen';

const Tab = createBottomTabNavigator<TabParams>();

const ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home',
  History: 'clock',
  Support: 'message-circle',
  Profile: 'user',
};
const BAR_HEIGHT = 58;

export function Tabs() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  usePush();
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: haptics.tick }}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        // Like the platforms' own tab bars, it keeps its size when text is enlarged.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ color }) => <Icon name={ICONS[route.name]} size={22} color={color} />,
      })}
    >
      <Tab.Screen name="Home" component={useIsGuardian() ? GuardianHomeScreen : StudentHomeScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Support" component={SupportScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
