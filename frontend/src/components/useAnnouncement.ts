import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ConcealmentContext } from './ConcealmentContext';

/**
 * Speak `message` through the screen reader each time it changes to a non-empty value.
 * Nothing is spoken under the app lock. Live regions are not used, because iOS has none.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const isConcealed = use(ConcealmentContext);
  const announceMessage = useEffectEvent((text: string) => {
    if (!isConcealed) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  });

  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
