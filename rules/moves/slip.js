import { isFinished } from '../scheduling.js';
import { moveBookings, reschedule } from './tasks.js';

/**
 * A change to one task, with the bookings of every task whose start it moves.
 * `old_starts` names the starts before a change that is saved already.
 */
export const planSlip = (
  plan,
  events,
  { task, old_starts = {}, take_bookings },
  zone,
) => {
  const { calendar, tasks } = plan;
  const taskChanges = reschedule(plan, new Map(task ? [[task.id, task]] : []));
  if (!take_bookings) return taskChanges;

  const newStarts = new Map(
    taskChanges.map(({ id, after }) => [id, after.start_date]),
  );
  const shifts = new Map(
    tasks
      .filter(each => !isFinished(each))
      .map(({ id, start_date }) => [
        id,
        calendar.between(
          old_starts[id] ?? start_date,
          newStarts.get(id) ?? start_date,
        ),
      ]),
  );
  return [
    ...taskChanges,
    ...moveBookings(events, event => shifts.get(event.task_id), {
      calendar,
      zone,
    }),
  ];
};
