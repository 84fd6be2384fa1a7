import { useRef, useState } from 'react';
import {
  addMarkup,
  calibrate,
  eraseMarkup,
  restoreMarkup,
  restoreScale,
} from '../../data/drawings/actions';
import { attempt } from '../../widgets';

/** Adds and erases markups, sets the scale, and takes this visit's steps back and forth. Each resolves to whether it was stored. */
export const useMarkHistory = drawing => {
  // Read through a ref, so that two quick presses of Undo take two different steps.
  const latest = useRef({ done: [], undone: [] });
  const [history, setHistory] = useState(latest.current);

  const take = async (act, next) => {
    const before = latest.current;
    latest.current = next;
    const isStored = await attempt(act);
    if (!isStored) latest.current = before;
    setHistory(latest.current);
    return isStored;
  };

  const record = (act, back, again = act) =>
    take(act, { done: [...latest.current.done, { back, again }], undone: [] });

  const replay = (from, to, direction) => () => {
    const steps = latest.current[from];
    const step = steps[steps.length - 1];
    if (!step) return;
    take(step[direction], {
      [from]: steps.slice(0, -1),
      [to]: [...latest.current[to], step],
    });
  };

  const toEach = (act, markups) => () =>
    Promise.all(markups.map(markup => act(drawing, markup)));

  return {
    canUndo: history.done.length > 0,
    canRedo: history.undone.length > 0,
    add: markup =>
      record(
        toEach(addMarkup, [markup]),
        toEach(eraseMarkup, [markup]),
        toEach(restoreMarkup, [markup]),
      ),
    erase: markups =>
      record(toEach(eraseMarkup, markups), toEach(restoreMarkup, markups)),
    // Both ways hold this version of the drawing, so neither overruns a scale that someone sets later.
    calibrate: (points, mm) =>
      record(
        () => calibrate(drawing, points, mm),
        () => restoreScale(drawing),
      ),
    undo: replay('done', 'undone', 'back'),
    redo: replay('undone', 'done', 'again'),
  };
};
