import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// iOS has no live regions, so news is spoken this way on both platforms.
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
