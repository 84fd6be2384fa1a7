/** Runs a query about some ids, and spares the round trip when there are none. */
export const runAmong = async (ids, queryFor) =>
  ids.length === 0 ? [] : queryFor(ids).execute();
