import Toast from 'react-native-toast-message';

/** A short message that fades by itself. What the user must act on belongs in a Notice instead. */
export function toast(message: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: message });
}
