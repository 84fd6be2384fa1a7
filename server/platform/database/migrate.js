import { readdir } from 'node:fs/promises';
import { holdLock } from './dialect.js';
import { createTable } from './schema.js';
import { tableNames } from './wholeTables.js';

const FOLDER = new URL('../migrations/', import.meta.url);

const knownMigrations = async () =>
  (await readdir(FOLDER)).map(file => file.replace(/\.js$/, '')).sort();

/** The names of the migrations that have run. They are the database's format version. */
export const appliedMigrations = async db => {
  if (!(await tableNames(db)).includes('migrations')) return [];
  const rows = await db
    .selectFrom('migrations')
    .select('name')
    .orderBy('name')
    .execute();
  return rows.map(row => row.name);
};

export const refuseNewerFormat = async (applied, what = 'This database') => {
  const known = await knownMigrations();
  if (applied.some(name => !known.includes(name))) {
    throw new Error(
      `${what} was written by a newer release of Renosite. Upgrade to open it; nothing was changed.`,
    );
  }
};

/** Runs the migrations that have not yet run, all of them or those `wanted`, in the caller's transaction. */
export const migrateWithin = async (transaction, wanted) => {
  // Servers that start together take turns.
  await holdLock(transaction, 'migrations');
  const applied = await appliedMigrations(transaction);
  await refuseNewerFormat(applied);
  if (applied.length === 0)
    await createTable(transaction, 'migrations', {
      name: 'text primary key not null',
    });
  for (const name of wanted ?? (await knownMigrations())) {
    if (applied.includes(name)) continue;
    const { up } = await import(new URL(`${name}.js`, FOLDER));
    await up(transaction);
    await transaction.insertInto('migrations').values({ name }).execute();
  }
};

export const migrate = db =>
  db.transaction().execute(transaction => migrateWithin(transaction));
