import { createTable, RECORD_COLUMNS } from '../database/schema.js';

const PROJECT_DAY = {
  project_id: 'text not null references projects(id) on delete cascade',
  date: 'text not null',
};

export const up = async db => {
  await createTable(
    db,
    'reports',
    {
      ...RECORD_COLUMNS,
      ...PROJECT_DAY,
      author_id: 'text not null references users(id)',
      work_text: 'text not null',
      hours: 'real',
      headcount: 'integer',
      weather: 'text not null',
      photo_ids: 'json not null',
      photo_copies: 'json',
      lat: 'real',
      lng: 'real',
      status: 'text not null',
      review_comment: 'text',
      submitted_at: 'text',
      edit_id: 'text',
    },
    {
      unique: [['author_id', 'date', 'project_id']],
      indexes: [
        ['project_id', 'date', 'id'],
        ['company_id', 'date', 'id'],
        ['company_id', 'status', 'date', 'id'],
        ['author_id', 'status'],
      ],
    },
  );
  await createTable(
    db,
    'report_dismissals',
    {
      ...PROJECT_DAY,
      user_id: 'text not null references users(id) on delete cascade',
    },
    { primaryKey: ['user_id', 'date', 'project_id'] },
  );
};
