import * as LocalAuthentication from 'expo-local-authentication';
import { secureStorage } from './secure-storage';

const NAME = 'device_key';

const hasScreenLock = async () =>
  (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE;

/** The session's stand-in for the password at Send and Pay, released only by the phone's own lock. */
export const deviceKey = {
  /** Answers whether the key was kept: a phone with no screen lock keeps none. */
  async keep(key: string): Promise<boolean> {
    if (!(await hasScreenLock())) return false;
    await secureStorage.write(NAME, key);
    return true;
  },

  /** Null when the check fails or is cancelled. */
  async unlock(promptMessage: string): Promise<string | null> {
    const { success } = await LocalAuthentication.authenticateAsync({ promptMessage });
    return success ? secureStorage.read(NAME) : null;
  },

  forget: () => secureStorage.remove(NAME),
};
