import { fold } from '#rules/text.js';

/** Firms, people and vehicles are all searched and ordered by their folded name. */
export const BY_NAME = [
  ['folded_name', 'asc'],
  ['id', 'asc'],
];

export const withFoldedName = fields =>
  fields.name === undefined
    ? fields
    : { ...fields, folded_name: fold(fields.name) };
