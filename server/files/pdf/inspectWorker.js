import { readFile } from 'node:fs/promises';
import { invalid } from '#rules/errors.js';
import { LIMITS, MEGABYTE } from '#rules/limits.js';
import { pageSizes } from './pageSizes.js';
import {
  asPdfRefusal,
  damagedPdf,
  drawRegion,
  openDocument,
  openPage,
  startPdfium,
} from './pdfium.js';

const MOST_MEMORY = 352 * MEGABYTE;

// Each upload gets an engine of its own, which is thrown away whole, whatever the file did to it.
export default async ({ path, bytes }) => {
  const [engine, content] = await Promise.all([
    startPdfium(MOST_MEMORY),
    bytes ?? readFile(path),
  ]);
  try {
    const document = openDocument(engine, content);
    const count = engine.FPDF_GetPageCount(document.handle);
    if (count < 1) throw damagedPdf();
    if (count > LIMITS.pdfPages)
      throw invalid({
        file: `This PDF has ${count} pages; the limit is ${LIMITS.pdfPages}.`,
      });
    const sizes = pageSizes(engine, document, count);
    const [size] = sizes;
    const cover = drawRegion(engine, openPage(engine, document, 1), {
      size,
      scale: LIMITS.thumbEdge / Math.max(size.width, size.height),
    });
    return { sizes, cover };
  } catch (error) {
    throw asPdfRefusal(error);
  }
};
