import { createTable, RECORD_COLUMNS } from '../database/schema.js';

const PROJECT_ID = 'text not null references projects(id) on delete cascade';
const TASK_ID = 'text not null references tasks(id) on delete cascade';

export const up = async db => {
  // Planned dates are derived on every read, so only what they come from is stored.
  await createTable(
    db,
    'tasks',
    {
      ...RECORD_COLUMNS,
      project_id: PROJECT_ID,
      name: 'text not null',
      phase: 'text',
      trade: 'text',
      note: 'text not null',
      position: 'real not null',
      duration_days: 'integer not null',
      idle_days: 'integer not null',
      estimate_days: 'integer not null',
      depends_on: 'json not null',
      not_before: 'text',
      pinned_start: 'text',
      assignee_ids: 'json not null',
      firm_id: 'text references firms(id) on delete set null',
      progress: 'integer not null',
      actual_start: 'text',
      actual_finish: 'text',
      baseline_start: 'text',
      baseline_end: 'text',
    },
    { indexes: [['project_id', 'position', 'id'], ['firm_id']] },
  );

  await createTable(
    db,
    'task_assignees',
    {
      task_id: TASK_ID,
      user_id: 'text not null references users(id)',
      project_id: 'text not null',
    },
    {
      primaryKey: ['task_id', 'user_id'],
      indexes: [['user_id', 'project_id']],
    },
  );

  await createTable(
    db,
    'progress_reports',
    {
      seq: 'serial',
      task_id: TASK_ID,
      author_id: 'text references users(id)',
      progress: 'integer not null',
      note: 'text not null',
      reported_at: 'text not null',
    },
    { indexes: [['task_id', 'reported_at', 'seq']] },
  );

  await createTable(
    db,
    'templates',
    { ...RECORD_COLUMNS, name: 'text not null', tasks: 'json not null' },
    { indexes: [['company_id', 'name']] },
  );
};
