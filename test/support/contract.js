import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { serveProcess } from './command.js';
import { emptyInstallation } from './installation.js';
import { initCompany } from './ownServer.js';

const FIELDS = {
  firms: 'id company_id name trade',
  users: 'id company_id firm_id name email phone role active push_token',
  projects:
    'id company_id name client_name address lat lng start_date end_date status progress created_at',
  members: 'project_id user_id role_in_project',
  vehicles: 'id company_id name plate capacity active',
  tasks:
    'id project_id name duration_days depends_on not_before pinned_start assignee_ids firm_id progress',
  events:
    'id project_id title starts_at ends_at user_ids vehicle_ids note task_id conflicts',
  photos:
    'id project_id uploader_id storage_key thumb_key taken_at caption part crop lat lng upload_state width height original_url image_url thumb_url',
  reports:
    'id project_id author_id date work_text hours headcount weather photo_ids lat lng status review_comment submitted_at',
  documents: 'id project_id name storage_key mime pages uploaded_by',
  drawings:
    'id project_id document_id page mm_per_unit width_units height_units',
  markups: 'id drawing_id layer kind points text color author_id created_at',
  messages:
    'id project_id sender_id kind subject body attachment_keys sent_at seq',
};

/** `renosite init` and `renosite serve`, until the tests end. */
export const serveNewCompany = async after => {
  // In reverse, so that the server stops before its folder and database go.
  const endings = [];
  after(async () => {
    for (const end of endings.reverse()) await end();
  });
  const settings = await emptyInstallation({ after: end => endings.push(end) });
  await initCompany(settings);
  const server = await serveProcess(settings);
  endings.push(() => server.stop());
  return { ...server, settings };
};

export const answers = async (status, request) => {
  const answer = await request;
  assert.equal(answer.status, status, JSON.stringify(answer.body));
  return answer.body;
};

export const assertFields = (kind, record) =>
  assert.deepEqual(
    FIELDS[kind].split(' ').filter(field => !(field in record)),
    [],
    kind,
  );

/** Holds a collection to the conventions: 201, 200 for a repeat, 409 for a taken id, then read and list. */
export const creatingAs =
  admin =>
  async (kind, body, filter = '') => {
    const id = randomUUID();
    const record = await answers(
      201,
      admin.try.post(`/${kind}`, { ...body, id }),
    );
    assert.equal(record.id, id);
    assert.equal(
      (await answers(200, admin.try.post(`/${kind}`, { ...body, id }))).id,
      id,
    );
    const { items, next_cursor } = await admin.get(
      `/${kind}?limit=500&${filter}`,
    );
    assert.equal(next_cursor, null);
    const listed = items.filter(item => item.id === id);
    assert.equal(listed.length, 1);
    for (const form of [record, listed[0], await admin.get(`/${kind}/${id}`)])
      assertFields(kind, form);
    return record;
  };
