import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND_MS, SESSION_IDLE_MS } from '@school-wallet/contract';

const STORAGE_KEY = 'last_touch';
const SAVE_GAP_MS = 5 * SECOND_MS;

let touchedAt = 0;
let savedAt = 0;

/** When the user last touched the app. A timestamp, because timers sleep with the phone. */
export const activity = {
  async load(): Promise<void> {
    touchedAt = savedAt = Number(await AsyncStorage.getItem(STORAGE_KEY));
  },

  touch(): void {
    touchedAt = Date.now();
    if (Math.abs(touchedAt - savedAt) < SAVE_GAP_MS) return;
    savedAt = touchedAt;
    // If this cannot be saved, the next cold start only asks for the password sooner.
    AsyncStorage.setItem(STORAGE_KEY, String(touchedAt)).catch(() => {});
  },

  /** Also true when the phone's clock was set far back. */
  isIdle: () => Math.abs(Date.now() - touchedAt) >= SESSION_IDLE_MS,
};
