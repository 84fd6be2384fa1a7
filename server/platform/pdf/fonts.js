import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

const EMOJI =
  '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf';

// Tried in order: the Japanese font lacks letters that Polish and Turkish need.
const FONT_FILES = {
  regular: [
    '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
    '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
    EMOJI,
  ],
  bold: [
    '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf',
    '@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf',
    EMOJI,
  ],
};

const bytesByFile = new Map();
// Embedding a font changes its glyph cache, so documents share only the bytes.
const fontsByDocument = new WeakMap();

const openFont = (doc, file) => {
  if (!fontsByDocument.has(doc)) fontsByDocument.set(doc, new Map());
  const fonts = fontsByDocument.get(doc);
  if (!fonts.has(file)) {
    if (!bytesByFile.has(file))
      bytesByFile.set(file, readFileSync(resolve(file)));
    fonts.set(file, create(bytesByFile.get(file)));
  }
  return fonts.get(file);
};

/** The first font that can draw a character, or null when none can. */
export const fontFor = (doc, character, bold) => {
  for (const file of FONT_FILES[bold ? 'bold' : 'regular']) {
    const font = openFont(doc, file);
    if (font.hasGlyphForCodePoint(character.codePointAt(0))) return font;
  }
  return null;
};
