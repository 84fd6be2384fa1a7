import {
  RECORD_COLUMNS,
  createIndex,
  createTable,
} from '../database/schema.js';

const SPAN = { starts_at: 'text not null', ends_at: 'text not null' };

// Most rows leave these columns empty, and then a save does not touch the index.
const indexWhereSet = (db, table, ...columns) =>
  createIndex(db, table, columns, { where: `${columns[0]} is not null` });

export const up = async db => {
  await createTable(
    db,
    'events',
    {
      ...RECORD_COLUMNS,
      ...SPAN,
      project_id: 'text references projects(id) on delete cascade',
      task_id: 'text references tasks(id) on delete set null',
      series_id: 'text',
      repeats: 'text',
      title: 'text not null',
      note: 'text not null',
      user_ids: 'json not null',
      vehicle_ids: 'json not null',
      drivers: 'json not null',
      firm_id: 'text references firms(id)',
      headcount: 'integer',
      is_long: 'boolean not null',
    },
    {
      indexes: [
        ['company_id', 'starts_at', 'id'],
        ['company_id', 'is_long', 'ends_at'],
      ],
    },
  );
  for (const column of ['project_id', 'task_id', 'series_id', 'firm_id']) {
    await indexWhereSet(db, 'events', column, 'company_id', 'starts_at', 'id');
  }
  await createTable(
    db,
    'absences',
    {
      ...RECORD_COLUMNS,
      ...SPAN,
      user_id: 'text references users(id) on delete cascade',
      vehicle_id: 'text references vehicles(id) on delete cascade',
      reason: 'text not null',
    },
    { indexes: [['company_id', 'ends_at']] },
  );
  await createTable(
    db,
    'crews',
    {
      ...RECORD_COLUMNS,
      name: 'text not null',
      user_ids: 'json not null',
      vehicle_ids: 'json not null',
    },
    { indexes: [['company_id', 'name']] },
  );

  // Derived from events and absences: who and what is taken when, and where that overlaps.
  await createTable(
    db,
    'bookings',
    {
      ...SPAN,
      resource_id: 'text not null',
      event_id: 'text references events(id) on delete cascade',
      absence_id: 'text references absences(id) on delete cascade',
      is_long: 'boolean not null',
    },
    {
      indexes: [['resource_id', 'is_long', 'ends_at'], ['event_id']],
    },
  );
  await indexWhereSet(db, 'bookings', 'absence_id');
  await createTable(
    db,
    'clashes',
    {
      ...SPAN,
      id: 'text not null',
      company_id: 'text not null',
      resource_id: 'text not null',
      event_id: 'text not null references events(id) on delete cascade',
      other_event_id: 'text references events(id) on delete cascade',
      absence_id: 'text references absences(id) on delete cascade',
    },
    {
      indexes: [['company_id', 'ends_at'], ['event_id'], ['other_event_id']],
    },
  );
  await indexWhereSet(db, 'clashes', 'absence_id');
};
