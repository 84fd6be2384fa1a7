import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** The light palette of the app, for paper. */
export const INK = {
  brand: '#085CA7',
  brandTint: '#B5CEE5',
  text: '#121820',
  soft: '#646665',
  hairline: '#E2E2E2',
  canvas: '#F1F2F7',
  today: '#FF6600',
  paper: '#FFFFFF',
};

export const createPdf = ({
  title,
  size = 'A4',
  layout = 'portrait',
  margin = 36,
}) =>
  new PDFDocument({
    size,
    layout,
    margin,
    bufferPages: true,
    info: { Title: title },
  });

export const pdfBytes = doc => {
  doc.end();
  return buffer(doc);
};
