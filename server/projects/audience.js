import { groupBy } from '#rules/collections.js';

/** The ids of each project's members, read as a signal is sent so that a removal holds at once. */
export const membersOf = async (db, projectIds) => {
  const rows = await db
    .selectFrom('project_members')
    .select(['project_id', 'user_id'])
    .where('project_id', 'in', projectIds)
    .execute();
  const byProject = groupBy(rows, row => row.project_id);
  return new Map(
    [...byProject].map(([id, members]) => [
      id,
      new Set(members.map(member => member.user_id)),
    ]),
  );
};
