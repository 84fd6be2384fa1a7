import { gzipSync } from 'node:zlib';
import { thumbKey } from '../../files/keys.js';
import { appliedMigrations } from '../../platform/database/migrate.js';
import {
  inSnapshot,
  rowBatches,
  tableNames,
} from '../../platform/database/wholeTables.js';
import { ARCHIVE_FORMAT, HEADER, writeArchive } from './archive.js';

const LEFT_OUT = ['migrations', 'signals'];

const addRecords = async (snapshot, add, created_at) => {
  const migrations = await appliedMigrations(snapshot);
  if (migrations.length === 0)
    throw new Error(
      'There is nothing here to back up. Check DATA_DIR and DATABASE_URL.',
    );
  await add(
    HEADER,
    JSON.stringify({ format: ARCHIVE_FORMAT, migrations, created_at }),
  );
  let rows = 0;
  for (const table of await tableNames(snapshot)) {
    if (LEFT_OUT.includes(table)) continue;
    for await (const batch of rowBatches(snapshot, table)) {
      await add(
        `tables/${table}/${rows}.json.gz`,
        gzipSync(JSON.stringify(batch)),
      );
      rows += batch.length;
    }
  }
  return rows;
};

const storedFiles = db =>
  db.selectFrom('files').select('key').where('stored', '=', true);

// A file that the snapshot's records hold is a week from being swept, so only a loose one can vanish meanwhile.
const addFile = async ({ db, store }, add, key) => {
  const keys = [key, thumbKey(key)];
  const contents = await Promise.all(keys.map(each => store.read(each))).catch(
    async error => {
      if (await storedFiles(db).where('key', '=', key).executeTakeFirst())
        throw new Error(
          `The stored file ${key} cannot be read: ${error.message}`,
        );
      return [];
    },
  );
  for (const [index, bytes] of contents.entries())
    await add(`files/${keys[index]}`, bytes);
};

/** Writes one snapshot of the database, and the files that it names. */
export const backUp = async (platform, file) => {
  const counts = {};
  await writeArchive(file, async add => {
    const files = await inSnapshot(platform.db, async snapshot => {
      counts.rows = await addRecords(snapshot, add, platform.clock());
      return storedFiles(snapshot).execute();
    });
    for (const { key } of files) await addFile(platform, add, key);
    counts.files = files.length;
  });
  return counts;
};
