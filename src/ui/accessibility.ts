import { useEffect, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';

const STACKED_LAYOUT_FONT_SCALE = 1.35;
const MIN_REGULAR_WINDOW_WIDTH = 360;

/** Returns whether text is so large that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= STACKED_LAYOUT_FONT_SCALE;
}

/** Returns whether the window is so narrow that icons must give way to their labels. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
}

export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

/** Makes the screen reader speak `message` whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
