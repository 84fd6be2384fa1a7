import isEqual from 'fast-deep-equal';
import { indexById, sameItems } from '#rules/collections.js';
import { addDays, startOfWeek } from '#rules/time.js';
import { eventsApi } from '../api/dispatch';
import { useToday } from './company';
import { useRead } from './reads';
import { useCan, useViewer } from './viewer';

/** Events carry names and clashes, so they change with all of these. */
export const DISPATCH_KINDS = [
  'events',
  'absences',
  'projects',
  'project_members',
  'users',
  'vehicles',
  'firms',
];

// react-query compares by position, which one moved event upsets for all after it.
const keepUnchanged = (records, earlier = []) => {
  const known = indexById(earlier);
  const kept = records.map(record =>
    isEqual(record, known.get(record.id)) ? known.get(record.id) : record,
  );
  return sameItems(kept, earlier) ? earlier : kept;
};

const shareCalendar = (earlier, latest) => {
  const events = keepUnchanged(latest.events, earlier?.events);
  const absences = keepUnchanged(latest.absences, earlier?.absences);
  const isSame = events === earlier?.events && absences === earlier.absences;
  return isSame ? earlier : { events, absences };
};

/** `{events, absences}` for the days from `from` to `to`. */
export const useCalendar = ({ from, to }) =>
  useRead({
    key: ['calendar', from, to],
    fetch: async () => {
      const calendar = await eventsApi.calendar({ from, to });
      // Parsing thousands of events and comparing them in one go would hold up a gesture.
      await new Promise(resolve => setTimeout(resolve));
      return calendar;
    },
    follows: DISPATCH_KINDS,
    keepPrevious: true,
    structuralSharing: shareCalendar,
  });

/** The user's own bookings this week and next, kept on the device for when there is no signal. */
export const useOwnBookings = () => {
  const from = startOfWeek(useToday());
  const { id } = useViewer();
  // A partner is sent nothing but their own and their firm's.
  const user_id = useCan()('dispatch.read') ? id : undefined;
  return useRead({
    key: ['calendar', 'own'],
    fetch: () => eventsApi.calendar({ from, to: addDays(from, 13), user_id }),
    follows: DISPATCH_KINDS,
    offline: true,
  });
};

export const useCalendarTasks = ({ from, to, unbooked, enabled = true }) =>
  useRead({
    key: ['calendar', 'tasks', from, to, Boolean(unbooked)],
    fetch: () => eventsApi.tasks({ from, to, unbooked }),
    follows: ['tasks', 'projects', 'companies', 'events'],
    keepPrevious: true,
    enabled,
  });

export const useEvent = id =>
  useRead({
    key: ['events', id],
    fetch: () => eventsApi.read(id),
    follows: DISPATCH_KINDS,
    enabled: Boolean(id),
    refetchOnMount: 'always',
  });

/** Who and what is free for a booking; pass null while its times make no sense. */
export const useAvailability = booking =>
  useRead({
    key: ['availability', booking],
    fetch: () => eventsApi.availability(booking),
    follows: DISPATCH_KINDS,
    enabled: Boolean(booking),
    keepPrevious: Boolean(booking),
  });

export const useSuggestion = request =>
  useRead({
    key: ['suggestion', request],
    fetch: () => eventsApi.suggestion(request),
    follows: DISPATCH_KINDS,
    keepPrevious: true,
  });
