import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/api/query-client';
import { Logo } from '@/components/auth/Logo';
import { DialogHost } from '@/components/common/DialogHost';
import { KeyboardProvider } from '@/components/common/keyboard';
import { ToastHost } from '@/components/common/ToastHost';
import { useIdleWatch } from '@/hooks/auth/idle-watch';
import { makeStyles } from '@/hooks/common/theme';
import { watchConnection } from '@/services/connection';
import { noteTouch, restoreSession } from '@/services/session';
import { useSession } from '@/store/session';
import { RootNavigator } from './RootNavigator';

export function App() {
  const styles = useStyles();
  const restored = useSession((session) => session.restored);
  const away = useIdleWatch();

  useEffect(() => {
    void restoreSession();
    return watchConnection();
  }, []);

  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <View testID="app" style={styles.app} onTouchStart={noteTouch} onPointerDown={noteTouch}>
            {restored && <RootNavigator />}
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
