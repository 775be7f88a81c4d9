import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// iOS has no live regions, so news is spoken this way on both platforms.
// It waits its turn, or a toast would cut off the verdict that appears with it.
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    }
  }, [text]);
}
