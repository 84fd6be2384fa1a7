import { readFile } from 'node:fs/promises';
import { thumbnailOf } from '../pictures/engine.js';
import { asPicture } from './render.js';

const WORKER = new URL('./inspectWorker.js', import.meta.url);

/** A PDF, given by its `path` or its `bytes`, as it is stored: `{kind, mime, extension, bytes, thumbnail, facts}`. */
export const readPdf = async (platform, { path, bytes }) => {
  const { sizes, cover } = await platform.workers.run(WORKER, { path, bytes });
  return {
    kind: 'pdf',
    mime: 'application/pdf',
    extension: 'pdf',
    bytes: bytes ?? (await readFile(path)),
    thumbnail: await thumbnailOf(await asPicture(cover)),
    facts: { page_sizes: sizes },
  };
};
