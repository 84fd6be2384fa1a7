import { createTable } from '../database/schema.js';

const COMPANY_ID = 'text not null references companies(id)';
const USER_ID = 'text not null references users(id) on delete cascade';

export const up = async db => {
  await createTable(
    db,
    'moves',
    {
      seq: 'serial',
      id: 'text not null',
      company_id: COMPANY_ID,
      actor_id: USER_ID,
      kind: 'text not null',
      title: 'text not null',
      reach: 'text',
      changes: 'json not null',
      earlier_clashes: 'json not null',
      created_at: 'text not null',
      undone_at: 'text',
    },
    { indexes: [['company_id', 'seq']], unique: [['id']] },
  );
  // One row for each booking change that a person was told of. The event may be gone.
  await createTable(
    db,
    'answers',
    {
      id: 'serial',
      company_id: COMPANY_ID,
      user_id: USER_ID,
      notice_id: 'text not null references notices(id) on delete cascade',
      project_id: 'text references projects(id) on delete cascade',
      event_id: 'text not null',
      label: 'text not null',
      before: 'text',
      after: 'text',
      starts_at: 'text not null',
      ends_at: 'text not null',
      state: 'text not null',
      note: 'text not null',
    },
    {
      indexes: [
        ['company_id', 'ends_at'],
        ['user_id', 'event_id', 'id'],
        ['notice_id', 'event_id'],
        ['project_id'],
      ],
    },
  );
  await createTable(
    db,
    'feeds',
    {
      user_id: USER_ID,
      token_hash: 'text not null',
      created_at: 'text not null',
    },
    { primaryKey: ['user_id'], unique: [['token_hash']] },
  );
};
