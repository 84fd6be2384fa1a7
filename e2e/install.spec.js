import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { ROOT } from '../scripts/support/run.js';
import { serveProcess } from '../test/support/command.js';
import { scratchFolder } from '../test/support/installation.js';
import { runMainJob } from './support/mainJob.js';
import { expect, test } from './support/test.js';

const npm = async (cwd, ...args) =>
  (await promisify(execFile)('npm', args, { cwd, maxBuffer: 2 ** 26 })).stdout;

const SOURCES = {
  'the tarball': async folder =>
    path.join(
      folder,
      (
        await npm(ROOT, 'pack', '--silent', '--pack-destination', folder)
      ).trim(),
    ),
  'a git address': () => `git+${pathToFileURL(path.resolve(ROOT))}`,
};

for (const [name, sourceIn] of Object.entries(SOURCES)) {
  test(`installed from ${name}, outside the checkout, the command runs the main job`, async ({
    page,
    newVisitor,
  }) => {
    const folder = await scratchFolder();
    let server;
    try {
      await writeFile(path.join(folder, 'package.json'), '{"private": true}');
      await npm(folder, 'install', await sourceIn(folder));
      expect(existsSync(path.join(folder, 'node_modules/react-native'))).toBe(
        false,
      );
      server = await serveProcess(
        { DATA_DIR: path.join(folder, 'data') },
        path.join(folder, 'node_modules/.bin/renosite'),
      );
      await runMainJob(server, page, newVisitor);
    } finally {
      await server?.stop();
      await rm(folder, { recursive: true });
    }
  });
}
