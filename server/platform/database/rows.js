import { chunk } from '#rules/collections.js';

// Keeps a statement under both databases' limits on parameters.
const ROWS_PER_STATEMENT = 250;

/** Inserts any number of rows, none included. `refine` may add to each statement. Answers the statements' results. */
export const insertRows = async (
  db,
  table,
  rows,
  refine = statement => statement,
) => {
  const results = [];
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    results.push(
      ...(await refine(db.insertInto(table).values(batch)).execute()),
    );
  }
  return results;
};
