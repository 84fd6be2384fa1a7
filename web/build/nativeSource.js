import { createHash } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { transformWithOxc } from 'vite';

const require = createRequire(import.meta.url);

const OURS = /^(?!.*node_modules).*\.js$/;
const NATIVE_LIBRARY =
  /node_modules\/(@flyerhq|@rneui|@react-native|react-native-(?!web\/)|expo).*\.js$/;
const ANIMATES =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|drawer-layout|actions-sheet|awesome-gallery)\//;
const HAS_JSX = /<\/[\w.]*>|\/>/;
const HAS_WORKLET =
  /['"]worklet['"]|useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|Gesture\.|runOnUI|scheduleOnUI/;

const WORKLET_OPTIONS = { omitNativeOnlyData: true, disableSourceMaps: true };
const WORKLETS_VERSION = require('react-native-worklets/package.json').version;

const compileWorklets = async (code, filename) => {
  const { transformAsync } = await import('@babel/core');
  const compiled = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    plugins: [
      [require.resolve('react-native-worklets/plugin'), WORKLET_OPTIONS],
    ],
  });
  return compiled.code;
};

// Babel is most of a build's time, and the libraries' files seldom change.
const cachedIn = (folder, compile) => async (code, filename) => {
  const hash = createHash('sha256')
    .update(JSON.stringify([WORKLETS_VERSION, WORKLET_OPTIONS, code]))
    .digest('hex');
  const file = path.join(folder, hash);
  const cached = await readFile(file, 'utf8').catch(() => null);
  if (cached !== null) return cached;
  const compiled = await compile(code, filename);
  const draft = `${file}.${crypto.randomUUID()}`;
  await mkdir(folder, { recursive: true });
  await writeFile(draft, compiled);
  await rename(draft, file);
  return compiled;
};

/** React Native code is published for Metro: JSX in .js files, and worklets left for Babel. */
export const nativeSource = ({ cacheFolder }) => {
  const withWorklets = cachedIn(cacheFolder, compileWorklets);
  return {
    name: 'native-source',
    enforce: 'pre',
    transform: {
      filter: { id: [OURS, NATIVE_LIBRARY], code: [HAS_JSX, HAS_WORKLET] },
      async handler(source, id) {
        const code = HAS_JSX.test(source)
          ? (
              await transformWithOxc(source, id, {
                lang: 'jsx',
                jsx: { runtime: 'automatic' },
              })
            ).code
          : source;
        const needsBabel =
          (OURS.test(id) || ANIMATES.test(id)) && HAS_WORKLET.test(code);
        return {
          code: needsBabel ? await withWorklets(code, id) : code,
          map: null,
        };
      },
    },
  };
};

/** Metro gives a required picture as a source with its size, where Vite gives an address. */
export const nativePictures = () => ({
  name: 'native-pictures',
  enforce: 'pre',
  load: {
    filter: { id: /node_modules\/.*\.png$/ },
    async handler(id) {
      const png = await readFile(id);
      const source = {
        uri: `data:image/png;base64,${png.toString('base64')}`,
        width: png.readUInt32BE(16),
        height: png.readUInt32BE(20),
      };
      return {
        code: `module.exports = ${JSON.stringify(source)};`,
        moduleType: 'js',
      };
    },
  },
});

/** Gives the files that match a pattern other contents. */
export const replaceFile = (id, code) => ({
  name: 'replace-file',
  enforce: 'pre',
  load: { filter: { id }, handler: () => code },
});

/** Lets the bundler drop what goes unused from a library that does not declare this safe. */
export const freeOfSideEffects = id => ({
  name: 'free-of-side-effects',
  transform: {
    filter: { id },
    handler: code => ({ code, map: null, moduleSideEffects: false }),
  },
});
