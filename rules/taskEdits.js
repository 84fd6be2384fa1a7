// What dragging, stretching or nudging a task asks of the server. Null means no change.
import { indexById } from './collections.js';
import {
  dayUntil,
  isFinished,
  isMilestone,
  isStarted,
  planTasks,
} from './scheduling.js';
import { createCalendar } from './workingDays.js';

/** A started task shows its actual start, which no plan can move. */
export const canMoveTask = task => !isStarted(task);

export const canResizeTask = task => !isFinished(task) && !isMilestone(task);

export const moveTaskTo = (task, date, calendar) => {
  const start =
    date < task.start_date
      ? calendar.onOrBefore(date)
      : calendar.onOrAfter(date);
  if (start === task.start_date) return null;
  return task.pinned_start ? { pinned_start: start } : { not_before: start };
};

const resizeTaskBy = (task, days) => {
  const duration_days = Math.max(1, task.duration_days + days);
  return duration_days === task.duration_days ? null : { duration_days };
};

export const resizeTaskTo = (task, endDate, calendar) =>
  resizeTaskBy(
    task,
    dayUntil(calendar, endDate) - dayUntil(calendar, task.shown_end),
  );

/** The plan that `patches` (each with its task's id) would give, and the tasks whose dates they change. */
export const previewPatches = ({ tasks, start_date, calendar }, patches) => {
  const byId = indexById(patches);
  const plan = planTasks(
    tasks.map(task => ({ ...task, ...byId.get(task.id) })),
    { start_date, calendar: createCalendar(calendar) },
  );
  const moved = tasks.filter(task => {
    const dates = plan.dates.get(task.id);
    return (
      dates.start_date !== task.start_date || dates.end_date !== task.end_date
    );
  });
  return { ...plan, moved };
};
