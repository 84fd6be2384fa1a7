import { rm } from 'node:fs/promises';
import { serveProcess } from '../test/support/command.js';
import { scratchFolder } from '../test/support/installation.js';
import { runMainJob } from './support/mainJob.js';
import { test } from './support/test.js';

// The real command on an empty folder, as `npm start` runs it, with nothing set up behind the screens.
test('the main job: sign in, set up a project, dispatch a crew, crop a site photo', async ({
  page,
  newVisitor,
}) => {
  test.slow();
  const DATA_DIR = await scratchFolder();
  const server = await serveProcess({ DATA_DIR });
  try {
    await runMainJob(server, page, newVisitor);
  } finally {
    await server.stop();
    await rm(DATA_DIR, { recursive: true });
  }
});
