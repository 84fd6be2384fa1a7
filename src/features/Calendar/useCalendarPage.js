import { useMemo } from 'react';
import { daysOfPage, filterCalendar } from '#rules/calendarPages.js';
import { spansByDay } from '#rules/eventTimes.js';
import { compareText } from '#rules/text.js';
import { datesBetween } from '#rules/time.js';
import { useCompany, usePeople, useViewer } from '../../data';
import {
  useCalendar,
  useCalendarTasks,
  useOwnBookings,
} from '../../data/events';

const NO_TASKS = [];

// The same project keeps the same place from day to day.
const inReadingOrder = (a, b) =>
  compareText(a.starts_at, b.starts_at) ||
  compareText(a.project_name ?? '', b.project_name ?? '');

/** What the page's days hold once filtered: `days` is date -> `{date, events, absences, tasks}`. */
export const useCalendarPage = ({ view, date, filters, showsTasks }) => {
  const zone = useCompany().time_zone;
  const viewer = useViewer();
  const people = usePeople().items;
  const { from, to } = daysOfPage(view, date);
  const everyone = useCalendar({ from, to });
  const own = useOwnBookings();
  const ownOnly =
    everyone.data === undefined &&
    everyone.error?.status === 0 &&
    own.data !== undefined;
  const query = ownOnly ? own : everyone;
  const taskQuery = useCalendarTasks({ from, to, enabled: showsTasks });
  const tasks = (showsTasks && taskQuery.data) || NO_TASKS;
  const { project_id, user_id, vehicle_id, firm_id, mine } = filters;

  const page = useMemo(() => {
    const shown = filterCalendar(
      { events: [], absences: [], ...query.data, tasks },
      {
        projectId: project_id,
        resourceIds: [user_id, vehicle_id, mine && viewer.id].filter(Boolean),
        firmId: firm_id,
        firmPeople: people
          .filter(person => person.firm_id === firm_id)
          .map(person => person.id),
      },
    );
    const events = spansByDay(
      shown.events.sort(inReadingOrder),
      { from, to },
      zone,
    );
    const absences = spansByDay(shown.absences, { from, to }, zone);
    const dayOf = day => ({
      date: day,
      events: events.get(day),
      absences: absences.get(day),
      tasks: shown.tasks.filter(task => task.work_dates.includes(day)),
    });
    return {
      tasks: shown.tasks,
      days: new Map(datesBetween(from, to).map(day => [day, dayOf(day)])),
    };
  }, [
    query.data,
    tasks,
    people,
    viewer.id,
    zone,
    from,
    to,
    project_id,
    user_id,
    vehicle_id,
    firm_id,
    mine,
  ]);

  return { ...page, query, ownOnly };
};
