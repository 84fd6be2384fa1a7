import { pick } from '../collections.js';
import { firstDay } from '../eventTimes.js';
import { planTasks } from '../scheduling.js';
import { eventOnDate } from '../series.js';
import { changeOf, differIn, eventEdit, inputsOf } from './changes.js';

// A plan is `{project, calendar, tasks}`, whose tasks carry their planned dates.

const DATED_INPUTS = [...inputsOf('task'), 'start_date', 'end_date'];

const outline = task =>
  pick(task, ['id', 'project_id', 'name', ...DATED_INPUTS]);

/** Reschedules once with the patches (by task id) laid on, and lists every task that differs. */
export const reschedule = ({ project, calendar, tasks }, patches) => {
  const patched = tasks.map(task => ({ ...task, ...patches.get(task.id) }));
  const { dates } = planTasks(patched, {
    start_date: project.start_date,
    calendar,
  });
  return patched
    .map((task, index) =>
      changeOf(
        'task',
        outline(tasks[index]),
        outline({ ...task, ...dates.get(task.id) }),
      ),
    )
    .filter(({ before, after }) => differIn(DATED_INPUTS, before, after));
};

/** Task id -> the working days by which its start moves. */
export const startShifts = (taskChanges, calendar) =>
  new Map(
    taskChanges.map(({ id, before, after }) => [
      id,
      calendar.between(before.start_date, after.start_date),
    ]),
  );

/** Moves each booking by its own number of working days, keeping its hours. */
export const moveBookings = (events, daysOf, { calendar, zone }) =>
  events.flatMap(event => {
    const days = daysOf(event);
    return days
      ? eventEdit(
          event,
          eventOnDate(event, calendar.add(firstDay(event, zone), days), zone),
        )
      : [];
  });
