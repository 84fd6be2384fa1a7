import { pick, unique } from '#rules/collections.js';
import { isInHouse } from '#rules/permissions.js';
import { instantsOf, loadEvents } from '../../dispatch/events/queries.js';
import { eventViews } from '../../dispatch/events/views.js';
import { recordsByIds } from '../../platform/records.js';

/** The viewer's own bookings between two dates, each with where it is. A partner's include their firm's. */
export const loadAssignments = async (call, dates) => {
  const own = isInHouse(call.viewer) && { resource_id: call.viewer.id };
  const events = await eventViews(
    call,
    await loadEvents(call, { ...instantsOf(call, dates), ...own }),
  );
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
