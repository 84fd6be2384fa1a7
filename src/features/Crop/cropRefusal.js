import { canEditPhoto } from '../../data/photos/rights';

/** Why this user cannot crop this photo now, or null. */
export const cropRefusal = (viewer, photo) => {
  if (!canEditPhoto(viewer, photo)) return 'You can crop only your own photos.';
  if (!photo.width) return 'This photo can be cropped once it has uploaded.';
  return null;
};
