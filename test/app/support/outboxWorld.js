// The outbox engine in a made-up world: storage that outlives the app, a clock
// moved by hand, and a server that keeps each idempotency key once per user.
import { createOutbox } from '../../../src/data/outbox/engine';

export const apiError = (status, body = {}) =>
  Object.assign(new Error(`Answered ${status}`), { status, body });

/** Lets every promise that can settle do so. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

const createStorage = () => {
  const values = new Map();
  return {
    values,
    entries: async prefix =>
      [...values]
        .filter(([key]) => key.startsWith(prefix))
        .map(([key, text]) => [key, JSON.parse(text)]),
    set: async (key, value) => values.set(key, JSON.stringify(value)),
    remove: async key => values.delete(key),
  };
};

const createClock = () => {
  const timers = new Set();
  let now = 1_000_000;
  return {
    now: () => now,
    setTimeout: (work, ms) => {
      const timer = { work, at: now + ms };
      timers.add(timer);
      return timer;
    },
    clearTimeout: timer => timers.delete(timer),
    advance: async ms => {
      now += ms;
      for (const timer of [...timers].filter(({ at }) => at <= now)) {
        timers.delete(timer);
        timer.work();
      }
      await settle();
    },
  };
};

const forever = () => new Promise(() => {});

export const createWorld = () => {
  const storage = createStorage();
  const clock = createClock();
  const usedKeys = new Set();
  const held = [];
  let ids = 0;
  let app = { alive: false };

  const world = {
    storage,
    clock,
    files: new Set(),
    /** Every write that the server made: `{user, what}`. */
    writes: [],
    attempts: 0,
    /** What happens to the next requests: 'ok', 'drop', 'hold' or an error. */
    faults: [],
    user: null,
    online: true,
    outbox: null,
  };

  const call = async (what, { signal, headers }) => {
    if (signal.aborted || !world.online) throw apiError(0);
    world.attempts += 1;
    const fault = world.faults.shift();
    if (fault instanceof Error) throw fault;
    const key = `${world.user} ${headers['Idempotency-Key']}`;
    if (!usedKeys.has(key)) world.writes.push({ user: world.user, what });
    usedKeys.add(key);
    if (fault === 'drop') throw apiError(0);
    if (fault === 'hold') await new Promise(resolve => held.push(resolve));
  };

  const kindsFor = whileAlive => ({
    shot: {
      creates: true,
      send: async ({ subject }, request) => {
        if (!world.files.has(subject)) throw new Error('The file is gone.');
        await whileAlive(call)(`file ${subject}`, request('file'));
        await whileAlive(call)(`photo ${subject}`, request());
      },
      release: whileAlive(({ subject }) => world.files.delete(subject)),
    },
    edit: {
      send: ({ subject, payload }, request) =>
        whileAlive(call)(`edit ${subject} ${payload.value}`, request()),
      rebase: (payload, current) => ({
        value: `${payload.value} over ${current.value}`,
      }),
    },
  });

  const open = async user => {
    const launched = app;
    // A killed app does nothing more, whatever it was waiting for.
    const whileAlive =
      work =>
      (...args) =>
        launched.alive ? work(...args) : forever();
    world.user = user;
    world.outbox = createOutbox({
      owner: user,
      storage: {
        entries: storage.entries,
        set: whileAlive((...args) => storage.set(...args)),
        remove: whileAlive(storage.remove),
      },
      kinds: kindsFor(whileAlive),
      clock,
      newId: () => `id-${(ids += 1)}`,
      lock: work => work(),
      onChange: () => {},
      onWrite: () => {},
    });
    await world.outbox.load();
    world.outbox.setOnline(world.online);
    await settle();
  };

  const add = async item => {
    await world.outbox.add(item);
    await settle();
  };

  return Object.assign(world, {
    /** Kills the app, if it runs, and starts it signed in as `user`. */
    launch: user => {
      app.alive = false;
      app = { alive: true };
      return open(user);
    },
    switchUser: user => {
      world.outbox.stop();
      return open(user);
    },
    setOnline: async online => {
      world.online = online;
      world.outbox.setOnline(online);
      await settle();
    },
    answerHeld: async () => {
      held.splice(0).forEach(answer => answer());
      await settle();
    },
    shoot: subject => {
      world.files.add(subject);
      return add({ kind: 'shot', subject, payload: {} });
    },
    edit: (subject, value, needs) =>
      add({ kind: 'edit', subject, needs, payload: { value } }),
    states: () => world.outbox.items().map(item => item.state),
    written: () => world.writes.map(({ what }) => what),
  });
};
