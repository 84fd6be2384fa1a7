import { useEffect, useMemo } from 'react';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { edgeSpeed, landingOf, sameLanding } from '#rules/timeline/drag.js';

const SLOP = 6;
const LONGEST_FRAME_MS = 50;

/**
 * One drag as it runs beside React, which hears only of its start and its end.
 * Points are pixels from the top left of the chart's body as it shows on screen.
 */
export const useDrag = ({ grid, scroll, body, hold }) => {
  const { moving, lift, drop } = hold;
  const grab = useSharedValue(null);
  const pointer = useSharedValue(null);
  const landing = useSharedValue(null);

  const { width, height } = body;
  const drag = useMemo(() => {
    const follow = point => {
      'worklet';
      const taken = grab.get();
      const outside = point.y < 0 || point.y > height;
      const next =
        taken.mode === 'place' && outside
          ? null
          : landingOf(grid.get(), taken, {
              x: point.x + scroll.x.get(),
              y: point.y + scroll.y.get(),
            });
      pointer.set(point);
      if (!sameLanding(next, landing.get())) landing.set(next);
    };
    const start = (taken, point, item) => {
      'worklet';
      grab.set({ ...taken, from: point });
      follow(point);
      scheduleOnRN(lift, taken, item);
    };
    const finish = completed => {
      'worklet';
      const { from } = grab.get();
      const { x, y } = pointer.get();
      const stayed = Math.hypot(x - from.x, y - from.y) < SLOP;
      pointer.set(null);
      scheduleOnRN(drop, completed ? landing.get() : null, stayed);
    };
    return { grab, pointer, landing, start, follow, finish };
  }, [drop, grab, grid, height, landing, lift, pointer, scroll]);

  const { follow } = drag;
  const edgeScrolling = useFrameCallback(frame => {
    const point = pointer.get();
    if (!point) return;
    const { from, mode, lane } = grab.get();
    const fromTray = mode === 'place';
    if (fromTray && point.y > height) return;
    const changesLane =
      fromTray || (mode === 'move' && grid.get().families[lane]);
    const time = Math.min(frame.timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS);
    const dx = fromTray ? 0 : edgeSpeed(point.x, from.x, width) * time;
    const dy = changesLane
      ? edgeSpeed(point.y, fromTray ? height / 2 : from.y, height) * time
      : 0;
    if (dx === 0 && dy === 0) return;
    scroll.by(dx, dy);
    follow(point);
  }, false);

  useEffect(() => edgeScrolling.setActive(moving), [edgeScrolling, moving]);

  const idle = !hold.held;
  useEffect(() => {
    if (idle && !pointer.get()) landing.set(null);
  }, [idle, landing, pointer]);

  return drag;
};
