import { sql } from 'kysely';
import { invalid } from '#rules/errors.js';

// PostgreSQL refuses a cursor value of the wrong type for its column (class 22, "data exception").
const isDataException = error => /^22/.test(error.code);

const badCursor = () =>
  invalid({ cursor: 'Use the next_cursor of the previous page.' });

const isSortValue = value =>
  typeof value === 'number' ||
  (typeof value === 'string' && !value.includes('\0'));

const readCursor = (cursor, order) => {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (values.length === order.length && values.every(isSortValue))
      return values;
  } catch {
    // Falls through to the same refusal as a well-formed but wrong cursor.
  }
  throw badCursor();
};

const writeCursor = (row, order) =>
  Buffer.from(
    JSON.stringify(order.map(([column]) => row[column.split('.').at(-1)])),
  ).toString('base64url');

// Written as `a >= x and (a > x or …)`, so that an index on the first column bounds the scan.
const comesAfter = ([[column, direction], ...rest], [value, ...values]) => {
  const compare = operator =>
    sql`${sql.ref(column)} ${sql.raw(operator)} ${value}`;
  const beyond = direction === 'desc' ? '<' : '>';
  if (rest.length === 0) return compare(beyond);
  return sql`${compare(`${beyond}=`)} and (${compare(beyond)} or (${comesAfter(rest, values)}))`;
};

/** One page of a query. `order` is `[column, direction]` pairs: selected, never null, and unique together. */
export const readPage = async (query, { limit, cursor }, order) => {
  let page = cursor
    ? query.where(comesAfter(order, readCursor(cursor, order)))
    : query;
  for (const [column, direction] of order)
    page = page.orderBy(column, direction);
  const rows = await page
    .limit(limit + 1)
    .execute()
    .catch(error => {
      throw cursor && isDataException(error) ? badCursor() : error;
    });
  const items = rows.slice(0, limit);
  return {
    items,
    next_cursor: rows.length > limit ? writeCursor(items.at(-1), order) : null,
  };
};

export const mapPage = (page, view) => ({
  ...page,
  items: page.items.map(view),
});
