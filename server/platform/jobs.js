import { randomUUID } from 'node:crypto';

/** Stores a job in the caller's transaction. A waiting job with the same `key` is replaced. */
export const enqueue = async (
  call,
  kind,
  payload,
  { runAt = call.now, key = randomUUID() } = {},
) => {
  const job = { kind, payload, run_at: runAt, attempts: 0, claim: null };
  await call.db
    .insertInto('jobs')
    .values({ key: `${kind} ${key}`, ...job })
    .onConflict(waiting => waiting.column('key').doUpdateSet(job))
    .execute();
  if (call.effects) call.effects.hasJobs = true;
};
