import { useState } from 'react';
import { moveTaskTo, previewPatches } from '#rules/taskEdits.js';
import { createCalendar } from '#rules/workingDays.js';

/** A task's start and duration stepped a day at a time, and the plan that this would give. */
export const useNudge = (schedule, task) => {
  const [wanted, setWanted] = useState({});
  const { start = task.start_date, days = task.duration_days } = wanted;
  const calendar = createCalendar(schedule.calendar);

  const patchFor = date => ({
    id: task.id,
    ...moveTaskTo(task, date, calendar),
    ...(days !== task.duration_days && { duration_days: days }),
  });
  const patch = patchFor(start);
  const preview = previewPatches(schedule, [patch]);

  // Each answers the action that takes the step, or nothing where it cannot be taken.
  const stepStart = by => {
    const date = calendar.add(start, by);
    const { dates } = previewPatches(schedule, [patchFor(date)]);
    return dates.get(task.id).start_date === date
      ? () => setWanted({ ...wanted, start: date })
      : undefined;
  };
  const stepDays = by =>
    days + by > 0 ? () => setWanted({ ...wanted, days: days + by }) : undefined;

  return {
    start,
    days,
    patch,
    preview,
    stepStart,
    stepDays,
    isChanged: preview.moved.length > 0,
    reset: () => setWanted({}),
  };
};
