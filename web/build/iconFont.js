import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);

const GLYPHS = require('@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json');
const FONT =
  require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
const MODULE = 'virtual:icon-font';

const quotedWordsIn = async folder => {
  const files = (await readdir(folder, { recursive: true })).filter(file =>
    file.endsWith('.js'),
  );
  const sources = await Promise.all(
    files.map(file => readFile(path.join(folder, file), 'utf8')),
  );
  return sources.flatMap(
    source => source.match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [],
  );
};

/** Provides the address of an icon font holding only the icons named in `folders`, filled and outlined. */
export const iconFont = folders => ({
  name: 'icon-font',
  resolveId: { filter: { id: /^virtual:icon-font$/ }, handler: () => MODULE },
  load: {
    filter: { id: /^virtual:icon-font$/ },
    async handler() {
      const words = (await Promise.all(folders.map(quotedWordsIn))).flat();
      const names = new Set(words.flatMap(word => [word, `${word}-outline`]));
      const used = Object.entries(GLYPHS).filter(([name]) => names.has(name));
      const text = String.fromCodePoint(...used.map(([, glyph]) => glyph));
      const source = await subsetFont(await readFile(FONT), text, {
        targetFormat: 'woff2',
      });
      const file = this.emitFile({
        type: 'asset',
        name: 'icons.woff2',
        source,
      });
      return `export default import.meta.ROLLUP_FILE_URL_${file};`;
    },
  },
});
