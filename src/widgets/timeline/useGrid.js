import { useLayoutEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';

export const barBox = (lane, bar, { layout, unitWidth, minBarWidth }) => {
  const left = bar.start * unitWidth;
  const top = lane.top + layout.padding + bar.row * layout.rowHeight;
  return {
    left,
    right: Math.max(bar.end * unitWidth, left + minBarWidth),
    top,
    bottom: top + layout.rowHeight,
  };
};

const useShared = value => {
  const shared = useSharedValue(value);
  useLayoutEffect(() => shared.set(value), [shared, value]);
  return shared;
};

/** What gestures need to know of the chart, copied to where they run. */
export const useGrid = (geometry, visibleLanes) => {
  const { axis, layout, unitWidth } = geometry;

  const grid = useMemo(
    () => ({
      unitWidth,
      length: axis.length,
      snap: axis.snap,
      tops: layout.tops,
      families: layout.lanes.map(lane => lane.family ?? null),
      open: layout.lanes.map(lane => Boolean(lane.open)),
    }),
    [axis, layout, unitWidth],
  );

  const targets = useMemo(
    () =>
      visibleLanes.flatMap(lane =>
        lane.bars.map(bar => ({
          ...barBox(lane, bar, geometry),
          lane: lane.index,
          bar: bar.id,
          start: bar.start,
          end: bar.end,
          canMove: bar.canMove,
          canResizeStart: bar.canResizeStart,
          canResizeEnd: bar.canResizeEnd,
        })),
      ),
    [geometry, visibleLanes],
  );

  return { grid: useShared(grid), targets: useShared(targets) };
};
