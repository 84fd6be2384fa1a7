import ExifReader from 'exifreader';
import moment from 'moment';
import { takenAt } from '#rules/schemas/photos.js';

const readTags = bytes => {
  try {
    return ExifReader.load(bytes, {
      expanded: true,
      excludeTags: { xmp: true, icc: true },
    });
  } catch {
    // No metadata, or no picture at all: the server judges the bytes.
    return {};
  }
};

// With no offset it stays a wall-clock time, which the server reads in the company's zone.
const captureTime = exif => {
  const clock = moment.utc(
    exif?.DateTimeOriginal?.description ?? '',
    'YYYY:MM:DD HH:mm:ss',
    true,
  );
  const [offset] = exif?.OffsetTimeOriginal?.description.match(
    /^[+-]\d\d:\d\d$/,
  ) ?? [''];
  const taken_at = `${clock.format('YYYY-MM-DDTHH:mm:ss')}${offset}`;
  // A camera with a dead clock must not cost the photo: the server would refuse it.
  return takenAt.safeParse(taken_at).success ? { taken_at } : {};
};

// Cameras with no fix, and Android when it hides the place, write zeros.
const capturePlace = ({ Latitude: lat, Longitude: lng } = {}) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat || lng)
    ? { lat, lng }
    : {};

/** `{taken_at?, lat?, lng?}` from the ArrayBuffer of a picture, or of its first part. */
export const captureFacts = bytes => {
  const { exif, gps } = readTags(bytes);
  return { ...captureTime(exif), ...capturePlace(gps) };
};

export const isHeic = bytes => readTags(bytes).file?.FileType?.value === 'heic';
