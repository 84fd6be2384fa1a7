import { useRef, useState } from 'react';
import {
  addMarkup,
  eraseMarkup,
  restoreMarkup,
} from '../../data/drawings/actions';
import { attempt } from '../../widgets';

/** Adds and erases markups, and takes this visit's steps back and forth. Each resolves to whether it was stored. */
export const useMarkHistory = drawing => {
  // Read through a ref, so that two quick presses of Undo take two different steps.
  const latest = useRef({ done: [], undone: [] });
  const [history, setHistory] = useState(latest.current);

  const take = async (act, markups, next) => {
    const before = latest.current;
    latest.current = next;
    const isStored = await attempt(() =>
      Promise.all(markups.map(markup => act(drawing, markup))),
    );
    if (!isStored) latest.current = before;
    setHistory(latest.current);
    return isStored;
  };

  const record = (act, step) =>
    take(act, step.markups, {
      done: [...latest.current.done, step],
      undone: [],
    });

  const replay = (from, to, direction) => () => {
    const steps = latest.current[from];
    const step = steps[steps.length - 1];
    if (!step) return;
    take(step[direction], step.markups, {
      [from]: steps.slice(0, -1),
      [to]: [...latest.current[to], step],
    });
  };

  return {
    canUndo: history.done.length > 0,
    canRedo: history.undone.length > 0,
    add: markup =>
      record(addMarkup, {
        markups: [markup],
        back: eraseMarkup,
        again: restoreMarkup,
      }),
    erase: markups =>
      record(eraseMarkup, { markups, back: restoreMarkup, again: eraseMarkup }),
    undo: replay('done', 'undone', 'back'),
    redo: replay('undone', 'done', 'again'),
  };
};
