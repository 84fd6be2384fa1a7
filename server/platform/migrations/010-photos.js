import { createTable, RECORD_COLUMNS } from '../database/schema.js';

export const up = async db => {
  await createTable(
    db,
    'photos',
    {
      ...RECORD_COLUMNS,
      project_id: 'text not null references projects(id) on delete cascade',
      uploader_id: 'text not null references users(id)',
      storage_key: 'text not null',
      width: 'integer not null',
      height: 'integer not null',
      taken_at: 'text not null',
      caption: 'text not null',
      folded_caption: 'text not null',
      part: 'text not null',
      crop: 'json',
      lat: 'real',
      lng: 'real',
      before_photo_id: 'text references photos(id) on delete set null',
      trashed_at: 'text',
    },
    {
      indexes: [
        ['project_id', 'taken_at', 'id'],
        ['project_id', 'uploader_id', 'trashed_at'],
        ['company_id', 'taken_at', 'id'],
        ['storage_key'],
        ['before_photo_id'],
      ],
    },
  );
};
