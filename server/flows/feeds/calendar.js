import ical from 'ical-generator';
import { placeOf } from '#rules/conflicts.js';
import { listNames } from '#rules/text.js';

const REFRESH_SECONDS = 15 * 60;

const listOf = (label, records) =>
  records.length > 0 && `${label}: ${listNames(records)}`;

// iCalendar text may hold no control character but a line break.
const plain = text =>
  text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n]/gu, ' ');

/** Bookings as the viewer's own views give them, so a partner's feed says no more than their app. */
export const calendarText = (call, assignments) =>
  ical({
    name: plain(`${call.company.name}: ${call.viewer.name}`),
    prodId: { company: 'Renosite', product: 'Bookings' },
    ttl: REFRESH_SECONDS,
    events: assignments.map(event => ({
      id: event.id,
      sequence: event.version,
      stamp: new Date(call.now),
      start: new Date(event.starts_at),
      end: new Date(event.ends_at),
      summary: plain(placeOf(event)),
      location: event.site?.address ? plain(event.site.address) : null,
      description: plain(
        [
          listOf('Crew', event.people),
          listOf('Vehicle', event.vehicles),
          event.note,
        ]
          .filter(Boolean)
          .join('\n'),
      ),
    })),
  }).toString();
