// How unsent photos and edits lie over a list of the server's photos.
import { sameCrop } from '#rules/crop.js';
import { fold } from '#rules/text.js';
import { asInstant, dateIn } from '#rules/time.js';

const progressOf = item => ({
  upload_state: item.state,
  outbox_id: item.id,
  upload_error: item.error?.message ?? null,
});

const unsentPhoto = (item, viewer, zone) => ({
  caption: '',
  part: 'other',
  crop: null,
  ...item.payload.fields,
  ...item.payload.size,
  ...progressOf(item),
  id: item.subject,
  file: item.payload.file,
  taken_at: asInstant(item.payload.fields.taken_at ?? item.created_at, zone),
  uploader_id: viewer.id,
  uploader: viewer,
  version: 1,
});

const edited = (photo, item) => {
  const { changes } = item.payload;
  const recropped =
    'crop' in changes && !sameCrop(photo, photo.crop, changes.crop);
  return {
    ...photo,
    ...changes,
    // The first item still to go is the one whose state the user needs.
    ...(photo.upload_state === 'done' ? progressOf(item) : {}),
    crop_pending: photo.crop_pending || recropped,
  };
};

export const photoLayers = (viewer, zone) => ({
  'photo.add': (photos, item) =>
    photos.some(photo => photo.id === item.subject)
      ? photos
      : [unsentPhoto(item, viewer, zone), ...photos],
  'photo.edit': (photos, item) =>
    photos.map(photo =>
      photo.id === item.subject ? edited(photo, item) : photo,
    ),
});

/** The server's list filters, for the photos that it has not seen yet. */
export const matchesFilters = (photo, filters, zone) => {
  const day = dateIn(photo.taken_at, zone);
  return (
    !filters.trashed &&
    ['project_id', 'part', 'uploader_id'].every(
      field => !filters[field] || filters[field] === photo[field],
    ) &&
    (!filters.from || day >= filters.from) &&
    (!filters.to || day <= filters.to) &&
    fold(photo.caption).includes(fold(filters.q ?? ''))
  );
};

export const newestFirst = (first, second) =>
  Date.parse(second.taken_at) - Date.parse(first.taken_at);
