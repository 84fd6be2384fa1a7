import { isInHouse } from '#rules/permissions.js';
import { projectQuery } from '#rules/schemas/projects.js';
import { DAY_MS, addMilliseconds } from '#rules/time.js';
import { visibleEvents } from '../../dispatch/events/queries.js';
import { listProjects } from '../../projects/list.js';

const firstStarts = (events, projectIds, since, now) =>
  events
    .select(({ fn }) => ['project_id', fn.min('starts_at').as('starts_at')])
    .where('project_id', 'in', projectIds)
    .where('starts_at', '>=', since)
    .where('ends_at', '>', now)
    .groupBy('project_id');

/** When each project's next visit starts, counting one under way since yesterday. A partner learns only of their own. */
const nextVisits = async (call, projectIds) => {
  const events = isInHouse(call.viewer)
    ? call.db.selectFrom('events').where('company_id', '=', call.company.id)
    : visibleEvents(call, { from: call.now }).clearSelect();
  const since = addMilliseconds(call.now, -DAY_MS);
  const rows = await firstStarts(events, projectIds, since, call.now).execute();
  return new Map(
    rows.map(({ project_id, starts_at }) => [project_id, { starts_at }]),
  );
};

export const routes = [
  {
    route: 'GET /projects',
    summary:
      'Search, filter and sort projects, each with its members and next visit',
    allow: 'project.read',
    query: projectQuery,
    handle: async call => {
      const page = await listProjects(call);
      const visits = await nextVisits(
        call,
        page.items.map(project => project.id),
      );
      for (const project of page.items)
        project.next_visit = visits.get(project.id) ?? null;
      return page;
    },
  },
];
