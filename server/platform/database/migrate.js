import { readdir } from 'node:fs/promises';
import { Migrator } from 'kysely';

const FOLDER = new URL('../migrations/', import.meta.url);

const getMigrations = async () => {
  const files = await readdir(FOLDER);
  const entries = files.map(async file => [
    file.replace(/\.js$/, ''),
    await import(new URL(file, FOLDER)),
  ]);
  return Object.fromEntries(await Promise.all(entries));
};

/** The names of the migrations that have run are the database's format version. */
export const appliedMigrations = async db => {
  const tables = await db.introspection.getTables({
    withInternalKyselyTables: true,
  });
  if (!tables.some(table => table.name === 'kysely_migration')) return [];
  const rows = await db
    .selectFrom('kysely_migration')
    .select('name')
    .orderBy('name')
    .execute();
  return rows.map(row => row.name);
};

export const refuseNewerFormat = async (applied, what) => {
  const known = await getMigrations();
  if (applied.some(name => !(name in known))) {
    throw new Error(
      `${what} was written by a newer release of Renosite. Upgrade to open it; nothing was changed.`,
    );
  }
};

export const migrate = async db => {
  await refuseNewerFormat(await appliedMigrations(db), 'This database');
  const { error } = await new Migrator({
    db,
    provider: { getMigrations },
  }).migrateToLatest();
  if (error) throw error;
};
