import { existsSync, readdirSync } from 'node:fs';

const folders = [
  ...[
    'platform',
    'accounts',
    'files',
    'projects',
    'notices',
    'schedule',
    'dispatch',
    'photos',
    'documents',
    'drawings',
    'reports',
    'messages',
  ],
  ...readdirSync(new URL('./flows', import.meta.url)).map(
    name => `flows/${name}`,
  ),
];

/** Each area exports any of `routes`, `frames`, `jobs`, `chores` and `reactions`. */
export const areas = await Promise.all(
  folders
    .map(folder => new URL(`./${folder}/index.js`, import.meta.url))
    .filter(existsSync)
    .map(file => import(file)),
);
