import { createHash } from 'node:crypto';
import { thumbKey } from '../../server/files/keys.js';
import { readConfig } from '../../server/platform/config.js';
import { tableNames } from '../../server/platform/database/wholeTables.js';
import { openInstallation } from '../../server/server.js';

export const withPlatform = async (settings, work) => {
  const platform = await openInstallation(readConfig(settings));
  return work(platform).finally(platform.close);
};

/** Every row, and a digest of every stored file, in a form that compares across databases. */
export const contentsOf = async ({ db, store }) => {
  const contents = {};
  for (const table of (await tableNames(db)).filter(
    name => name !== 'signals',
  )) {
    const rows = await db.selectFrom(table).selectAll().execute();
    contents[table] = rows.map(row => JSON.stringify(row)).sort();
  }
  for (const { key } of await db
    .selectFrom('files')
    .select('key')
    .where('stored', '=', true)
    .execute()) {
    contents[key] = createHash('sha256')
      .update(await store.read(key))
      .update(await store.read(thumbKey(key)))
      .digest('hex');
  }
  return contents;
};
