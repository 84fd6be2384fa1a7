import { readFile } from 'node:fs/promises';
import { AppError, invalid } from '#rules/errors.js';
import { LIMITS } from '#rules/limits.js';
import { encodeUpright } from './encode.js';
import {
  inHeavyQueue,
  inPictureQueue,
  loadSharp,
  thumbnailOf,
} from './engine.js';
import { timeAndPlace } from './exif.js';

const HEIC_WORKER = new URL('./heicWorker.js', import.meta.url);
const HEAVY_PIXELS = 26_000_000;
const MOST_BYTES_PER_PIXEL = 1;

const asDamaged = error => {
  throw error instanceof AppError
    ? error
    : invalid({ file: 'This picture is damaged or incomplete.' });
};

const refuseTooManyPixels = ({ width, height }, most) => {
  if (width * height <= most) return;
  throw invalid({
    file: `This picture has ${Math.ceil((width * height) / 1e6)} megapixels; the limit is ${most / 1e6}.`,
  });
};

// What the app sends: compressing it a second time would only lose detail.
const isAlreadyStoredForm = (
  { format, space, width, height, exif, xmp, iptc },
  size,
) =>
  format === 'jpeg' &&
  space === 'srgb' &&
  !exif &&
  !xmp &&
  !iptc &&
  Math.max(width, height) <= LIMITS.photoEdge &&
  size <= width * height * MOST_BYTES_PER_PIXEL;

/** An uploaded picture as it is stored: `{kind, mime, extension, bytes, thumbnail, facts}`. */
export const readPicture = async (platform, { path, size }, { asDocument }) => {
  const sharp = await loadSharp();
  const header = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(asDamaged);
  const isHeic = header.format === 'heif';
  refuseTooManyPixels(header, isHeic ? LIMITS.heicPixels : LIMITS.imagePixels);

  const encode = async () => {
    if (isHeic) return platform.workers.run(HEIC_WORKER, { path, asDocument });
    if (isAlreadyStoredForm(header, size))
      return { ...header, bytes: await readFile(path) };
    return encodeUpright(sharp(path), {
      asDocument,
      isLineArt: header.format === 'png',
    });
  };

  const inTurn =
    isHeic || header.width * header.height > HEAVY_PIXELS
      ? inHeavyQueue
      : inPictureQueue;
  return inTurn(async () => {
    const { bytes, format, width, height } = await encode();
    return {
      kind: asDocument ? 'image' : 'photo',
      mime: `image/${format}`,
      extension: format === 'png' ? 'png' : 'jpg',
      bytes,
      thumbnail: await thumbnailOf(sharp(bytes)),
      facts: { width, height, ...timeAndPlace(header.exif) },
    };
  }).catch(asDamaged);
};
