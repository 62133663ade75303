import { useEffect } from 'react';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { PILL_SLIDE_DURATION_MS } from '@/constants/layout';

/**
 * Returns the style of a pill that is one of `slotCount` slots wide and slides to `slotIndex`.
 * Reanimated skips the slide when the system asks for reduced motion.
 */
export function useSlidingPill(slotIndex: number, slotCount: number) {
  const position = useSharedValue(slotIndex);

  useEffect(() => {
    const timing = { duration: PILL_SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) };
    position.set(withTiming(slotIndex, timing));
  }, [position, slotIndex]);

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() * 100}%` }],
  }));

  return [{ position: 'absolute', left: 0, width: `${100 / slotCount}%` } as const, slideStyle];
}
