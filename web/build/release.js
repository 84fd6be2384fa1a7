import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

// Other alphabets' font files are fetched only by those who read them.
const KEPT_OFFLINE = /\.(js|css)$|\/(inter-latin|icons)-/;
const COMPRESSIBLE = /\.(js|css)$/;

/** Emits the service worker, headed by the list of this build's files. */
export const serviceWorker = ({ source, base }) => ({
  name: 'service-worker',
  enforce: 'post',
  async generateBundle(_options, bundle) {
    const files = Object.keys(bundle)
      .filter(name => KEPT_OFFLINE.test(name))
      .map(name => base + name)
      .sort();
    const name = createHash('sha256')
      .update(files.join())
      .digest('hex')
      .slice(0, 16);
    this.emitFile({
      type: 'asset',
      fileName: 'serviceWorker.js',
      source: `const BUILD = ${JSON.stringify({ name, files })};\n${await readFile(source, 'utf8')}`,
    });
  },
});

const ENCODERS = {
  br: promisify(zlib.brotliCompress),
  gz: promisify(zlib.gzip),
};

/** Writes .br and .gz beside each file, for the server to send as they are. */
export const precompress = () => ({
  name: 'precompress',
  async writeBundle({ dir }, bundle) {
    const files = Object.keys(bundle)
      .filter(name => COMPRESSIBLE.test(name))
      .map(name => path.join(dir, name));
    await Promise.all(
      files.flatMap(file =>
        Object.entries(ENCODERS).map(async ([extension, encode]) =>
          writeFile(`${file}.${extension}`, await encode(await readFile(file))),
        ),
      ),
    );
  },
});
