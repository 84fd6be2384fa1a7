import { startTransition, useCallback, useMemo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// What is drawn changes only when the scroll crosses one of these steps, and
// reaches one step beyond the screen on every side.
const STEP_X = 200;
const STEP_Y = 100;

/** The part of the chart to draw, in pixels. */
export const useVisibleArea = ({ x, y }, body, initial) => {
  const [column, setColumn] = useState(Math.floor(initial.x / STEP_X));
  const [row, setRow] = useState(Math.floor(initial.y / STEP_Y));

  const show = useCallback(step => {
    startTransition(() => {
      setColumn(step.column);
      setRow(step.row);
    });
  }, []);

  useAnimatedReaction(
    () => ({
      column: Math.floor(x.get() / STEP_X),
      row: Math.floor(y.get() / STEP_Y),
    }),
    (step, before) => {
      if (step.column !== before?.column || step.row !== before?.row) {
        scheduleOnRN(show, step);
      }
    },
  );

  return useMemo(
    () => ({
      left: (column - 1) * STEP_X,
      right: (column + 2) * STEP_X + body.width,
      top: (row - 1) * STEP_Y,
      bottom: (row + 2) * STEP_Y + body.height,
    }),
    [body.height, body.width, column, row],
  );
};
