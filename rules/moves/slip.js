import { indexById } from '../collections.js';
import { isStarted } from '../scheduling.js';
import { moveBookings, reschedule } from './tasks.js';

/**
 * Patches to tasks, with the bookings of every task whose start they move.
 * `old_starts` names the starts before a change that is saved already.
 */
export const planSlip = (
  plan,
  events,
  { patches, old_starts = {}, take_bookings },
  zone,
) => {
  const { calendar, tasks } = plan;
  const taskChanges = reschedule(plan, indexById(patches));
  if (!take_bookings) return taskChanges;

  const newStarts = new Map(
    taskChanges.map(({ id, after }) => [id, after.start_date]),
  );
  // Work under way goes on from its actual start, whatever the plan now says.
  const shifts = new Map(
    tasks
      .filter(task => !isStarted(task))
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
