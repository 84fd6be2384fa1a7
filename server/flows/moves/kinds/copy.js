import { randomUUID } from 'node:crypto';
import { unique } from '#rules/collections.js';
import { planCopy } from '#rules/moves/copy.js';
import { isInHouse } from '#rules/permissions.js';
import { projectCalendar } from '#rules/scheduling.js';
import { addDays, formatDate } from '#rules/time.js';
import { createCalendar } from '#rules/workingDays.js';
import { lookUpCrews } from '../../../dispatch/directory.js';
import { instantsOf, loadEvents } from '../../../dispatch/events/queries.js';
import { recordsByIds } from '../../../platform/records.js';
import { loadMemberships, loadProject } from '../../../projects/access.js';

const copyContext = async (call, events) => {
  const projectIds = unique(events.flatMap(event => event.project_id ?? []));
  const projects = await recordsByIds(call, 'projects', projectIds);
  const calendars = new Map(
    [...projects].map(([id, project]) => [
      id,
      projectCalendar(project, call.company),
    ]),
  );
  const companyCalendar = createCalendar(call.company);
  const { users, vehicles } = await lookUpCrews(call, events);
  const isMember = await loadMemberships(call, projectIds);
  return {
    zone: call.company.time_zone,
    newId: randomUUID,
    calendarOf: event => calendars.get(event.project_id) ?? companyCalendar,
    isBookable: (id, event) => {
      const user = users.get(id);
      return user
        ? user.active && (isInHouse(user) || isMember(event.project_id, id))
        : vehicles.get(id)?.active;
    },
  };
};

export const copy = async (call, request) => {
  const { from_date, to_date, days, project_id } = request;
  if (project_id) await loadProject(call, project_id);
  const eventsFrom = from =>
    loadEvents(call, {
      project_id,
      ...instantsOf(call, { from, to: addDays(from, days - 1) }),
    });
  const events = await eventsFrom(from_date);
  const already = await eventsFrom(to_date);
  const what =
    days === 1
      ? formatDate(from_date)
      : `${days} days from ${formatDate(from_date)}`;
  return {
    title: `${what} copied to ${formatDate(to_date)}`,
    changes: planCopy(
      { events, already },
      request,
      await copyContext(call, events),
    ),
  };
};
