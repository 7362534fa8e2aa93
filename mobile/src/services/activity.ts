import { SECOND_MS, SESSION_IDLE_MS } from '@school-wallet/contract';
import { saved } from './saved/saved';

const SAVE_GAP_MS = 5 * SECOND_MS;

let touchedAt = 0;
let savedAt = 0;

/** When the user last touched the app. It is a timestamp, because timers stop while the phone sleeps. */
export const activity = {
  async load(): Promise<void> {
    touchedAt = savedAt = (await saved.lastTouch.read()) ?? 0;
  },

  touch(): void {
    touchedAt = Date.now();
    if (Math.abs(touchedAt - savedAt) < SAVE_GAP_MS) return;
    savedAt = touchedAt;
    // If this cannot be saved, the next cold start only asks for the password sooner.
    saved.lastTouch.write(touchedAt).catch(() => {});
  },

  /** Every login counts as a touch, so this is true only until the first one. */
  isNewInstall: () => touchedAt === 0,

  /** Also true when the phone's clock was set far back. */
  isIdle: () => Math.abs(Date.now() - touchedAt) >= SESSION_IDLE_MS,
};
