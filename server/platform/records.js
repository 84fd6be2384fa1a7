import { randomUUID } from 'node:crypto';
import { indexById, pick, sameValue } from '#rules/collections.js';
import { idTaken, notFound, stale } from '#rules/errors.js';
import { changedElsewhereSince, logChanges } from './changeLog.js';
import { insertRows } from './database/rows.js';

export { logChanges };
export { announce, sendFrame } from './live/signals.js';

const changeOf = (table, before, after) => {
  const record = after ?? before;
  return {
    kind: table,
    record_id: record.id,
    project_id: table === 'projects' ? record.id : record.project_id,
    before,
    after,
  };
};

export const companyRecords = (call, table) =>
  call.db.selectFrom(table).where(`${table}.company_id`, '=', call.company.id);

export const findRecord = (call, table, id) =>
  companyRecords(call, table)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound());

/** The company's records with these ids, by id. Unknown ids are left out. */
export const recordsByIds = async (call, table, ids) =>
  indexById(
    ids.length
      ? await companyRecords(call, table)
          .selectAll()
          .where('id', 'in', ids)
          .execute()
      : [],
  );

export const insertRecords = async (call, table, rows) => {
  const stamped = rows.map(row => ({
    version: 1,
    created_at: call.now,
    updated_at: call.now,
    ...row,
    id: row.id ?? randomUUID(),
    company_id: call.company.id,
  }));
  const inserted = indexById(
    await insertRows(call.db, table, stamped, statement =>
      statement
        .onConflict(taken => taken.column('id').doNothing())
        .returningAll(),
    ),
  );
  if (inserted.size < rows.length) throw idTaken();
  const records = stamped.map(row => inserted.get(row.id));
  await logChanges(
    call,
    records.map(record => changeOf(table, null, record)),
  );
  return records;
};

export const insertRecord = async (call, table, row) =>
  (await insertRecords(call, table, [row]))[0];

const changedFields = (before, patch) =>
  Object.keys(patch).filter(
    field =>
      field !== 'version' &&
      patch[field] !== undefined &&
      !sameValue(patch[field], before[field]),
  );

/** Refuses a patch that would overwrite a change made elsewhere since the caller read `seenVersion`. */
export const refuseStale = async (
  call,
  table,
  before,
  patch,
  { seenVersion, present },
) => {
  if (seenVersion === undefined || seenVersion >= before.version) return;
  const fields = changedFields(before, patch);
  if (
    await changedElsewhereSince(call, {
      kind: table,
      record_id: before.id,
      version: seenVersion,
      fields,
    })
  ) {
    throw stale(await present(before));
  }
};

/** Applies `[{before, patch}]`. A patch that changes nothing writes nothing. */
export const updateRecords = async (call, table, edits) => {
  const changes = [];
  const records = [];
  for (const { before, patch } of edits) {
    const fields = changedFields(before, patch);
    if (fields.length === 0) {
      records.push(before);
      continue;
    }
    const values = {
      ...pick(patch, fields),
      version: before.version + 1,
      updated_at: call.now,
    };
    await call.db
      .updateTable(table)
      .set(values)
      .where('id', '=', before.id)
      .execute();
    const after = { ...before, ...values };
    records.push(after);
    changes.push(changeOf(table, before, after));
  }
  await logChanges(call, changes);
  return records;
};

export const updateRecord = async (
  call,
  table,
  before,
  patch,
  staleCheck = {},
) => {
  await refuseStale(call, table, before, patch, staleCheck);
  return (await updateRecords(call, table, [{ before, patch }]))[0];
};

export const deleteRecords = async (call, table, records) => {
  await call.db
    .deleteFrom(table)
    .where(
      'id',
      'in',
      records.map(record => record.id),
    )
    .execute();
  await logChanges(
    call,
    records.map(record => changeOf(table, record, null)),
  );
};

export const deleteRecord = (call, table, before) =>
  deleteRecords(call, table, [before]);
