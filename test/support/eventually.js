import { setTimeout as delay } from 'node:timers/promises';

/** Tries `check` until it stops throwing, and answers what it then answers. */
export const eventually = async (check, limitMs = 60_000) => {
  const deadline = Date.now() + limitMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await delay(100);
    }
  }
};
