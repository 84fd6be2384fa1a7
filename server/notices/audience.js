import { groupBy, unique } from '#rules/collections.js';
import { isInHouse } from '#rules/permissions.js';
import { recordsByIds } from '../platform/records.js';

// A partner hears only of the projects that they belong to at that moment.

/** The items that their `user_id` may be told now, each with its `user`. */
export const deliverable = async (call, items) => {
  const users = await recordsByIds(
    call,
    'users',
    unique(items.map(item => item.user_id)),
  );
  const partnerIds = [...users.values()]
    .filter(user => !isInHouse(user))
    .map(user => user.id);
  const memberships = groupBy(
    partnerIds.length
      ? await call.db
          .selectFrom('project_members')
          .select(['user_id', 'project_id'])
          .where('user_id', 'in', partnerIds)
          .execute()
      : [],
    row => row.user_id,
  );
  const mayHear = ({ user, project_id }) =>
    user?.active &&
    (isInHouse(user) ||
      memberships.get(user.id)?.some(row => row.project_id === project_id));
  return items
    .map(item => ({ ...item, user: users.get(item.user_id) }))
    .filter(mayHear);
};

/** The query for the viewer's own notices. */
export const ownNotices = ({ db, viewer }) => {
  const own = db.selectFrom('notices').where('notices.user_id', '=', viewer.id);
  return isInHouse(viewer)
    ? own
    : own.where(
        'notices.project_id',
        'in',
        db
          .selectFrom('project_members')
          .select('project_id')
          .where('user_id', '=', viewer.id),
      );
};
