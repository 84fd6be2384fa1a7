import { countOf } from '#rules/text.js';
import { backUp } from '../flows/backup/backUp.js';
import { withInstallation } from './installation.js';

// Not upgraded first: a backup taken before an upgrade must still open in the release before.
export const run = (config, file) =>
  withInstallation(
    config,
    async platform => {
      const { rows, files } = await backUp(platform, file);
      console.log(
        `Wrote ${countOf(rows, 'row')} and ${countOf(files, 'file')} to ${file}.`,
      );
    },
    { upgrade: false },
  );
