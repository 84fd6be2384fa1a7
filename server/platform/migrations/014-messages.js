import { createTable } from '../database/schema.js';

const IN_PROJECT = 'text not null references projects(id) on delete cascade';

export const up = async db => {
  await createTable(
    db,
    'chats',
    {
      project_id: IN_PROJECT,
      company_id: 'text not null',
      last_seq: 'integer not null',
      last_sent_at: 'text not null',
    },
    { primaryKey: ['project_id'], indexes: [['company_id', 'last_sent_at']] },
  );
  await createTable(
    db,
    'messages',
    {
      id: 'text primary key not null',
      project_id: IN_PROJECT,
      seq: 'integer not null',
      sender_id: 'text not null references users(id)',
      kind: 'text not null',
      subject: 'text',
      body: 'text not null',
      attachments: 'json not null',
      emailed: 'boolean not null',
      sent_at: 'text not null',
    },
    { unique: [['project_id', 'seq']] },
  );
  await createTable(
    db,
    'chat_reads',
    {
      project_id: IN_PROJECT,
      user_id: 'text not null references users(id)',
      read_seq: 'integer not null',
    },
    { primaryKey: ['project_id', 'user_id'] },
  );
};
