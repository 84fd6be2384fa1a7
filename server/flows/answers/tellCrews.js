import { bookingLines } from '#rules/bookingLines.js';
import { groupBy, unique } from '#rules/collections.js';
import { isInHouse } from '#rules/permissions.js';
import { lookUp, lookUpCrews } from '../../dispatch/directory.js';
import { notify } from '../../notices/notify.js';
import { unindexed } from '../../platform/database/dialect.js';
import { insertRows } from '../../platform/database/rows.js';
import { announce, companyRecords } from '../../platform/records.js';

const loadFirmPeople = (call, events) => {
  const projectIds = unique(
    events.filter(event => event.firm_id).map(event => event.project_id),
  );
  if (projectIds.length === 0) return [];
  return call.db
    .selectFrom('project_members')
    .innerJoin('users', 'users.id', 'project_members.user_id')
    .select([
      'users.id',
      'users.role',
      'users.firm_id',
      'project_members.project_id',
    ])
    .where('project_members.project_id', 'in', projectIds)
    .execute();
};

const loadKnown = async (call, events) => {
  const { users, vehicles } = await lookUpCrews(call, events);
  const members = await loadFirmPeople(call, events);
  for (const member of members) users.set(member.id, member);
  const firmKey = ({ project_id, firm_id }) => `${project_id} ${firm_id}`;
  const byFirm = groupBy(
    members.filter(member => member.firm_id),
    firmKey,
  );
  return {
    zone: call.company.time_zone,
    users,
    vehicles,
    projects: await lookUp(
      call,
      'projects',
      events.map(event => event.project_id),
    ),
    firmPeople: event =>
      (byFirm.get(firmKey(event)) ?? []).map(member => member.id),
  };
};

// A partner's notices are kept apart by project, so that each goes when their access does.
const projectOfNotice = ({ user, line }) =>
  isInHouse(user) ? null : line.project_id;

const messagesOf = told =>
  [
    ...groupBy(
      told,
      each => `${each.user.id} ${projectOfNotice(each)}`,
    ).values(),
  ].map(own => ({
    user_id: own[0].user.id,
    project_id: projectOfNotice(own[0]),
    topic: 'dispatch',
    group: `bookings:${projectOfNotice(own[0])}`,
    title: 'Your bookings have changed',
    lines: own.map(each => each.line),
  }));

// Rows are replaced, not edited, so that an answer to what was on screen never covers a later change.
const askForAnswers = async (call, notices, eventIds) => {
  await call.db
    .deleteFrom('answers')
    .where(
      'notice_id',
      'in',
      notices.map(notice => notice.id),
    )
    .where(unindexed(call.db, 'event_id'), 'in', eventIds)
    .execute();
  const changed = new Set(eventIds);
  const rows = notices.flatMap(notice =>
    notice.lines
      .filter(line => changed.has(line.key))
      .map(line => ({
        company_id: notice.company_id,
        user_id: notice.user_id,
        notice_id: notice.id,
        event_id: line.key,
        project_id: line.project_id,
        label: line.label,
        before: line.before,
        after: line.after,
        starts_at: line.starts_at,
        ends_at: line.ends_at,
        state: 'waiting',
        note: '',
      })),
  );
  await insertRows(call.db, 'answers', rows);
};

const dropOwnQuestions = async (call, told) => {
  const own = told
    .filter(({ user }) => user.id === call.viewer?.id)
    .map(({ line }) => line.key);
  if (own.length > 0)
    await call.db
      .deleteFrom('answers')
      .where('user_id', '=', call.viewer.id)
      .where('event_id', 'in', own)
      .execute();
};

/** Tells those whom the changes add, move or remove, whichever route made them. Work that is over is not news. */
export const tellCrews = async (call, logged) => {
  const eventsOf = ({ before, after }) => [before, after].filter(Boolean);
  const changes = logged.filter(change =>
    eventsOf(change).some(event => event.ends_at > call.now),
  );
  const known = await loadKnown(call, changes.flatMap(eventsOf));
  const told = bookingLines(changes, known);
  if (told.length === 0) return;

  await dropOwnQuestions(call, told);
  const notices = await notify(call, messagesOf(told));
  await askForAnswers(call, notices, unique(told.map(({ line }) => line.key)));
  announce(call, { kind: 'answers' });
};

/** Archiving a project takes its bookings off the calendar, and restoring it puts them back. */
export const tellOfArchiving = async (call, logged) => {
  for (const { before, after } of logged) {
    if (!before || !after || !before.archived_at === !after.archived_at)
      continue;
    const events = await companyRecords(call, 'events')
      .selectAll()
      .where('project_id', '=', after.id)
      .where('ends_at', '>', call.now)
      .execute();
    await tellCrews(
      call,
      events.map(event => ({
        [after.archived_at ? 'before' : 'after']: event,
      })),
    );
  }
};
