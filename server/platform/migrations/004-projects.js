import { isPostgres } from '../database/dialect.js';
import { RECORD_COLUMNS, createTable } from '../database/schema.js';

const PROJECT_ID = 'text not null references projects(id) on delete cascade';
const BLANK_TEXT = "text not null default ''";

const FILTER_COLUMNS = ['archived_at', 'status'];
const SEARCH_COLUMNS = [
  'search_text',
  'contacts_text',
  'internal_contacts_text',
];

const SORT_COLUMNS = [
  'sort_name',
  'sort_status',
  'start_date',
  'sort_end',
  'late_days',
  'progress',
  'created_at',
];

/**
 * An index for each order of the list, and one for its counts. On SQLite they
 * also hold the searched text, so that a search reads no row that it does not
 * return. PostgreSQL limits the size of an index entry, and scans quickly without.
 */
const listIndexes = db =>
  [
    ...SORT_COLUMNS.map(column => [column, 'id', ...FILTER_COLUMNS]),
    ['status', 'late_days', 'archived_at'],
  ].map(columns => [
    'company_id',
    ...columns,
    ...(isPostgres(db) ? [] : SEARCH_COLUMNS),
  ]);

export const up = async db => {
  await createTable(
    db,
    'projects',
    {
      ...RECORD_COLUMNS,
      archived_at: 'text',
      status: "text not null default 'planned'",
      name: 'text not null',
      color: 'integer not null default 0',
      sort_name: BLANK_TEXT,
      sort_status: BLANK_TEXT,
      client_name: BLANK_TEXT,
      address: BLANK_TEXT,
      lat: 'real',
      lng: 'real',
      pin_source: 'text',
      pin_problem: 'text',
      start_date: 'text not null',
      end_date: 'text',
      sort_end: BLANK_TEXT,
      progress: 'integer not null default 0',
      progress_mode: "text not null default 'manual'",
      working_days: 'json',
      holidays: 'json',

      // Derived from the tasks, so that the list filters and sorts by index.
      task_count: 'integer not null default 0',
      task_progress: 'integer',
      planned_progress: 'integer',
      finish_date: 'text',
      forecast_finish: 'text',
      late_days: 'integer not null default 0',
      standing: 'text',
      late_cause: 'text',
      assessed_on: 'text',

      search_text: BLANK_TEXT,
      contacts_text: BLANK_TEXT,
      internal_contacts_text: BLANK_TEXT,

      access_notes: BLANK_TEXT,
      parking_notes: BLANK_TEXT,
      hours_notes: BLANK_TEXT,
      internal_notes: BLANK_TEXT,
    },
    {
      indexes: [...listIndexes(db), ['pin_problem', 'company_id']],
    },
  );

  await createTable(
    db,
    'project_members',
    {
      project_id: PROJECT_ID,
      user_id: 'text not null references users(id) on delete cascade',
      role_in_project: BLANK_TEXT,
      is_lead: 'boolean not null default false',
    },
    {
      primaryKey: ['project_id', 'user_id'],
      indexes: [['user_id', 'project_id']],
    },
  );

  await createTable(
    db,
    'project_firms',
    {
      project_id: PROJECT_ID,
      firm_id: 'text not null references firms(id) on delete cascade',
    },
    {
      primaryKey: ['project_id', 'firm_id'],
      indexes: [['firm_id', 'project_id']],
    },
  );

  await createTable(
    db,
    'contacts',
    {
      ...RECORD_COLUMNS,
      name: 'text not null',
      kind: "text not null default 'other'",
      organisation: BLANK_TEXT,
      phone: 'text',
      email: 'text',
      note: BLANK_TEXT,
      search_text: BLANK_TEXT,
    },
    { indexes: [['company_id', 'search_text', 'id']] },
  );

  await createTable(
    db,
    'project_contacts',
    {
      project_id: PROJECT_ID,
      contact_id: 'text not null references contacts(id) on delete cascade',
      role: BLANK_TEXT,
      internal: 'boolean not null default false',
    },
    {
      primaryKey: ['project_id', 'contact_id'],
      indexes: [['contact_id', 'project_id']],
    },
  );
};
