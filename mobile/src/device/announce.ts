import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read words as they appear. Android and browsers do that for `aria-live`, which iOS ignores. */
export function useAnnouncement(...parts: (string | undefined)[]): void {
  const words = parts.filter(Boolean).join('. ');
  const screen = use(NavigationContext);
  useEffect(() => {
    // Other tabs, and screens further down the stack, stay mounted.
    if (screen?.isFocused() === false) return;
    if (words && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  }, [words, screen]);
}
