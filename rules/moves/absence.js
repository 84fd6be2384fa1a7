import { pick } from '../collections.js';
import { replaceResource, resourceIdOf } from '../crew.js';
import { isLong } from '../eventTimes.js';
import { changeOf, eventEdit, inputsOf } from './changes.js';

/** What a stand-in takes over: a shift whole, and of a longer booking only the days of the absence. */
export const partToCover = (event, absence) =>
  isLong(event)
    ? {
        starts_at:
          event.starts_at > absence.starts_at
            ? event.starts_at
            : absence.starts_at,
        ends_at:
          event.ends_at < absence.ends_at ? event.ends_at : absence.ends_at,
      }
    : pick(event, ['starts_at', 'ends_at']);

const cover = (event, absence, standInId, newId) => {
  const part = partToCover(event, absence);
  const rest = [
    { starts_at: event.starts_at, ends_at: part.starts_at },
    { starts_at: part.ends_at, ends_at: event.ends_at },
  ].filter(span => span.starts_at < span.ends_at);
  return [
    eventEdit(event, {
      ...part,
      ...replaceResource(event, resourceIdOf(absence), standInId),
    }),
    ...rest.map(span =>
      changeOf('event', null, {
        ...pick(event, inputsOf('event')),
        ...span,
        id: newId(),
      }),
    ),
  ];
};

/** Hands each booking to its stand-in (by event id). One without stays as it is, and shows as a clash. */
export const planCover = (absence, events, standInIds, newId) =>
  events.flatMap(event =>
    standInIds.get(event.id)
      ? cover(event, absence, standInIds.get(event.id), newId)
      : [],
  );
