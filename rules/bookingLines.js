import { unique } from './collections.js';
import { describeSpan } from './eventTimes.js';
import { PART_SEPARATOR } from './notices.js';
import { isInHouse } from './permissions.js';
import { countOf } from './text.js';

// `known` holds the zone, Maps by id of users, vehicles and projects, and
// `firmPeople(event)`: the ids of the booked firm's people on that project.

const audienceOf = (event, known) =>
  event ? [...event.user_ids, ...known.firmPeople(event)] : [];

const describeFor = (user, event, when, { projects, vehicles }) =>
  [
    when,
    projects.get(event.project_id)?.name,
    event.firm_id &&
      event.firm_id === user.firm_id &&
      countOf(event.headcount, 'person', 'people'),
    ...(isInHouse(user) ? event.vehicle_ids : []).map(
      id =>
        `${vehicles.get(id).name}${event.drivers[id] === user.id ? ' (driving)' : ''}`,
    ),
  ]
    .filter(Boolean)
    .join(PART_SEPARATOR);

// Most bookings of a move share their hours, and putting a span into words is the slow part.
const spanDescriber = zone => {
  const texts = new Map();
  return span => {
    const key = span.starts_at + span.ends_at;
    if (!texts.has(key)) texts.set(key, describeSpan(span, zone));
    return texts.get(key);
  };
};

const sideOf = (event, known) => {
  const audience = new Set(audienceOf(event, known));
  const when = event && known.describeSpan(event);
  return {
    audience,
    textFor: user =>
      audience.has(user.id) ? describeFor(user, event, when, known) : null,
  };
};

const linesOf = ({ before, after }, known) => {
  const [was, is] = [sideOf(before, known), sideOf(after, known)];
  return unique([...was.audience, ...is.audience]).flatMap(id => {
    const user = known.users.get(id);
    const [from, to] = [was.textFor(user), is.textFor(user)];
    if (from === to) return [];
    const {
      id: key,
      title: label,
      project_id,
      starts_at,
      ends_at,
    } = to ? after : before;
    return {
      user,
      line: {
        key,
        label,
        before: from,
        after: to,
        project_id,
        starts_at,
        ends_at,
      },
    };
  });
};

/** What changes to events mean for each person: `{user, line}`, a line of a notice in terms that they may know. */
export const bookingLines = (changes, known) => {
  const context = { ...known, describeSpan: spanDescriber(known.zone) };
  return changes.flatMap(change => linesOf(change, context));
};
