import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { typography } from '@/constants/theme';
import { useColors, useScheme } from '@/hooks/common/theme';
import { BACK_ICON } from '@/navigation/back-icon';
import { navigationRef } from '@/navigation/navigation-ref';
import { PATHS, Stack, type StackParams } from '@/navigation/routes';
import { resumeRecovery } from '@/services/recovery';
import { useAccount, type Account } from '@/store/session';
import { loginScreens, setupScreens } from './auth/screens';
import { historyScreens } from './history/screens';
import { homeScreens } from './home/screens';
import { profileScreens } from './profile/screens';
import { recoveryScreens } from './recovery/screens';
import { supportScreens } from './support/screens';
import { Tabs } from './Tabs';
import { wardScreens } from './ward/screens';

// Off by default on the web, where the tabs not shown would stay reachable by keyboard.
if (Platform.OS === 'web') enableScreens();

const system = (fontWeight: '400' | '500' | '600' | '700') => ({ fontFamily: 'System', fontWeight });
const FONTS = { regular: system('400'), medium: system('500'), bold: system('600'), heavy: system('700') };

function screensFor(account: Account | null) {
  if (!account)
    return (
      <>
        {loginScreens()}
        {recoveryScreens()}
      </>
    );
  if (account.setup) return setupScreens(account.setup);
  return (
    <>
      <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false, title: 'Home' }} />
      {homeScreens(account.role)}
      {wardScreens(account.role)}
      {historyScreens()}
      {supportScreens()}
      {profileScreens(account.role)}
    </>
  );
}

export function RootNavigator() {
  const account = useAccount();
  const colors = useColors();
  const theme = {
    fonts: FONTS,
    dark: useScheme() === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.dangerFill,
    },
  };
  const linking: LinkingOptions<StackParams> = {
    // On a phone, no other app may open a payment form with its own values.
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: { path: 'app', initialRouteName: account ? 'Tabs' : 'Login', screens: PATHS },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={resumeRecovery}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: (options, route) => `${options?.title ?? route?.name} · School Wallet` }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShadowVisible: false,
          headerBackIcon: BACK_ICON,
          headerBackButtonDisplayMode: 'minimal',
          headerStyle: { backgroundColor: colors.page },
          headerTintColor: colors.text,
          headerTitleStyle: {
            fontSize: typography.heading.fontSize,
            fontWeight: typography.heading.fontWeight,
          },
        }}
      >
        {screensFor(account)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
