import { createIndex, createTable } from '../database/schema.js';

export const up = async db => {
  await createTable(
    db,
    'notices',
    {
      id: 'text primary key not null',
      company_id: 'text not null references companies(id)',
      user_id: 'text not null references users(id) on delete cascade',
      project_id: 'text references projects(id) on delete cascade',
      topic: 'text not null',
      group_key: 'text not null',
      title: 'text not null',
      body: 'text not null',
      link: 'json',
      lines: 'json not null',
      mailed: 'boolean not null',
      read_at: 'text',
      updated_at: 'text not null',
    },
    { indexes: [['user_id', 'updated_at', 'id'], ['project_id']] },
  );
  await createIndex(db, 'notices', ['user_id', 'read_at'], {
    where: 'read_at is null',
  });
};
