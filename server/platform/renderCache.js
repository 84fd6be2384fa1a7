import { randomUUID } from 'node:crypto';
import {
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '#rules/time.js';

const KEPT_MS = 30 * DAY_MS;

/** Pictures made from stored files, kept on this server's disk. Any of them can be lost and made again. */
export const createRenderCache = ({ dataDir, scratchDir }) => {
  const root = path.join(dataDir, 'cache');
  const underWay = new Map();

  const keep = async (file, bytes) => {
    const draft = path.join(scratchDir, randomUUID());
    await writeFile(draft, bytes, { flush: true });
    await mkdir(path.dirname(file), { recursive: true });
    await rename(draft, file);
  };

  const forget = fileKey =>
    rm(path.join(root, fileKey), { recursive: true, force: true });

  return {
    forget,
    /** The rendering `name` of a stored file, made once however many ask at the same time. */
    get(fileKey, name, render) {
      const file = path.join(root, fileKey, name);
      if (!underWay.has(file)) {
        let rendered = false;
        const bytes = readFile(file).catch(() => (rendered = true) && render());
        underWay.set(file, bytes);
        // The answer does not wait for the disk, and survives a full one.
        bytes
          .then(made => rendered && keep(file, made))
          .catch(() => {})
          .finally(() => underWay.delete(file));
      }
      return underWay.get(file);
    },
    async forgetOld() {
      for (const fileKey of await readdir(root).catch(() => [])) {
        const { mtimeMs } = await stat(path.join(root, fileKey));
        if (Date.now() - mtimeMs > KEPT_MS) await forget(fileKey);
      }
    },
  };
};
