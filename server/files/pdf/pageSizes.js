import { damagedPdf } from './pdfium.js';

/** The pages as PDFium writes them: in order, decrypted, and with no dictionary compressed. */
const plainCopy = (engine, document) => {
  const { malloc, free } = engine.pdfium.wasmExports;
  const copy = engine.FPDF_CreateNewDocument();
  const writer = engine.PDFiumExt_OpenFileWriter();
  engine.FPDF_ImportPagesByIndex(copy, document.handle, 0, 0, 0);
  engine.PDFiumExt_SaveAsCopy(copy, writer);
  engine.FPDF_CloseDocument(copy);
  const length = engine.PDFiumExt_GetFileWriterSize(writer);
  const memory = malloc(length);
  engine.PDFiumExt_GetFileWriterData(writer, memory, length);
  const text = Buffer.from(
    engine.pdfium.HEAPU8.buffer,
    memory,
    length,
  ).toString('latin1');
  free(memory);
  engine.PDFiumExt_CloseFileWriter(writer);
  return text;
};

// PDFium has no call for a page's UserUnit, so it is read from the page's dictionary.
const userUnits = (engine, document) => {
  const text = plainCopy(engine, document);
  if (!text.includes('/UserUnit')) return [];
  const bodyOf = number => {
    const head = `\n${number} 0 obj`;
    const start = text.indexOf(head) + head.length;
    return text.slice(start, text.indexOf('endobj', start));
  };
  const [, kids] = /\/Kids\s*\[([^\]]*)\]/.exec(text);
  return [...kids.matchAll(/(\d+) 0 R/g)].map(([, page]) => {
    const [, value, isReference] =
      /\/UserUnit ([\d.]+)( 0 R)?/.exec(bodyOf(page)) ?? [];
    return Number(isReference ? bodyOf(value) : value);
  });
};

const inThousandths = length => Math.round(length * 1000) / 1000;

/** Each page's size in points as it is shown: after its CropBox, Rotate and UserUnit. */
export const pageSizes = (engine, document, count) => {
  const { pdfium } = engine;
  const units = userUnits(engine, document);
  const size = pdfium.wasmExports.malloc(8);
  try {
    return Array.from({ length: count }, (_, index) => {
      if (!engine.FPDF_GetPageSizeByIndexF(document.handle, index, size))
        throw damagedPdf();
      const unit = units[index] > 0 ? units[index] : 1;
      const [width, height] = [size, size + 4].map(at =>
        inThousandths(pdfium.getValue(at, 'float') * unit),
      );
      if (!(width > 0 && height > 0)) throw damagedPdf();
      return { width, height };
    });
  } finally {
    pdfium.wasmExports.free(size);
  }
};
