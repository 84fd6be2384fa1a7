import { people } from '../people.js';

/** The people on these projects, each with the columns of their membership. */
export const membersOf = (call, projectIds) =>
  people(call)
    .innerJoin('project_members', 'project_members.user_id', 'users.id')
    .select(['project_id', 'role_in_project', 'is_lead'])
    .where('project_id', 'in', projectIds)
    .execute();

export const firmsOf = (call, projectId) =>
  call.db
    .selectFrom('project_firms')
    .innerJoin('firms', 'firms.id', 'firm_id')
    .select(['firms.id', 'name', 'trade'])
    .where('project_id', '=', projectId)
    .execute();
