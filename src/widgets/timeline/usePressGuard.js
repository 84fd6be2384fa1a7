import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';

const CLICK_AFTER_DRAG_MS = 250;

/** A browser still sends a click to what a drag began on; this tells it from a real press. */
export const usePressGuard = () => {
  const blockedUntil = useSharedValue(0);
  return useMemo(() => {
    const reset = () => {
      'worklet';
      blockedUntil.set(0);
    };
    const block = () => {
      'worklet';
      blockedUntil.set(Infinity);
    };
    const release = () => {
      'worklet';
      if (blockedUntil.get() > 0) {
        blockedUntil.set(Date.now() + CLICK_AFTER_DRAG_MS);
      }
    };
    const allows = () => {
      'worklet';
      return Date.now() >= blockedUntil.get();
    };
    return { reset, block, release, allows };
  }, [blockedUntil]);
};
