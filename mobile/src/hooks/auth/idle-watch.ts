import { SECOND_MS } from '@school-wallet/contract';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { endSessionIfIdle } from '@/services/session';

const CHECK_EVERY_MS = 5 * SECOND_MS;

/** Applies the idle rule while the app runs and when it returns. True while it is in the background. */
export function useIdleWatch(): boolean {
  const [away, setAway] = useState(false);

  useEffect(() => {
    const timer = setInterval(endSessionIfIdle, CHECK_EVERY_MS);
    const changes = AppState.addEventListener('change', (state) => {
      endSessionIfIdle();
      setAway(state === 'background');
      focusManager.setFocused(state !== 'background');
    });
    return () => {
      clearInterval(timer);
      changes.remove();
    };
  }, []);

  return away;
}
