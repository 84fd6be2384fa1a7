import { groupBy, unique } from '#rules/collections.js';
import { can } from '#rules/permissions.js';
import { fold } from '#rules/text.js';
import { contains } from '../platform/database/dialect.js';
import { insertRows } from '../platform/database/rows.js';

const SEARCHED_FIELDS = ['name', 'client_name', 'address'];
const MOST_WORDS = 8;

export const searchWords = text =>
  unique(fold(text).split(' ').filter(Boolean)).slice(0, MOST_WORDS);

/** Ids of projects whose text holds every word. A partner's search never reads internal contacts. */
export const projectsMatching = (call, words) => {
  const columns = can(call.viewer, 'project.readInternal')
    ? ['shared_text', 'internal_text']
    : ['shared_text'];
  return call.db
    .selectFrom('project_search')
    .select('project_id')
    .where(eb =>
      eb.and(
        words.map(word => eb.or(columns.map(column => contains(column, word)))),
      ),
    )
    .where('project_search.company_id', '=', call.company.id);
};

const textOfParties = (parties, internal) =>
  parties
    .filter(party => party.internal === internal)
    .map(party => party.search_text);

export const refreshSearch = async (call, projectIds) => {
  if (projectIds.length === 0) return;
  const projects = await call.db
    .selectFrom('projects')
    .select(['id', ...SEARCHED_FIELDS])
    .where('id', 'in', projectIds)
    .execute();
  const parties = groupBy(
    await call.db
      .selectFrom('project_contacts')
      .innerJoin('contacts', 'contacts.id', 'contact_id')
      .select(['project_id', 'internal', 'search_text'])
      .where('project_id', 'in', projectIds)
      .execute(),
    party => party.project_id,
  );
  await call.db
    .deleteFrom('project_search')
    .where('project_id', 'in', projectIds)
    .execute();
  await insertRows(
    call.db,
    'project_search',
    projects.map(project => {
      const own = parties.get(project.id) ?? [];
      return {
        project_id: project.id,
        company_id: call.company.id,
        shared_text: [
          ...SEARCHED_FIELDS.map(field => fold(project[field])),
          ...textOfParties(own, false),
        ].join(' '),
        internal_text: textOfParties(own, true).join(' '),
      };
    }),
  );
};

const projectIdsOf = changes =>
  unique(changes.map(change => change.project_id));

export const reindexProjects = (call, changes) =>
  refreshSearch(
    call,
    projectIdsOf(
      changes.filter(({ before, after }) =>
        SEARCHED_FIELDS.some(field => before?.[field] !== after?.[field]),
      ),
    ),
  );

export const reindexParties = (call, changes) =>
  refreshSearch(call, projectIdsOf(changes));
