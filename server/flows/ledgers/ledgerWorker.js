import { chunk } from '#rules/collections.js';
import { LEDGER_FRAMES, MM_PER_INCH } from '#rules/ledgerLayout.js';
import { createPdf, INK, pdfBytes } from '../../platform/pdf/document.js';
import { drawText, linesWithin, measureText } from '../../platform/pdf/text.js';

const mm = length => (length * 72) / MM_PER_INCH;

const LEFT = mm(15);
const WIDTH = mm(180);
const BODY = { top: mm(25), height: mm(261) };
const GAP = mm(4);
const SIZES = { title: 13, fact: 9, caption: 10, longCaption: 7.5, foot: 8 };

const drawFrame = (doc, { title, project, company }, { page, pages }) => {
  const line = { x: LEFT, width: WIDTH, maxLines: 1 };
  const heading = { ...line, bold: true, color: INK.brand, size: SIZES.title };
  const fits =
    measureText(doc, title, { ...heading, maxLines: 2 }) < 2 * SIZES.title;
  drawText(doc, title, {
    ...heading,
    ...(fits ? { y: mm(13) } : { y: mm(11), size: SIZES.fact, maxLines: 2 }),
  });
  doc.rect(LEFT, mm(21), WIDTH, 1).fill(INK.brand);

  const foot = { ...line, y: mm(286), size: SIZES.foot, color: INK.soft };
  drawText(doc, `${project} · ${company}`, { ...foot, width: WIDTH - mm(25) });
  drawText(doc, `${page} / ${pages}`, { ...foot, align: 'right' });
};

/** A long caption is set smaller, and one too long even for that ends in an ellipsis. */
const drawCaption = (doc, caption, { height, ...box }) => {
  const styleAt = (size, spareLines = 0) => ({
    ...box,
    size,
    maxLines: linesWithin(height, size) + spareLines,
  });
  const fits = measureText(doc, caption, styleAt(SIZES.caption, 1)) <= height;
  drawText(doc, caption, styleAt(fits ? SIZES.caption : SIZES.longCaption));
};

const drawEntry = (doc, entry, { number, top, perPage }) => {
  const width = mm(LEDGER_FRAMES[perPage].width);
  const height = mm(LEDGER_FRAMES[perPage].height);
  doc.rect(LEFT, top, width, height).fill(INK.canvas);
  doc.image(Buffer.from(entry.print), LEFT, top, {
    fit: [width, height],
    align: 'center',
    valign: 'center',
  });

  const isBeside = width < WIDTH;
  const x = isBeside ? LEFT + width + GAP : LEFT;
  const bottom = top + (isBeside ? height : BODY.height / perPage - GAP / 2);
  const box = { x, width: LEFT + WIDTH - x };
  const facts = {
    ...box,
    y: isBeside ? top : top + height + GAP / 2,
    size: SIZES.fact,
  };
  const rule =
    facts.y +
    drawText(doc, `No. ${number} · ${entry.part}`, { ...facts, bold: true }) +
    2;
  drawText(doc, entry.date, { ...facts, color: INK.soft, align: 'right' });
  doc.rect(x, rule, box.width, 0.5).fill(INK.hairline);
  const y = rule + 3;
  drawCaption(doc, entry.caption, { ...box, y, height: bottom - y });
};

export default ({ entries, perPage, ...names }) => {
  const doc = createPdf({ title: names.title });
  const pages = chunk(entries, perPage);
  pages.forEach((onPage, index) => {
    if (index > 0) doc.addPage();
    drawFrame(doc, names, { page: index + 1, pages: pages.length });
    onPage.forEach((entry, place) =>
      drawEntry(doc, entry, {
        number: index * perPage + place + 1,
        top: BODY.top + (place * BODY.height) / perPage,
        perPage,
      }),
    );
  });
  return pdfBytes(doc);
};
