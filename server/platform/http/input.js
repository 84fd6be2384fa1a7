import { invalid, notFound } from '#rules/errors.js';
import { fieldErrors } from '#rules/schemas/common.js';

// PostgreSQL cannot store NUL in text, so neither database is offered one.
const holdsNul = value => {
  if (typeof value === 'string') return value.includes('\0');
  return (
    typeof value === 'object' &&
    value !== null &&
    Object.values(value).some(holdsNul)
  );
};

export const parseInput = (schema, input) => {
  if (!schema) return {};
  const { data, error } = schema.safeParse(input ?? {});
  if (error) throw invalid(fieldErrors(error));
  const field = Object.keys(data).find(name => holdsNul(data[name]));
  if (field) throw invalid({ [field]: 'Text cannot hold a NUL character.' });
  return data;
};

/** Ids are stored in lower case, whichever way a client writes them. */
export const parseParams = params => {
  if (holdsNul(params)) throw notFound();
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => [
      name,
      name.endsWith('id') ? value.toLowerCase() : value,
    ]),
  );
};
