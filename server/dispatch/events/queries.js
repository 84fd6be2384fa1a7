import { sql } from 'kysely';
import { isInHouse } from '#rules/permissions.js';
import { DAY_MS, addDays, addMilliseconds } from '#rules/time.js';
import { notFound } from '#rules/errors.js';
import { startOfDay } from '#rules/eventTimes.js';
import { runAmong } from '../among.js';
import { visibleProjects } from '../../projects/access.js';
import { slotsWithin } from '../bookings.js';

const ALL_TIME = {
  starts_at: '1800-01-01T00:00:00.000Z',
  ends_at: '4000-01-01T00:00:00.000Z',
};

export const BY_START = [
  ['starts_at', 'asc'],
  ['id', 'asc'],
];

const EQUAL_FILTERS = ['project_id', 'task_id', 'series_id', 'firm_id'];

const eventIdsOf = (call, resourceId, span) =>
  call.db
    .selectFrom(slotsWithin(call.db, [resourceId], span).as('slots'))
    .select('slots.event_id');

const whereVisible = (query, call, span) => {
  const { viewer } = call;
  const project = visibleProjects(call)
    .select('projects.id')
    .whereRef('projects.id', '=', 'events.project_id');
  if (!viewer || isInHouse(viewer)) {
    return query.where(({ eb, or, exists }) =>
      or([eb('events.project_id', 'is', null), exists(project)]),
    );
  }
  return query
    .where(({ exists }) => exists(project))
    .where(({ eb, or }) =>
      or([
        eb('events.id', 'in', eventIdsOf(call, viewer.id, span)),
        eb('events.firm_id', '=', viewer.firm_id),
      ]),
    );
};

const matching = (call, filter, span) => {
  let query = call.db.selectFrom('events').selectAll('events');
  for (const field of EQUAL_FILTERS.filter(name => filter[name])) {
    query = query.where(`events.${field}`, '=', filter[field]);
  }
  for (const id of filter.resource_ids ?? []) {
    query = query.where('events.id', 'in', eventIdsOf(call, id, span));
  }
  return whereVisible(query, call, span);
};

/**
 * The events that the caller may see between two instants, as a table named
 * `events`. One that began more than a day before `from` must be long, so the
 * search never walks through history.
 */
export const visibleEvents = (call, { from, to, ...filter }) => {
  const span = {
    starts_at: from ?? ALL_TIME.starts_at,
    ends_at: to ?? ALL_TIME.ends_at,
  };
  const dayBefore = addMilliseconds(span.starts_at, -DAY_MS);
  const events = matching(call, filter, span);
  if (filter.resource_ids?.length > 0) {
    // The resource's own slots bound the search; a plain test of the company would draw SQLite to that index.
    const own = events.where(
      sql`events.company_id || ''`,
      '=',
      call.company.id,
    );
    return call.db.selectFrom(own.as('events')).selectAll();
  }
  const longOnes = call.db
    .selectFrom('events as long')
    .select('long.id')
    .where('long.company_id', '=', call.company.id)
    .where('long.is_long', '=', true)
    .where('long.ends_at', '>', span.starts_at);
  const recent = events
    .where('events.company_id', '=', call.company.id)
    .where('events.starts_at', '>=', dayBefore)
    .where('events.starts_at', '<', span.ends_at)
    .where('events.ends_at', '>', span.starts_at);
  const carriedOver = events
    .where('events.id', 'in', longOnes)
    .where('events.starts_at', '<', dayBefore);
  return call.db
    .selectFrom(recent.unionAll(carriedOver).as('events'))
    .selectAll();
};

const loadAmong = async (call, column, ids, { from, to, ...filter }) => {
  const rows = await runAmong(ids, some =>
    matching(call, filter, ALL_TIME).where(`events.${column}`, 'in', some),
  );
  return rows
    .filter(
      row =>
        row.company_id === call.company.id &&
        !(row.ends_at <= from || row.starts_at >= to),
    )
    .sort((a, b) => (a.starts_at + a.id < b.starts_at + b.id ? -1 : 1));
};

export const loadEvents = (call, { ids, task_ids, resource_id, ...rest }) => {
  const filter = resource_id ? { ...rest, resource_ids: [resource_id] } : rest;
  if (ids) return loadAmong(call, 'id', ids, filter);
  if (task_ids) return loadAmong(call, 'task_id', task_ids, filter);
  return visibleEvents(call, filter)
    .orderBy('starts_at')
    .orderBy('id')
    .execute();
};

export const loadEvent = async (call, id) => {
  const [event] = await loadEvents(call, { ids: [id] });
  if (!event) throw notFound();
  return event;
};

/** A query's dates, both included, as instants in the company's zone. */
export const instantsOf = ({ company }, { from, to }) => ({
  from: from && startOfDay(from, company.time_zone),
  to: to && startOfDay(addDays(to, 1), company.time_zone),
});
