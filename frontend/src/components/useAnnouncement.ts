import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Speak `message` through the screen reader each time it changes to a non-empty value.
 * Live regions are not used, because iOS has none.
 */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
