import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readConfig } from '../../server/platform/config.js';
import { listen, openInstallation } from '../../server/server.js';
import { testDatabase } from './database.js';

export const scratchFolder = () => mkdtemp(path.join(tmpdir(), 'renosite-'));

/** The real server on loopback, with a database and a folder of its own that `stop` removes. */
export const startServer = async ({ env, onDisk = false, ...options } = {}) => {
  const [DATA_DIR, database] = await Promise.all([
    scratchFolder(),
    testDatabase(),
  ]);
  const config = readConfig({
    PORT: '0',
    RATE_LIMIT: '0',
    DATA_DIR,
    DATABASE_URL: database.url,
    ...env,
  });
  const platform = await openInstallation(
    onDisk ? config : { ...config, sqlitePath: ':memory:' },
    options,
  );
  const server = await listen(platform);
  return {
    platform,
    url: server.url,
    async stop() {
      await server.stop();
      await database.drop();
      await rm(DATA_DIR, { recursive: true, force: true, maxRetries: 5 });
    },
  };
};

/** A folder that is removed when the test ends. */
export const emptyFolder = async context => {
  const folder = await scratchFolder();
  context.after(() => rm(folder, { recursive: true, maxRetries: 5 }));
  return folder;
};

/** The settings of an installation that is removed when the test ends. */
export const emptyInstallation = async context => {
  const database = await testDatabase();
  context.after(database.drop);
  return {
    DATA_DIR: await emptyFolder(context),
    DATABASE_URL: database.url ?? '',
  };
};
