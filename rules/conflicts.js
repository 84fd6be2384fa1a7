import { groupBy, unique } from './collections.js';
import { resourceIdOf, resourcesOf } from './crew.js';
import { describeSpan } from './eventTimes.js';

// A slot is one resource held for a span, by an event or by an absence:
// `{resource_id, event_id, absence_id, starts_at, ends_at}`.

export const overlaps = (a, b) =>
  a.starts_at < b.ends_at && b.starts_at < a.ends_at;

export const slotsOfEvent = event =>
  resourcesOf(event).map(resource_id => ({
    resource_id,
    event_id: event.id,
    absence_id: null,
    starts_at: event.starts_at,
    ends_at: event.ends_at,
  }));

export const slotOfAbsence = absence => ({
  resource_id: resourceIdOf(absence),
  event_id: null,
  absence_id: absence.id,
  starts_at: absence.starts_at,
  ends_at: absence.ends_at,
});

const byStart = (a, b) =>
  Number(a.starts_at > b.starts_at) - Number(a.starts_at < b.starts_at);

/** The clash as `slot`'s event sees it. Its span is the time that the two share. */
const clashOf = (slot, other) => ({
  id: `${slot.event_id}.${slot.resource_id}.${other.event_id ?? other.absence_id}`,
  event_id: slot.event_id,
  resource_id: slot.resource_id,
  other_event_id: other.event_id,
  absence_id: other.absence_id,
  starts_at:
    slot.starts_at > other.starts_at ? slot.starts_at : other.starts_at,
  ends_at: slot.ends_at < other.ends_at ? slot.ends_at : other.ends_at,
});

/**
 * Every clash in which one of the `fresh` slots takes part, with another of
 * them or with a `standing` one. Two events clash twice, once from each side.
 */
export const findClashes = (fresh, standing) => {
  const isFresh = new Set(fresh);
  const lanes = groupBy([...fresh, ...standing], slot => slot.resource_id);
  const clashes = [];
  for (const lane of lanes.values()) {
    const open = { fresh: [], standing: [] };
    for (const slot of lane.sort(byStart)) {
      const kind = isFresh.has(slot) ? 'fresh' : 'standing';
      for (const rivals of kind === 'fresh'
        ? ['fresh', 'standing']
        : ['fresh']) {
        open[rivals] = open[rivals].filter(other => overlaps(slot, other));
        for (const other of open[rivals]) {
          if (slot.event_id) clashes.push(clashOf(slot, other));
          if (other.event_id) clashes.push(clashOf(other, slot));
        }
      }
      open[kind].push(slot);
    }
  }
  return clashes;
};

export const placeOf = ({ title, project_name }) =>
  project_name && project_name !== title
    ? `${title} at ${project_name}`
    : title;

/** Who, where and when, as one sentence. */
const obstacleOf = (conflict, zone) => {
  const when = describeSpan(conflict, zone);
  return conflict.event_id
    ? `also booked for ${placeOf(conflict)}, ${when}.`
    : `${conflict.user_id ? 'off' : 'out of service'} ${when}.`;
};

export const describeConflict = (conflict, zone) =>
  `${conflict.name} is ${obstacleOf(conflict, zone)}`;

/** A sentence in two parts for each booking or absence in the way, naming all whom it holds. */
export const describeConflicts = (conflicts, zone) =>
  [...groupBy(conflicts, each => obstacleOf(each, zone))].map(
    ([obstacle, held]) => {
      const names = unique(held.map(each => each.name));
      return {
        who: names.join(', '),
        what: `${names.length > 1 ? 'are' : 'is'} ${obstacle}`,
      };
    },
  );
