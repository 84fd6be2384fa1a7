import { pick, unique } from '#rules/collections.js';
import { ownEventViews } from '../../dispatch/events/own.js';
import { recordsByIds } from '../../platform/records.js';

/** The viewer's own bookings between two dates, each with where it is. */
export const loadAssignments = async (call, dates) => {
  const events = await ownEventViews(call, dates);
  const projects = await recordsByIds(
    call,
    'projects',
    unique(events.flatMap(event => event.project_id ?? [])),
  );
  return events.map(event => ({
    ...event,
    site:
      event.project_id &&
      pick(projects.get(event.project_id), [
        'address',
        'lat',
        'lng',
        'pin_source',
      ]),
  }));
};
