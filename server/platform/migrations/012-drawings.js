import { createTable, RECORD_COLUMNS } from '../database/schema.js';

export const up = async db => {
  await createTable(
    db,
    'drawings',
    {
      ...RECORD_COLUMNS,
      project_id: 'text not null references projects(id) on delete cascade',
      document_id: 'text not null references documents(id) on delete cascade',
      page: 'integer not null',
      mm_per_unit: 'real',
      width_units: 'real not null',
      height_units: 'real not null',
    },
    {
      unique: [['document_id', 'page']],
      indexes: [['project_id', 'created_at', 'id']],
    },
  );
  await createTable(
    db,
    'markups',
    {
      ...RECORD_COLUMNS,
      project_id: 'text not null references projects(id) on delete cascade',
      drawing_id: 'text not null references drawings(id) on delete cascade',
      author_id: 'text not null references users(id)',
      layer: 'text not null',
      kind: 'text not null',
      points: 'json not null',
      text: 'text',
      color: 'text not null',
      erased_at: 'text',
      erased_by: 'text references users(id)',
    },
    {
      indexes: [
        ['drawing_id', 'erased_at', 'created_at', 'id'],
        ['project_id'],
        ['erased_at'],
      ],
    },
  );
};
