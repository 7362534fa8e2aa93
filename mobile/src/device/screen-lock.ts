import * as LocalAuthentication from 'expo-local-authentication';

/** The phone's own PIN, pattern, fingerprint or face check. */
export const screenLock = {
  isSet: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,

  /** Shows the phone's prompt. False when the user fails or cancels it. */
  check: async (promptMessage: string) =>
    (await LocalAuthentication.authenticateAsync({ promptMessage })).success,
};
