// Two servers on one PostgreSQL and one S3-compatible store. TEST_DATABASE_URL and SEAWEEDFS name the programs.
import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { seedDemo } from '../../server/demo/index.js';
import { apiClient } from '../support/client.js';
import { renosite, serveProcess } from '../support/command.js';
import { contentsOf, withPlatform } from '../support/contents.js';
import { eventually } from '../support/eventually.js';
import { startGate } from '../support/gate.js';
import { emptyInstallation, emptyFolder } from '../support/installation.js';
import { startMailServer } from '../support/mailServer.js';
import { startObjectStore } from '../support/objectStore.js';
import { initCompany, OWNER, signInAt } from '../support/ownServer.js';
import { addPhoto, jpeg } from '../support/pictures.js';

const { TEST_DATABASE_URL, SEAWEEDFS } = process.env;
const skip =
  !(TEST_DATABASE_URL && SEAWEEDFS) &&
  'TEST_DATABASE_URL and SEAWEEDFS are not set';

const job = { name: 'Job', start_date: '2027-03-01' };

describe('several servers', { skip }, () => {
  const cleanUps = [];
  const suite = { after: cleanUp => cleanUps.unshift(cleanUp) };
  let post, store, gates, servers, first, second;

  const addStaff = async email => {
    const account = { email, password: OWNER.password };
    await first.post('/users', { name: 'Sam', role: 'staff', ...account });
    const session = await signInAt(servers[0], account);
    return servers.map(({ url }) => apiClient(url, session));
  };

  before(async () => {
    store = await startObjectStore();
    suite.after(store.stop);
    post = await startMailServer(suite);
    const shared = {
      ...(await emptyInstallation(suite)),
      ...(await store.settings('shared')),
      SMTP_URL: post.url,
    };

    // The second server reaches both through gates, so that it can lose them.
    const database = new URL(shared.DATABASE_URL);
    gates = {
      database: await startGate(database.port),
      store: await startGate(store.port),
    };
    Object.values(gates).forEach(gate => suite.after(gate.stop));
    database.port = gates.database.port;
    const gated = {
      DATABASE_URL: database.href,
      DATA_DIR: await emptyFolder(suite),
      ...(await store.settings('shared', gates.store.port)),
    };

    servers = await Promise.all([
      serveProcess(shared),
      serveProcess({ ...shared, ...gated }),
    ]);
    servers.forEach(server => suite.after(() => server.stop('SIGKILL')));
    await initCompany(shared);
    first = await signInAt(servers[0]);
    second = apiClient(servers[1].url, first);
  });

  after(async () => {
    for (const cleanUp of cleanUps) await cleanUp();
  });

  test('changes, chat and files cross between them', async () => {
    const [staff, staffOnSecond] = await addStaff('crossing@example.com');
    const [here, there] = await Promise.all([
      first.socket(),
      staffOnSecond.socket(),
    ]);
    const { id: project_id } = await first.post('/projects', {
      ...job,
      member_ids: [staff.user.id],
    });
    await there.next(
      ({ data }) => data.kind === 'projects' && data.project_id === project_id,
    );
    const body = 'Longer than a PostgreSQL notification may be. '
      .repeat(200)
      .trim();
    there.send('message.send', { project_id, body });
    assert.equal(
      (await here.next(frame => frame.type === 'message.new')).data.body,
      body,
    );
    const photo = await addPhoto(first, project_id, {
      crop: { x: 0, y: 0, w: 99, h: 99 },
    });
    for (const url of [photo.original_url, photo.thumb_url])
      assert.deepEqual(await second.get(url), await first.get(url));
  });

  test('disabling a user closes their sockets on both', async () => {
    const clients = await addStaff('leaving@example.com');
    const sockets = await Promise.all(clients.map(client => client.socket()));
    await first.patch(`/users/${clients[0].user.id}`, { active: false });
    assert.deepEqual(
      await Promise.all(sockets.map(socket => socket.closed)),
      [4001, 4001],
    );
  });

  test('sign-in throttling is shared', async () => {
    const statuses = [];
    for (let attempt = 0; attempt < 6; attempt++) {
      statuses.push(
        (
          await [first, second][attempt % 2].try.post('/auth/login', {
            email: 'guess@example.com',
            password: 'wrong',
          })
        ).status,
      );
    }
    assert.deepEqual(statuses, [401, 401, 401, 401, 401, 429]);
  });

  test('of one van booked on both at once, exactly one booking is warned', async () => {
    const van = await first.post('/vehicles', { name: 'Van', capacity: 3 });
    for (let day = 10; day < 30; day++) {
      const event = {
        title: 'Run',
        starts_at: `2027-03-${day}T08:00:00Z`,
        ends_at: `2027-03-${day}T12:00:00Z`,
        vehicle_ids: [van.id],
      };
      const answers = await Promise.all(
        [first, second].map(client => client.try.post('/events', event)),
      );
      assert.deepEqual(answers.map(answer => answer.status).sort(), [201, 409]);
    }
  });

  test('no job is claimed by both', async () => {
    const emails = Array.from(
      { length: 16 },
      (_, index) => `job${10 + index}@example.com`,
    );
    for (const email of emails)
      await first.post('/users', { name: 'Sam', role: 'staff', email });
    await Promise.all(
      emails.map((email, index) =>
        [first, second][index % 2].post('/auth/code', { email }),
      ),
    );
    const received = () =>
      post
        .recipients()
        .filter(email => emails.includes(email))
        .sort();
    await eventually(() =>
      assert.equal(new Set(received()).size, emails.length),
    );
    assert.deepEqual(received(), emails);
  });

  test('a dead or hanging store is named, and uploads resume', async () => {
    for (const state of ['dead', 'hanging']) {
      gates.store.set(state);
      const { status, body } = await second.try.upload('/media', await jpeg());
      assert.deepEqual(
        [status, body.message],
        [503, 'The file store is not answering. Try again in a moment.'],
      );
      assert.equal((await second.try.get('/projects')).status, 200);
    }
    gates.store.set('open');
    await eventually(async () => second.upload('/media', await jpeg()));
  });

  test('a lost database is named and closes sockets, and both resume', async () => {
    const socket = await second.socket();
    gates.database.set('dead');
    await socket.closed;
    for (const { status, body } of [
      await second.try.post('/projects', job),
      await second.try.get('/health'),
    ]) {
      assert.deepEqual(
        [status, body.message],
        [503, 'The database is not answering. Try again in a moment.'],
      );
    }
    gates.database.set('open');
    const reconnected = await eventually(async () => {
      const attempt = await second.socket();
      await Promise.race([
        attempt.drain(),
        attempt.closed.then(code =>
          Promise.reject(new Error(`Closed with ${code}`)),
        ),
      ]);
      return attempt;
    });
    const { id } = await first.post('/projects', job);
    await reconnected.next(({ data }) => data.project_id === id);
  });

  test('killing one mid-write loses nothing that it acknowledged', async () => {
    const { id: project_id } = await first.post('/projects', job);
    const photos = [];
    const keepAdding = async () => {
      while (photos.push(await addPhoto(second, project_id)) < 12);
      await servers[1].stop('SIGKILL');
    };
    await Promise.allSettled([keepAdding(), keepAdding(), keepAdding()]);
    assert.ok(photos.length >= 12);
    for (const photo of photos)
      await first.get((await first.get(`/photos/${photo.id}`)).original_url);
    await addPhoto(first, project_id);
  });

  test('a firm moves up from SQLite and a folder with equal records and files', async context => {
    const small = { DATA_DIR: await emptyFolder(context) };
    const large = {
      ...(await emptyInstallation(context)),
      ...(await store.settings('moved')),
    };
    const contents = await withPlatform(small, async platform => {
      await seedDemo(platform, {
        password: OWNER.password,
        timeZone: 'Asia/Tokyo',
      });
      return contentsOf(platform);
    });
    const file = path.join(small.DATA_DIR, 'backup.tar');
    assert.equal((await renosite(['backup', file], small)).stderr, '');
    assert.equal((await renosite(['restore', file], large)).stderr, '');
    assert.deepEqual(await withPlatform(large, contentsOf), contents);
  });
});
