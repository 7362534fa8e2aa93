import * as Haptics from 'expo-haptics';

// A phone with no vibrator rejects the call, and nothing depends on it.
const ignore = () => {};

export const haptics = {
  tick: () => void Haptics.selectionAsync().catch(ignore),
  success: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
};
