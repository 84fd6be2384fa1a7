import { restore } from '../flows/backup/restore.js';
import { withInstallation } from './installation.js';

export const run = (config, file) =>
  withInstallation(config, async platform => {
    const { created_at } = await restore(platform, file);
    console.log(`Restored the backup of ${created_at}.`);
  });
