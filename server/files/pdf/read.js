import { readFile } from 'node:fs/promises';
import { MEGABYTE } from '#rules/limits.js';
import { createWorkers } from '../../platform/workers/workers.js';
import { inHeavyQueue, thumbnailOf } from '../pictures/engine.js';
import { asPicture } from './render.js';

const WORKER = new URL('./inspectWorker.js', import.meta.url);

const HEAVY_BYTES = 10 * MEGABYTE;

// Only ending a thread gives its engine's memory back at once.
const inspectAlone = file =>
  inHeavyQueue(() => {
    const thread = createWorkers({ threads: 1 });
    return thread.run(WORKER, file).finally(thread.stop);
  });

/** A PDF, given by its `path` and `size` or its `bytes`, as it is stored: `{kind, mime, extension, bytes, thumbnail, facts}`. */
export const readPdf = async (
  platform,
  { path, bytes, size = bytes.length },
) => {
  const { sizes, cover } = await (size > HEAVY_BYTES
    ? inspectAlone({ path, bytes })
    : platform.workers.run(WORKER, { path, bytes }));
  return {
    kind: 'pdf',
    mime: 'application/pdf',
    extension: 'pdf',
    bytes: bytes ?? (await readFile(path)),
    thumbnail: await thumbnailOf(await asPicture(cover)),
    facts: { page_sizes: sizes },
  };
};
