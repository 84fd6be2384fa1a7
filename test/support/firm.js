import { foundCompany } from '../../server/accounts/company/service.js';
import { openSession } from '../../server/accounts/signIn/sessions.js';
import { newCall } from '../../server/platform/transact.js';
import { apiClient } from './client.js';
import { startServer } from './installation.js';

/**
 * A running company with a small fixed cast, each a signed-in API client. Jobs
 * wait for `runJobs`, and the clock stands at `now` where that is given.
 */
export const startFirm = async ({ timeZone = 'UTC', now, ...options } = {}) => {
  let fixedNow = now;
  const clock = () => new Date(fixedNow ?? Date.now()).toISOString();
  const server = await startServer({ clock, ...options });
  const { platform, url } = server;

  const signIn = async user =>
    apiClient(url, {
      user,
      ...(await openSession(newCall(platform, platform.db), user.id)),
    });
  const found = async (name, admin) =>
    signIn(
      await foundCompany(platform, {
        company: { name, time_zone: timeZone },
        admin,
      }),
    );

  const admin = await found('Test Builders', {
    name: 'Ada Admin',
    email: 'admin@example.com',
  });
  let added = 0;
  const addUser = async fields =>
    signIn(
      await admin.post('/users', {
        name: `Person ${++added}`,
        email: `person${added}@example.com`,
        role: 'staff',
        ...fields,
      }),
    );
  const addPartner = async (firm, fields) =>
    addUser({
      role: 'partner',
      firm_id: (await admin.post('/firms', firm)).id,
      ...fields,
    });

  const firm = {
    ...server,
    admin,
    staff: await addUser({ name: 'Sam Staff', email: 'staff@example.com' }),
    partner: await addPartner(
      { name: 'Volt Works', trade: 'Electrical' },
      { name: 'Pat Partner', email: 'partner@example.com' },
    ),
    otherPartner: await addPartner(
      { name: 'Pipe Masters', trade: 'Plumbing' },
      { name: 'Olga Other', email: 'other@example.com' },
    ),
    stranger: await found('Rival Builders', {
      name: 'Rita Rival',
      email: 'rival@example.com',
    }),
    nobody: apiClient(url),
    addUser,
    signIn,
    /** A project with `staff` and `partner` in it, and `otherPartner` outside it. */
    async newProject(fields) {
      const project = await admin.post('/projects', {
        name: 'Shared job',
        start_date: '2027-03-01',
        ...fields,
      });
      for (const { user } of [firm.staff, firm.partner])
        await admin.post(`/projects/${project.id}/members`, {
          user_id: user.id,
        });
      return project;
    },
    /** Moves the clock. Sessions are kept alive across the jump unless told otherwise. */
    async setNow(instant, { keepSessions = true } = {}) {
      fixedNow = instant;
      if (keepSessions)
        await platform.db
          .updateTable('sessions')
          .set({ last_used_at: clock() })
          .execute();
    },
    runJobs: platform.jobs.runDue,
    runChores: () =>
      platform.jobs.runChores((_name, error) => {
        throw error;
      }),
  };
  return firm;
};
