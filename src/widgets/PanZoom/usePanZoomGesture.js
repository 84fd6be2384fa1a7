import { useMemo } from 'react';
import { Gesture, State } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { panned, toContent, zoomed } from './camera';

// A press that lifts without moving never becomes a drag.
const NEVER_MOVED = State.FAILED;

// Read from the touches because, in the browser, the library's own pinch gives
// its focal point in window coordinates and on phones in the view's.
const spanOf = ([first, second]) => {
  'worklet';
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    gap: Math.max(Math.hypot(first.x - second.x, first.y - second.y), 1),
  };
};

/** One finger drags what `grab` claims, or else pans. Two pinch and pan, or do as `grab.pinch` says. */
export const usePanZoomGesture = ({ camera, bounds, mode }, grab, testID) => {
  const lastPoint = useSharedValue(null);
  const lastSpan = useSharedValue(null);

  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testID)
        .minDistance(1)
        .shouldCancelWhenOutside(false)
        .onBegin(({ x, y }) => {
          'worklet';
          if (mode.value === 'pinch') return;
          lastPoint.value = { x, y };
          const point = toContent(camera.value, { x, y });
          mode.value = grab?.begin(point) ? 'grab' : 'pan';
        })
        .onTouchesDown(({ numberOfTouches, allTouches }) => {
          'worklet';
          if (numberOfTouches < 2) return;
          if (mode.value === 'grab') grab.end(false);
          mode.value = 'pinch';
          lastSpan.value = numberOfTouches === 2 ? spanOf(allTouches) : null;
        })
        .onTouchesMove(({ numberOfTouches, allTouches }) => {
          'worklet';
          if (mode.value !== 'pinch') return;
          const from = lastSpan.value;
          const to = numberOfTouches === 2 ? spanOf(allTouches) : null;
          lastSpan.value = to;
          if (!from || !to) return;
          const factor = to.gap / from.gap;
          const seen = camera.value;
          if (grab?.pinch) {
            grab.pinch(factor, toContent(seen, from), toContent(seen, to));
          } else {
            camera.value = zoomed(seen, bounds, factor, from, to);
          }
        })
        .onUpdate(({ x, y }) => {
          'worklet';
          if (mode.value === 'grab') {
            grab.move(toContent(camera.value, { x, y }));
          } else if (mode.value === 'pan') {
            const from = lastPoint.value;
            lastPoint.value = { x, y };
            camera.value = panned(camera.value, bounds, x - from.x, y - from.y);
          }
        })
        .onFinalize(({ state }, finished) => {
          'worklet';
          if (mode.value === 'grab') grab.end(finished, state === NEVER_MOVED);
          // An even pinch never moves its centre, so the library counts it as failed.
          if (mode.value === 'pinch' && grab?.pinch) grab.end(true);
          mode.value = 'idle';
        }),
    [bounds, camera, grab, lastPoint, lastSpan, mode, testID],
  );
};
