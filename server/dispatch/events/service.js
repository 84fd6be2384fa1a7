import { randomUUID } from 'node:crypto';
import { groupBy, unique } from '#rules/collections.js';
import { overlaps } from '#rules/conflicts.js';
import { invalid } from '#rules/errors.js';
import { projectCalendar } from '#rules/scheduling.js';
import { carryEdit, spansOfSeries } from '#rules/series.js';
import { createCalendar } from '#rules/workingDays.js';
import { loadMemberships, loadProject } from '../../projects/access.js';
import { addMembers } from '../../projects/members/service.js';
import { lookUp } from '../directory.js';
import { checkAvailable, checkDrivers, newcomers } from './checks.js';
import { loadEvents } from './queries.js';
import { completeEvent, writeEvents } from './write.js';

const seriesContext = async (call, projectId) => ({
  zone: call.company.time_zone,
  calendar: projectId
    ? projectCalendar(await loadProject(call, projectId), call.company)
    : createCalendar(call.company),
});

/** When a booking would take place: once, or on each day of its repeat. */
export const spansOfBooking = async (call, booking) => {
  const { starts_at, ends_at, repeat, project_id } = booking;
  if (!repeat) return [{ starts_at, ends_at }];
  return spansOfSeries(booking, repeat, await seriesContext(call, project_id));
};

/** A task brings its project along, and is left behind when the project changes. */
const placeInProject = async (call, fields, before) => {
  if (fields.task_id && fields.project_id === undefined) {
    const tasks = await lookUp(call, 'tasks', [fields.task_id]);
    const project_id = tasks.get(fields.task_id)?.project_id;
    return { ...fields, project_id: before?.project_id ?? project_id };
  }
  const leavesProject =
    fields.project_id !== undefined && fields.project_id !== before?.project_id;
  return leavesProject ? { task_id: null, ...fields } : fields;
};

/** The changes that a new booking amounts to. Nothing is written. */
export const plannedCreation = async (call, body) => {
  const fields = await placeInProject(call, body);
  const spans = await spansOfBooking(call, fields);
  if (
    spans.some((span, index) => index > 0 && overlaps(spans[index - 1], span))
  ) {
    throw invalid({ repeat: 'Each booking must end before the next begins.' });
  }
  const series = spans.length > 1 && {
    series_id: randomUUID(),
    repeats: fields.repeat.kind,
  };
  const changes = spans.map((span, index) => ({
    before: null,
    after: completeEvent({
      ...fields,
      ...series,
      ...span,
      id: index === 0 ? fields.id : undefined,
    }),
  }));
  await checkDrivers(call, changes[0], body.drivers);
  return changes;
};

const laterInSeries = async (call, event, scope) => {
  if (scope !== 'later' || !event.series_id) return [];
  const series = await loadEvents(call, { series_id: event.series_id });
  return series.filter(
    other => other.id !== event.id && other.starts_at >= event.starts_at,
  );
};

/** The changes that an edit amounts to, this event's first. Nothing is written. */
export const plannedUpdate = async (call, before, body) => {
  const { version, scope, ...fields } = await placeInProject(
    call,
    body,
    before,
  );
  const after = completeEvent({ ...before, ...fields });
  const change = { before, after, seenVersion: version };
  await checkDrivers(call, change, body.drivers);
  const later = await laterInSeries(call, before, scope);
  if (later.length === 0) return [change];
  const context = await seriesContext(call, after.project_id);
  return [
    change,
    ...later.map(event => ({
      before: event,
      after: carryEdit(event, change, context),
    })),
  ];
};

export const plannedRemoval = async (call, event, scope) =>
  [event, ...(await laterInSeries(call, event, scope))].map(before => ({
    before,
    after: null,
  }));

/** Makes those whom the changes book onto a project its members: all, or those in a list. */
export const addBookedMembers = async (call, changes, who = true) => {
  const byProject = groupBy(
    changes.filter(change => change.after?.project_id),
    change => change.after.project_id,
  );
  const isMember = await loadMemberships(call, [...byProject.keys()]);
  for (const [projectId, bookings] of byProject) {
    const project = await loadProject(call, projectId);
    const joining = unique(bookings.flatMap(newcomers)).filter(
      id => !isMember(projectId, id) && (who === true || who.includes(id)),
    );
    checkAvailable('user_ids', joining, await lookUp(call, 'users', joining));
    await addMembers(call, project, joining);
  }
};

/** Writes what a request planned, and gives the first event. */
export const saveEvents = async (call, changes, consents) => {
  if (consents.add_members)
    await addBookedMembers(call, changes, consents.add_members);
  const [first] = await writeEvents(call, changes, {
    confirm: consents.confirm_conflicts,
  });
  return first.after;
};
