import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const FONT = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
);
// Shift JIS, GB 2312 and Big5. PDFium's own fonts stand in for Latin ones.
const CHARSETS = [128, 134, 136];
const FONT_HANDLE = 1;
const WHOLE_FILE = 0;
// Byte offsets in FPDF_SYSFONTINFO. PDFium skips the callbacks that are left null.
const INFO = { version: 0, mapFont: 12, getFontData: 20, length: 36 };

let font;

/** Lets PDFium draw Japanese in a font that the PDF names but does not embed. */
export const supplyFallbackFont = engine => {
  const { pdfium } = engine;
  const mapFont = (self, weight, italic, charset) =>
    CHARSETS.includes(charset) ? FONT_HANDLE : 0;
  const getFontData = (self, handle, table, buffer, room) => {
    if (table !== WHOLE_FILE) return 0;
    font ??= readFileSync(FONT);
    if (buffer && room >= font.length) pdfium.HEAPU8.set(font, buffer);
    return font.length;
  };

  const info = pdfium.wasmExports.malloc(INFO.length);
  pdfium.HEAPU8.fill(0, info, info + INFO.length);
  const set = (offset, value) => pdfium.setValue(info + offset, value, 'i32');
  set(INFO.version, 1);
  set(INFO.mapFont, pdfium.addFunction(mapFont, 'iiiiiiii'));
  set(INFO.getFontData, pdfium.addFunction(getFontData, 'iiiiii'));
  engine.FPDF_SetSystemFontInfo(info);
};
