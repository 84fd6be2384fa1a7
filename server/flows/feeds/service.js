import { randomBytes } from 'node:crypto';
import { notFound } from '#rules/errors.js';
import { addDays } from '#rules/time.js';
import { hashToken } from '../../accounts/signIn/sessions.js';
import { download } from '../../platform/http/download.js';
import { newCall } from '../../platform/transact.js';
import { loadAssignments } from '../home/assignments.js';
import { calendarText } from './calendar.js';

const DAYS_BACK = 30;
const DAYS_AHEAD = 335;

export const revokeFeeds = (call, userIds) =>
  call.db.deleteFrom('feeds').where('user_id', 'in', userIds).execute();

export const readFeed = async ({ db, viewer }) => {
  const feed = await db
    .selectFrom('feeds')
    .select('created_at')
    .where('user_id', '=', viewer.id)
    .executeTakeFirst();
  return { created_at: feed?.created_at ?? null };
};

/** Only a hash is kept, so the address is shown this once. It replaces any earlier one. */
export const issueFeed = async call => {
  const token = randomBytes(32).toString('base64url');
  await revokeFeeds(call, [call.viewer.id]);
  await call.db
    .insertInto('feeds')
    .values({
      user_id: call.viewer.id,
      token_hash: hashToken(token),
      created_at: call.now,
    })
    .execute();
  return {
    created_at: call.now,
    url: `${call.origin}/feeds/${token}/calendar.ics`,
  };
};

export const serveFeed = async ({ db, platform, params }) => {
  const viewer = await db
    .selectFrom('feeds')
    .innerJoin('users', 'users.id', 'feeds.user_id')
    .selectAll('users')
    .where('token_hash', '=', hashToken(params.token))
    .executeTakeFirstOrThrow(() => notFound());
  const company = await db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', viewer.company_id)
    .executeTakeFirst();
  const call = newCall(platform, db, { viewer, company });
  const assignments = await loadAssignments(call, {
    from: addDays(call.today, -DAYS_BACK),
    to: addDays(call.today, DAYS_AHEAD),
  });
  return download({
    bytes: calendarText(call, assignments),
    mime: 'text/calendar; charset=utf-8',
  });
};
