// iOS ignores a request to open or close a modal while another is opening or
// closing, or beside one that is open. The picker then never shows, or an
// unseen sheet freezes the app.
import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

const MUST_WAIT = Platform.OS === 'ios';
const SETTLE_MS = 150;

const waiting = new Set();
let openCount = 0;
let settledAt = 0;
let timer;

const openNext = () => {
  const next = [...waiting].find(({ depth }) => depth === openCount);
  if (!next) return;
  waiting.delete(next);
  next.open();
  moved(1);
};

const openWhenSettled = () => {
  clearTimeout(timer);
  timer = setTimeout(openNext, Math.max(settledAt - performance.now(), 0));
};

const moved = change => {
  openCount += change;
  settledAt = performance.now() + SETTLE_MS;
  openWhenSettled();
};

/** Resolves once a sheet that was told to close just now has gone. */
export const afterModalCloses = () =>
  new Promise(resolve =>
    MUST_WAIT ? setTimeout(resolve, SETTLE_MS) : resolve(),
  );

/** Whether a sheet that lies inside `depth` others may open yet. */
export const useModalTurn = depth => {
  const [hasTurn, setHasTurn] = useState(!MUST_WAIT);
  useEffect(() => {
    // A sheet makes room only for a keyboard that opens after it.
    Keyboard.dismiss();
    if (!MUST_WAIT) return;
    const turn = { depth, open: () => setHasTurn(true) };
    waiting.add(turn);
    openWhenSettled();
    return () => {
      if (!waiting.delete(turn)) moved(-1);
    };
  }, [depth]);
  return hasTurn;
};
