import { readFile } from 'node:fs/promises';
import decode from 'heic-decode';
import { encodeUpright } from './encode.js';
import { loadSharp } from './engine.js';

// libheif turns the pixels upright itself, so the EXIF orientation must not be applied again.
export default async ({ path, asDocument }) => {
  const [sharp, { width, height, data }] = await Promise.all([
    loadSharp(),
    decode({ buffer: await readFile(path) }),
  ]);
  return encodeUpright(sharp(data, { raw: { width, height, channels: 4 } }), {
    asDocument,
  });
};
