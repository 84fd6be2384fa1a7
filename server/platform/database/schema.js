import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

/** What every record written through records.js has. */
export const RECORD_COLUMNS = {
  id: 'text primary key not null',
  company_id: 'text not null references companies(id)',
  version: 'integer not null',
  created_at: 'text not null',
  updated_at: 'text not null',
};

// The "C" collation makes PostgreSQL order text as SQLite does.
const POSTGRES_TYPES = {
  text: 'text collate "C"',
  real: 'double precision',
  serial: 'bigserial primary key',
};
const SQLITE_TYPES = { serial: 'integer primary key autoincrement' };

const withType = (definition, types) =>
  definition.replace(/^\w+/, type => types[type] ?? type);

const forSqlite = definition => withType(definition, SQLITE_TYPES);

// A restore checks references once, at its end.
const forPostgres = definition =>
  withType(definition, POSTGRES_TYPES).replace(
    / references .*/,
    '$& deferrable',
  );

const quoted = columns =>
  columns.map(column => column.replace(/^\w+/, '"$&"')).join(', ');

export const createIndex = (
  db,
  table,
  columns,
  { unique = false, where } = {},
) => {
  const name = [table, ...columns].join('_').replace(/\W/g, '_');
  const condition = where ? ` where ${where}` : '';
  return sql
    .raw(
      `create ${unique ? 'unique ' : ''}index "${name}" on "${table}" (${quoted(columns)})${condition}`,
    )
    .execute(db);
};

/** Columns are SQL that starts with a portable type: text, integer, real, boolean, json or serial. */
export const createTable = async (
  db,
  table,
  columns,
  { indexes = [], unique = [], primaryKey } = {},
) => {
  const inDialect = isPostgres(db) ? forPostgres : forSqlite;
  const parts = Object.entries(columns).map(
    ([name, definition]) => `"${name}" ${inDialect(definition)}`,
  );
  if (primaryKey) parts.push(`primary key (${quoted(primaryKey)})`);
  await sql.raw(`create table "${table}" (${parts.join(', ')})`).execute(db);
  for (const index of indexes) await createIndex(db, table, index);
  for (const index of unique)
    await createIndex(db, table, index, { unique: true });
};
