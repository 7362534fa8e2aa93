import { SECOND_MS } from '@school-wallet/contract';
import { focusManager } from '@tanstack/react-query';
import { useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';
import { endSessionIfIdle } from '@/services/session';

const CHECK_EVERY_MS = 5 * SECOND_MS;

/** Applies the idle rule while the app runs and when it returns. True while it is not in front. */
export function useIdleWatch(): boolean {
  const [away, setAway] = useState(false);

  useLayoutEffect(() => {
    // A rebuilt root has missed the app's return.
    endSessionIfIdle();
    focusManager.setFocused(AppState.currentState !== 'background');
    const timer = setInterval(endSessionIfIdle, CHECK_EVERY_MS);
    const changes = AppState.addEventListener('change', (state) => {
      endSessionIfIdle();
      // iOS shows the app switcher while the app is only `inactive`.
      setAway(state !== 'active');
      focusManager.setFocused(state !== 'background');
    });
    return () => {
      clearInterval(timer);
      changes.remove();
    };
  }, []);

  return away;
}
