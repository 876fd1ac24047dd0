import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers say each new `message`. A live region would not do: iOS has none. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
