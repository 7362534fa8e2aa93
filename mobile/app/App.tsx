import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Logo } from '@/components/auth/Logo';
import { DialogHost } from '@/components/common/DialogHost';
import { KeyboardProvider } from '@/components/common/keyboard';
import { LayerHost } from '@/components/common/Layer';
import { ToastHost } from '@/components/common/ToastHost';
import { useIdleWatch } from '@/hooks/auth/idle-watch';
import { useStartUp } from '@/hooks/common/start-up';
import { makeStyles } from '@/hooks/common/theme';
import { noteTouch } from '@/services/session';
import { RootNavigator } from './RootNavigator';

const SIGNS_OF_USE = {
  onTouchStart: noteTouch,
  onPointerDown: noteTouch,
  // TalkBack's press is a click with no touch, and a keyboard in a browser gives neither.
  onClickCapture: noteTouch,
  onKeyDownCapture: noteTouch,
};

export function App() {
  const styles = useStyles();
  const { restored, queryClient } = useStartUp();
  const away = useIdleWatch();

  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <View testID="app" style={styles.app} {...SIGNS_OF_USE}>
            <LayerHost>{restored && <RootNavigator />}</LayerHost>
            <DialogHost />
            <ToastHost />
            {/* Covers balances while away, so that none shows before the idle rule has been applied. */}
            {(away || !restored) && (
              <View testID="cover" style={[StyleSheet.absoluteFill, styles.cover]}>
                <Logo size={96} />
              </View>
            )}
          </View>
          <StatusBar style="auto" />
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

const useStyles = makeStyles((colors) => ({
  app: { flex: 1, backgroundColor: colors.page },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
