import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { apiClient } from '../support/client.js';
import { serveProcess } from '../support/command.js';
import { contentsOf, withPlatform } from '../support/contents.js';
import { emptyInstallation } from '../support/installation.js';
import { initCompany, signInAt } from '../support/ownServer.js';
import { jpeg } from '../support/pictures.js';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 5);
const picture = await jpeg(1200, 900);

// Each writer notes an address as soon as the server has acknowledged it.
const WRITERS = [
  async (api, _project, note) =>
    note(
      `/projects/${(await api.post('/projects', { name: 'Job', start_date: '2027-03-01' })).id}`,
    ),
  async (api, project_id, note) =>
    note(
      `/tasks/${(await api.post('/tasks', { project_id, name: 'Task', duration_days: 1 })).id}`,
    ),
  async (api, project_id, note) => {
    const event = {
      project_id,
      title: 'Visit',
      starts_at: '2027-03-01T08:00:00Z',
      ends_at: '2027-03-01T09:00:00Z',
    };
    note(`/events/${(await api.post('/events', event)).id}`);
  },
  async (api, project_id, note) => {
    const { storage_key } = await api.upload('/media', picture);
    note(`/media/${storage_key}`);
    note(
      `/photos/${(await api.post('/photos', { project_id, storage_key })).id}`,
    );
  },
];

const writeUntilKilled = async (server, api, killAfter) => {
  const project = await api.post('/projects', {
    name: 'Round',
    start_date: '2027-03-01',
  });
  const acknowledged = [];
  // Counted from the first photo, since the quick writers would otherwise reach the count before any upload ends.
  let sinceFirstPhoto = 0;
  const note = address => {
    acknowledged.push(address);
    const counts = sinceFirstPhoto > 0 || address.startsWith('/photos');
    if (counts && ++sinceFirstPhoto === killAfter) server.stop('SIGKILL');
  };
  const keepWriting = async write => {
    for (let left = 1000; left > 0; left--) await write(api, project.id, note);
  };
  const endings = await Promise.allSettled(
    [...WRITERS, WRITERS.at(-1)].map(keepWriting),
  );
  assert.deepEqual(
    endings.filter(({ reason }) => reason?.status),
    [],
  );
  await server.stop('SIGKILL');
  return acknowledged;
};

test(`${ROUNDS} rounds of kill -9 lose nothing acknowledged and leave no record without its file`, async context => {
  const settings = await emptyInstallation(context);
  await initCompany(settings);
  const acknowledged = [];
  let session;
  for (const killAfter of fc.sample(
    fc.noBias(fc.integer({ min: 20, max: 150 })),
    { seed: 9, numRuns: ROUNDS },
  )) {
    const server = await serveProcess(settings);
    session ??= await signInAt(server);
    acknowledged.push(
      ...(await writeUntilKilled(
        server,
        apiClient(server.url, session),
        killAfter,
      )),
    );
  }

  const server = await serveProcess(settings);
  const api = apiClient(server.url, session);
  const lost = [];
  for (const address of acknowledged)
    if ((await api.try.get(address)).status !== 200) lost.push(address);
  await server.stop();
  assert.deepEqual(lost, []);

  const contents = await withPlatform(settings, contentsOf);
  assert.deepEqual(
    contents.photos.filter(row => !contents[JSON.parse(row).storage_key]),
    [],
  );
  assert.ok(contents.photos.length >= ROUNDS);
  context.diagnostic(
    `${acknowledged.length} acknowledged writes, ${contents.photos.length} photos`,
  );
});
