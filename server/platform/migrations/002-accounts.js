import { createTable, RECORD_COLUMNS } from '../database/schema.js';

const USER_ID = 'text not null references users(id)';

export const up = async db => {
  await createTable(
    db,
    'firms',
    {
      ...RECORD_COLUMNS,
      name: 'text not null',
      folded_name: 'text not null',
      trade: 'text not null',
    },
    { indexes: [['company_id', 'folded_name', 'id']] },
  );
  await createTable(
    db,
    'users',
    {
      ...RECORD_COLUMNS,
      firm_id: 'text references firms(id)',
      name: 'text not null',
      folded_name: 'text not null',
      email: 'text',
      phone: 'text',
      role: 'text not null',
      active: 'boolean not null',
      trades: 'json not null',
      can_drive: 'boolean not null',
      on_board: 'boolean not null',
      notify: 'json not null',
      push_token: 'text',
      first_sign_in_at: 'text',
    },
    {
      indexes: [['company_id', 'folded_name', 'id'], ['firm_id']],
      unique: [['email']],
    },
  );
  await createTable(
    db,
    'vehicles',
    {
      ...RECORD_COLUMNS,
      name: 'text not null',
      folded_name: 'text not null',
      plate: 'text not null',
      capacity: 'integer not null',
      active: 'boolean not null',
    },
    { indexes: [['company_id', 'folded_name', 'id']] },
  );
  await createTable(
    db,
    'passwords',
    { user_id: USER_ID, hash: 'text not null' },
    { primaryKey: ['user_id'] },
  );
  await createTable(
    db,
    'sessions',
    {
      id: 'text primary key not null',
      token_hash: 'text not null',
      user_id: USER_ID,
      address: 'text not null',
      may_set_password: 'boolean not null',
      revoked: 'boolean not null',
      last_used_at: 'text not null',
    },
    { indexes: [['user_id']], unique: [['token_hash']] },
  );
  await createTable(
    db,
    'sign_in_codes',
    {
      user_id: USER_ID,
      source: 'text not null',
      hash: 'text not null',
      tries: 'integer not null',
      expires_at: 'text not null',
    },
    { primaryKey: ['user_id', 'source'] },
  );
  await createTable(db, 'sign_in_counters', {
    key: 'text primary key not null',
    count: 'integer not null',
    resets_at: 'text not null',
  });
};
