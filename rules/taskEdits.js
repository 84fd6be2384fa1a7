// What dragging, stretching or nudging a task asks of the server. Null means no change.
import { dayUntil, isFinished, isMilestone, isStarted } from './scheduling.js';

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

export const resizeTaskBy = (task, days) => {
  const duration_days = Math.max(1, task.duration_days + days);
  return duration_days === task.duration_days ? null : { duration_days };
};

export const resizeTaskTo = (task, endDate, calendar) =>
  resizeTaskBy(
    task,
    dayUntil(calendar, endDate) - dayUntil(calendar, task.shown_end),
  );
