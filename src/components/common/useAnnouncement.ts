import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` to the screen reader whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
