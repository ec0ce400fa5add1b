import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` when it appears or changes. Live regions do this on Android only. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
