export const tasksOfProjects = (call, projectIds) =>
  call.db
    .selectFrom('tasks')
    .selectAll()
    .where('project_id', 'in', projectIds)
    .orderBy('project_id')
    .orderBy('position')
    .orderBy('id')
    .execute();

export const taskIdsAssignedTo = (call, userId) =>
  call.db
    .selectFrom('task_assignees')
    .select('task_id')
    .where('user_id', '=', userId);

export const activeMembersOfFirms = (call, projectId, firmIds) =>
  call.db
    .selectFrom('project_members')
    .innerJoin('users', 'users.id', 'project_members.user_id')
    .select(['users.id', 'users.firm_id'])
    .where('project_members.project_id', '=', projectId)
    .where('users.firm_id', 'in', firmIds)
    .where('users.active', '=', true)
    .execute();
