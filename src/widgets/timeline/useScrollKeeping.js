import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { withTiming } from 'react-native-reanimated';
import { clamp } from '#rules/timeline/drag.js';
import { useSteady } from './useSteady';

// Zooming holds the moment this far across the screen in place.
const PIVOT = 1 / 3;

/** The scroll that shows `{unit, laneId}`, the unit `share` of the way across. */
export const offsetOf = ({ unit, share = 0, laneId }, geometry) => {
  const { body, content, layout, unitWidth } = geometry;
  const lane = layout.lanes.find(({ id }) => id === laneId);
  const within = (offset, side) =>
    clamp(offset, 0, Math.max(0, content[side] - body[side]));
  return {
    x: within(unit * unitWidth - body.width * share, 'width'),
    y: within(lane?.top ?? 0, 'height'),
  };
};

/** Keeps the same dates on screen when the axis changes, and offers `ref.show(place)`. Returns a way to uncover a box. */
export const useScrollKeeping = (ref, scroll, geometry) => {
  const { axis, body, content, unitWidth } = geometry;
  const originDay = axis.zoom ? axis.originDay : 0;
  const before = useRef({ originDay, unitWidth, width: body.width });

  useLayoutEffect(() => {
    const old = before.current;
    before.current = { originDay, unitWidth, width: body.width };
    if (old.originDay === originDay && old.unitWidth === unitWidth) return;
    const unit =
      (scroll.x.get() + old.width * PIVOT) / old.unitWidth +
      old.originDay -
      originDay;
    const x = unit * unitWidth - body.width * PIVOT;
    scroll.x.set(clamp(x, 0, Math.max(0, content.width - body.width)));
  }, [body.width, content.width, originDay, scroll, unitWidth]);

  useImperativeHandle(ref, () => ({
    show: place => {
      const { x, y } = offsetOf(place, geometry);
      scroll.x.set(withTiming(x));
      if (place.laneId) scroll.y.set(withTiming(y));
    },
  }));

  // Only what is wholly hidden scrolls in: a press must not move what it is on.
  return useSteady(({ left, right, top, bottom }) => {
    const x = scroll.x.get();
    const y = scroll.y.get();
    const gap = (start, end, offset, size) => {
      if (end <= offset) return start - offset;
      return start >= offset + size
        ? Math.min(start - offset, end - offset - size)
        : 0;
    };
    scroll.by(
      gap(left, right, x, body.width),
      gap(top, bottom, y, body.height),
    );
  });
};
