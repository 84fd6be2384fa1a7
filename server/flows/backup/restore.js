import { gunzipSync } from 'node:zlib';
import { readKey } from '../../files/keys.js';
import {
  migrateWithin,
  refuseNewerFormat,
} from '../../platform/database/migrate.js';
import { insertRows } from '../../platform/database/rows.js';
import {
  bulkLoad,
  dropTables,
  tableNames,
} from '../../platform/database/wholeTables.js';
import { ARCHIVE_FORMAT, readArchive, verifyArchive } from './archive.js';

const refuseInUse = async db => {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('first_sign_in_at', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  const project = await db
    .selectFrom('projects')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (user || project)
    throw new Error(
      'This installation is in use, so nothing was restored. Restore into an empty DATA_DIR or database.',
    );
};

const restoreFiles = async ({ store }, file) => {
  for await (const [name, bytes] of readArchive(file, 'files/')) {
    const key = name.slice('files/'.length);
    if (!readKey(key))
      throw new Error(`The backup holds a file with an unknown name: ${name}`);
    await store.put(key, bytes);
  }
};

// The tables are made as the backup's release had them, filled, and then migrated like any older database.
const restoreRecords = ({ db }, file, { migrations }) =>
  db.transaction().execute(async transaction => {
    await refuseInUse(transaction);
    await dropTables(transaction, await tableNames(transaction));
    await migrateWithin(transaction, migrations);
    await bulkLoad(transaction, async () => {
      for await (const [name, bytes] of readArchive(file, 'tables/')) {
        await insertRows(
          transaction,
          name.split('/')[1],
          JSON.parse(gunzipSync(bytes)),
        );
      }
    });
    await migrateWithin(transaction);
  });

/** Fills an unused installation from a backup, on either database and either store. Answers the backup's header. */
export const restore = async (platform, file) => {
  await refuseInUse(platform.db);
  const header = await verifyArchive(file);
  await refuseNewerFormat(
    header.format > ARCHIVE_FORMAT ? ['a later format'] : header.migrations,
    'This backup',
  );
  await restoreFiles(platform, file);
  await restoreRecords(platform, file, header);
  return header;
};
