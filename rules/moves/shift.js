import { groupBy, indexById, unique } from '../collections.js';
import { firstDay } from '../eventTimes.js';
import { isFinished } from '../scheduling.js';
import { inLinkOrder } from '../taskLinks.js';
import { moveBookings, reschedule, startShifts } from './tasks.js';

const isFixed = task => isFinished(task) || Boolean(task.pinned_start);

/** The tasks that carry on: those left out, and those that wait for nothing else still to do. */
const sparedTasks = (tasks, { from_date, skip_task_ids = [] }) => {
  const spared = new Set(skip_task_ids);
  const byId = indexById(tasks);
  const isOpen = task => !isFinished(task) && task.end_date >= from_date;
  for (const task of inLinkOrder(tasks)) {
    const awaited = task.depends_on
      .map(link => byId.get(link.task_id))
      .filter(isOpen);
    if (
      task.start_date > from_date &&
      awaited.length > 0 &&
      awaited.every(other => spared.has(other.id))
    ) {
      spared.add(task.id);
    }
  }
  return spared;
};

/** One project's unfinished, unpinned work from `from_date` on, `working_days` later. */
export const planShift = (plan, events, request, zone) => {
  const { from_date, working_days, skip_event_ids = [] } = request;
  const { calendar, tasks } = plan;
  const spared = sparedTasks(tasks, request);
  const delayOf = task =>
    task.start_date >= from_date
      ? { not_before: calendar.add(task.start_date, working_days) }
      : { idle_days: task.idle_days + working_days };
  const delayed = tasks.filter(
    task =>
      !isFixed(task) && !spared.has(task.id) && task.end_date >= from_date,
  );
  const taskChanges = reschedule(
    plan,
    new Map(delayed.map(task => [task.id, delayOf(task)])),
  );

  const pushed = startShifts(taskChanges, calendar);
  const tasksById = indexById(tasks);
  const skipped = new Set(skip_event_ids);
  const daysOf = event => {
    const task = tasksById.get(event.task_id);
    if (
      firstDay(event, zone) < from_date ||
      skipped.has(event.id) ||
      (task && isFixed(task))
    )
      return 0;
    // Work that was left out still gives way to a delayed task that it follows.
    return spared.has(event.task_id) ? pushed.get(event.task_id) : working_days;
  };
  return [...taskChanges, ...moveBookings(events, daysOf, { calendar, zone })];
};

/** What a shift from `date` would stop that day: tasks, and bookings that belong to none. */
export const workOfDay = (tasks, events, date, zone) => {
  const byTask = groupBy(
    events.filter(event => firstDay(event, zone) === date),
    event => event.task_id,
  );
  const headsOn = bookings =>
    unique(bookings.flatMap(event => event.user_ids)).length;
  const isOnDay = task =>
    byTask.has(task.id) || (task.start_date <= date && date <= task.end_date);
  return [
    ...tasks
      .filter(task => !isFixed(task) && isOnDay(task))
      .map(({ id, name }) => ({
        kind: 'task',
        id,
        name,
        people: headsOn(byTask.get(id) ?? []),
      })),
    ...(byTask.get(null) ?? []).map(event => ({
      kind: 'event',
      id: event.id,
      name: event.title,
      people: headsOn([event]),
    })),
  ];
};
