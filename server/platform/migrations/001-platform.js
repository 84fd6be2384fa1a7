import { createTable } from '../database/schema.js';

export const up = async db => {
  await createTable(db, 'companies', {
    id: 'text primary key not null',
    name: 'text not null',
    time_zone: 'text not null',
    country: 'text',
    working_days: 'json not null',
    holidays: 'json not null',
    day_start: 'text not null',
    day_end: 'text not null',
    needs_setup: 'boolean not null',
    version: 'integer not null',
    created_at: 'text not null',
    updated_at: 'text not null',
  });
  await createTable(
    db,
    'changes',
    {
      seq: 'serial',
      company_id: 'text not null',
      project_id: 'text',
      kind: 'text not null',
      record_id: 'text not null',
      action: 'text not null',
      actor_id: 'text',
      session_id: 'text',
      before: 'json',
      after: 'json',
      version: 'integer',
      at: 'text not null',
    },
    {
      indexes: [
        ['record_id', 'seq'],
        ['project_id', 'seq'],
      ],
    },
  );
  await createTable(
    db,
    'receipts',
    {
      user_id: 'text not null',
      key: 'text not null',
      fingerprint: 'text not null',
      status: 'integer not null',
      answer: 'json',
      at: 'text not null',
    },
    { primaryKey: ['user_id', 'key'], indexes: [['at']] },
  );
  await createTable(
    db,
    'jobs',
    {
      key: 'text primary key not null',
      kind: 'text not null',
      payload: 'json not null',
      run_at: 'text not null',
      attempts: 'integer not null',
      claim: 'text',
    },
    { indexes: [['run_at']] },
  );
  await createTable(db, 'signals', {
    id: 'serial',
    payload: 'json not null',
    at: 'text not null',
  });
};
