import { photosApi } from '../../api/photos';
import { newId } from '../../device/ids';
import { outbox } from '../outbox';
import { refreshPhotos } from './cache';
import { dropFromLedger } from './ledgerSelection';

/** Queues a photo whose `file` is already in lasting storage. One `id` is queued once. */
export const addPhoto = async ({
  id = newId(),
  file,
  width,
  height,
  ...fields
}) => {
  await outbox.add({
    id,
    kind: 'photo.add',
    subject: id,
    payload: { file, size: { width, height }, fields },
  });
  return id;
};

/** Queues a new crop, caption or part. Works offline, and on a queued photo. */
export const editPhoto = (photo, changes) =>
  outbox.add({
    kind: 'photo.edit',
    subject: photo.id,
    payload: { changes, version: photo.version, thumb_url: photo.thumb_url },
  });

export const retryPhoto = photo => outbox.retry(photo.outbox_id);

/** Whether the server has yet to get this photo, so deleting it is final. */
export const isUnsent = photo =>
  Boolean(photo.file) && photo.upload_state !== 'done';

const changeOnServer = async (photo, request) => {
  if (isUnsent(photo)) throw new Error('Wait until this photo has uploaded.');
  await request();
  await refreshPhotos();
};

export const deletePhoto = async photo => {
  await (isUnsent(photo)
    ? outbox.discard(photo.outbox_id)
    : changeOnServer(photo, () => photosApi.remove(photo.id)));
  dropFromLedger(photo);
};

export const restorePhoto = photo =>
  changeOnServer(photo, () => photosApi.restore(photo.id));

const patchOnServer = (photo, patch) =>
  changeOnServer(photo, () =>
    photosApi.change(photo.id, { ...patch, version: photo.version }),
  );

export const movePhoto = async (photo, projectId) => {
  await patchOnServer(photo, { project_id: projectId });
  dropFromLedger(photo);
};

export const pairPhoto = (photo, beforeId) =>
  patchOnServer(photo, { before_photo_id: beforeId });
