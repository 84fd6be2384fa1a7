// Lays the work that remains out from today, and finds the task that costs the most time.
import {
  dayAllowedBy,
  dayUntil,
  isBroken,
  isFinished,
  isMilestone,
  isStarted,
} from './scheduling.js';

const asItWent = ({ task }, calendar) => {
  const last = dayUntil(calendar, task.actual_finish);
  return { first: Math.min(calendar.indexOf(task.actual_start), last), last };
};

const asItIsGoing = (step, calendar, todayDay) => {
  const { duration_days, idle_days = 0, progress, actual_start } = step.task;
  const remaining = Math.max(
    1,
    Math.ceil((duration_days * (100 - progress)) / 100),
  );
  const soonest = todayDay + remaining - 1;
  // Idle days still lie ahead only as far as the plan has room for them.
  const last = Math.max(soonest, Math.min(step.last, soonest + idle_days));
  return { first: Math.min(calendar.indexOf(actual_start), last), last };
};

const asItCanGo = (step, outlooks, todayDay) => {
  let first = Math.max(todayDay, step.floor);
  let driver = null;
  for (const link of step.links) {
    // Pinning a task against a link overrules that link.
    if (isBroken(link, step)) continue;
    const allowed = dayAllowedBy(link, step, outlooks.get(link.from));
    if (allowed >= first) [first, driver] = [allowed, link.from];
  }
  return { first, last: first + step.length - 1, driver };
};

/** The `first` and `last` day that each step can now expect, and the step that drives it. */
export const forecastSteps = (steps, { calendar, today }) => {
  const todayDay = calendar.indexOf(today);
  const outlooks = new Map();
  for (const step of steps) {
    if (isFinished(step.task)) outlooks.set(step, asItWent(step, calendar));
    else if (isStarted(step.task))
      outlooks.set(step, asItIsGoing(step, calendar, todayDay));
    else outlooks.set(step, asItCanGo(step, outlooks, todayDay));
  }
  return outlooks;
};

const lossesOf = (step, outlooks) => {
  const { task } = step;
  const { last, driver } = outlooks.get(step);
  const delay = last - step.last;
  const inherited = driver
    ? Math.max(0, outlooks.get(driver).last - driver.last)
    : 0;
  const lateReason = isFinished(task)
    ? 'finished_late'
    : isStarted(task)
      ? 'behind'
      : 'not_started';
  const grown = isMilestone(task)
    ? 0
    : step.length - (task.estimate_days ?? task.duration_days);
  return [
    { task, days: delay - inherited, reason: lateReason },
    { task, days: grown, reason: 'longer' },
    { task, days: step.first - step.unheld, reason: 'held' },
  ];
};

/** The task that loses most days along the chain that ends with `lastStep`. */
export const findCause = (lastStep, outlooks, targetDay) => {
  const chain = [];
  for (let step = lastStep; step; step = outlooks.get(step).driver)
    chain.push(step);
  chain.reverse();

  const firstOver = chain.find(step => outlooks.get(step).last > targetDay);
  const { task, reason } = chain
    .flatMap(step => lossesOf(step, outlooks))
    .reduce((worst, loss) => (loss.days > worst.days ? loss : worst), {
      task: firstOver.task,
      days: 0,
      reason: 'overruns',
    });
  return { task_id: task.id, name: task.name, reason };
};

const CAUSE_PHRASES = {
  not_started: 'has not started',
  behind: 'is running behind',
  finished_late: 'finished late',
  longer: 'takes longer than first planned',
  held: 'was put back',
  overruns: 'runs past the end date',
};

export const describeCause = ({ name, reason }) =>
  `${name} ${CAUSE_PHRASES[reason]}`;

/**
 * Patches that make the plan say what the forecast says: overdue work starts today, and work
 * that is behind gets the days it still needs. Pinned and finished tasks stay.
 */
export const replanSteps = (steps, { calendar, today }) => {
  const outlooks = forecastSteps(steps, { calendar, today });
  const replanned = new Map();
  const patches = [];
  for (const step of steps) {
    const { task } = step;
    const outlook = outlooks.get(step);
    const pushedTo = step.links.reduce(
      (day, link) =>
        Math.max(day, dayAllowedBy(link, step, replanned.get(link.from))),
      step.first,
    );
    let first = task.pinned_start ? step.first : pushedTo;
    let length = step.length;
    const patch = {};
    if (!task.pinned_start && !isFinished(task)) {
      if (outlook.first > first) {
        first = outlook.first;
        patch.not_before = calendar.dateAt(first);
      }
      const missing = outlook.last - (first + length - 1);
      if (missing > 0 && !isMilestone(task)) {
        length += missing;
        patch.idle_days = (task.idle_days ?? 0) + missing;
      }
    }
    replanned.set(step, { first, last: first + length - 1 });
    if (Object.keys(patch).length) patches.push({ id: task.id, ...patch });
  }
  return patches;
};
