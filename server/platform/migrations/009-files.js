import { createTable } from '../database/schema.js';

export const up = async db => {
  await createTable(
    db,
    'files',
    {
      key: 'text primary key not null',
      company_id: 'text not null references companies(id)',
      uploader_id: 'text not null references users(id)',
      kind: 'text not null',
      mime: 'text not null',
      size: 'integer not null',
      facts: 'json not null',
      stored: 'boolean not null',
      ever_attached: 'boolean not null',
      unreferenced_since: 'text',
      created_at: 'text not null',
    },
    { indexes: [['unreferenced_since']] },
  );
  await createTable(
    db,
    'file_references',
    {
      owner_kind: 'text not null',
      owner_id: 'text not null',
      file_key: 'text not null references files(key)',
      project_id: 'text not null references projects(id) on delete cascade',
      audience: 'text not null',
      author_id: 'text references users(id)',
    },
    {
      primaryKey: ['owner_id', 'owner_kind', 'file_key'],
      indexes: [['file_key'], ['project_id']],
    },
  );
};
