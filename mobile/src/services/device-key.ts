import { screenLock } from '@/device/screen-lock';
import { saved } from './saved/saved';

/**
 * The server issues a device key at login and accepts it in place of the password at Send and Pay. The app reads
 * it only after the user has passed the phone's screen lock.
 */
export const deviceKey = {
  /** Answers whether the key was kept: a phone with no screen lock keeps none. */
  async keep(key: string): Promise<boolean> {
    if (!(await screenLock.isSet())) return false;
    await saved.deviceKey.write(key);
    return true;
  },

  /** Null when the check fails or is cancelled. */
  unlock: async (prompt: string) => ((await screenLock.check(prompt)) ? saved.deviceKey.read() : null),

  forget: saved.deviceKey.remove,
};
