import { scaleFrom } from '#rules/drawings/measure.js';
import { newId } from '../../device/ids';
import { outbox } from '../outbox';

const queueMarkup = kind => (drawing, markup) =>
  outbox.add({
    kind,
    subject: markup.id,
    payload: { markup, drawing_name: drawing.name },
  });

export const newMarkup = (drawing, author, fields) => ({
  ...fields,
  id: newId(),
  drawing_id: drawing.id,
  project_id: drawing.project_id,
  author_id: author.id,
});

export const addMarkup = queueMarkup('markup.add');

export const eraseMarkup = queueMarkup('markup.erase');

export const restoreMarkup = queueMarkup('markup.restore');

const queueScale = (drawing, scale) =>
  outbox.add({
    kind: 'drawing.scale',
    subject: drawing.id,
    payload: { ...scale, version: drawing.version, drawing_name: drawing.name },
  });

/** Sets the scale from a line and its real length. */
export const calibrate = (drawing, points, mm) =>
  queueScale(drawing, { mm, mm_per_unit: scaleFrom(points, mm) });

/** Puts back the scale, or the lack of one, that this copy of the drawing has. */
export const restoreScale = drawing =>
  queueScale(drawing, { mm_per_unit: drawing.mm_per_unit });
