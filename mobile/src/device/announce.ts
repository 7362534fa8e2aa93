import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read words as they appear. Android and browsers do that for `aria-live`, which iOS ignores. */
export function useAnnouncement(...parts: (string | undefined)[]): void {
  const words = parts.filter(Boolean).join('. ');
  useEffect(() => {
    if (words && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  }, [words]);
}
