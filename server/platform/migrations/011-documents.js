import { createTable, RECORD_COLUMNS } from '../database/schema.js';

export const up = async db => {
  await createTable(
    db,
    'documents',
    {
      ...RECORD_COLUMNS,
      project_id: 'text not null references projects(id) on delete cascade',
      uploaded_by: 'text not null references users(id)',
      name: 'text not null',
      storage_key: 'text not null',
      mime: 'text not null',
      size: 'integer not null',
      pages: 'integer not null',
      page_sizes: 'json not null',
    },
    {
      indexes: [
        ['project_id', 'created_at', 'id'],
        ['company_id', 'created_at', 'id'],
      ],
    },
  );
};
