import { pickDocuments } from './documentPicker';

export const pickPhotos = async ({ limit } = {}) =>
  (await pickDocuments({ kinds: ['image'], multiple: limit !== 1 })).slice(
    0,
    limit,
  );
