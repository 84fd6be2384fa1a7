import readExif from 'exif-reader';
import { latitude, longitude } from '#rules/schemas/common.js';

const degrees = (parts, hemisphere) =>
  Array.isArray(parts)
    ? (parts[0] + parts[1] / 60 + parts[2] / 3600) *
      (/[SW]/.test(hemisphere) ? -1 : 1)
    : NaN;

const placeOf = gps => {
  const lat = latitude.safeParse(
    degrees(gps.GPSLatitude, gps.GPSLatitudeRef),
  ).data;
  const lng = longitude.safeParse(
    degrees(gps.GPSLongitude, gps.GPSLongitudeRef),
  ).data;
  // Cameras without a fix write zeros.
  return lat !== undefined && lng !== undefined && (lat || lng)
    ? { lat, lng }
    : {};
};

// The library gives the camera's wall clock as if it were UTC. An unset clock reads as year 0.
const timeOf = ({ DateTimeOriginal: taken, OffsetTimeOriginal: offset }) => {
  const year = taken instanceof Date && taken.getUTCFullYear();
  if (!(year >= 1970 && year < 3000)) return {};
  return {
    taken_at:
      taken.toISOString().slice(0, 19) +
      (/^[+-][01]\d:[0-5]\d$/.test(offset) ? offset : ''),
  };
};

/** Any of `{taken_at, lat, lng}`. The time has no offset where the camera wrote none. */
export const timeAndPlace = exif => {
  try {
    const { Photo = {}, GPSInfo = {} } = readExif(exif);
    return { ...timeOf(Photo), ...placeOf(GPSInfo) };
  } catch {
    // A picture is worth keeping without its metadata.
    return {};
  }
};
