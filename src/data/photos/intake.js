import { scaleCrop, tidyCrop } from '#rules/crop.js';
import { LIMITS, MEGABYTE } from '#rules/limits.js';
import { dropFile, dropTemporaryFile, keepFile } from '../../device/files';
import { newId } from '../../device/ids';
import { quickCrop } from '../../device/quickCrop';
import { shrinkPhoto } from '../../device/shrinkPhoto';
import { store } from '../../store';
import { onSignOut } from '../session';
import { addPhoto, editPhoto } from './actions';

const signedInUserId = () => store.getState().user.user?.id;

const queue = async (picture, details, userId) => {
  if (picture.size > LIMITS.imageBytes) {
    throw new Error(`It is larger than ${LIMITS.imageBytes / MEGABYTE} MB.`);
  }
  const shrunk = await shrinkPhoto(picture);
  const { width, height, taken_at, lat, lng } = shrunk;
  const file = await keepFile(shrunk, `${newId()}.jpg`);
  try {
    if (signedInUserId() !== userId) {
      throw new Error('You signed out before it was saved.');
    }
    const id = await addPhoto({
      ...details,
      file,
      width,
      height,
      taken_at,
      lat,
      lng,
    });
    return { id, shrunk };
  } catch (error) {
    await dropFile(file);
    throw error;
  }
};

// The outbox deletes its file once sent, so "Crop now" needs a copy. Only the newest is held.
let heldCopy = null;

const holdCopy = copy => {
  const previous = heldCopy;
  heldCopy = copy;
  return previous && dropTemporaryFile(previous);
};

onSignOut(() => holdCopy(null));

let line = Promise.resolve();

/**
 * Shrinks a shot or a pick and puts it in the outbox. Pictures take turns, which keeps their order
 * and only one decoded in memory. Gives the photo's `id` and its `shrunk` copy.
 */
export const takeInPicture = (picture, details) => {
  const userId = signedInUserId();
  const turn = line.then(() => queue(picture, details, userId));
  line = turn
    .then(({ shrunk }) => holdCopy(shrunk))
    .finally(() => dropTemporaryFile(picture))
    .catch(() => {});
  return turn;
};

/** The frame is drawn on the shrunk copy, so it is already in the pixels that the server holds. */
export const cropJustTaken = async ({ id, shrunk }) => {
  const frame = await quickCrop(shrunk);
  if (frame) {
    const size = { width: shrunk.width, height: shrunk.height };
    const crop = tidyCrop(size, scaleCrop(frame, size, size));
    await editPhoto({ id, version: 1 }, { crop });
  }
};
