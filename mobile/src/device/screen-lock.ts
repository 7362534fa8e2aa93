import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Platform } from 'react-native';

/** Android 9 and 10 throw when one prompt is asked to take both strong biometrics and the PIN. */
const takesPin = () => Platform.OS !== 'android' || ![28, 29].includes(Platform.Version);

/** The phone's own PIN, pattern, fingerprint or face check. A face check by camera alone does not count. */
export const screenLock = {
  async isSet(): Promise<boolean> {
    const level = await getEnrolledLevelAsync();
    return takesPin() ? level !== SecurityLevel.NONE : level === SecurityLevel.BIOMETRIC_STRONG;
  },

  /** Shows the phone's prompt. False when the user fails or cancels it. */
  async check(promptMessage: string): Promise<boolean> {
    const { success } = await authenticateAsync({
      promptMessage,
      biometricsSecurityLevel: 'strong',
      disableDeviceFallback: !takesPin(),
      cancelLabel: 'Cancel',
    });
    return success;
  },
};
