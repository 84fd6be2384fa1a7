import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const inProject = (...parts) => path.join(ROOT, ...parts);

/** Runs Node in the project's folder and answers whether it succeeded. */
export const node = (args, options) =>
  spawnSync(process.execPath, args, { cwd: ROOT, stdio: 'inherit', ...options })
    .status === 0;
