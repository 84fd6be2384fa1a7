import { PART_LABELS } from '#rules/schemas/photos.js';
import { photosApi, uploadMedia } from '../../../api/photos';
import { dropFile, keptFile } from '../../../device/files';
import { refreshAfterSending, rememberPhoto } from '../../photos/cache';

export const photoAdd = {
  name: 'photo.add',
  creates: true,

  send: async ({ subject, payload }, request) => {
    const file = await keptFile(payload.file, { type: 'image/jpeg' });
    const { storage_key } = await uploadMedia(file, request('file'));
    const body = { ...payload.fields, id: subject, storage_key };
    rememberPhoto(await photosApi.create(body, request()));
  },

  refresh: refreshAfterSending,

  release: ({ payload }) => dropFile(payload.file),

  describe: ({ subject, payload: { fields, file, size } }) => ({
    icon: 'image-outline',
    title: fields.caption || 'New photo',
    detail: PART_LABELS[fields.part],
    photo: { id: subject, file, ...size, crop: fields.crop },
  }),
};
