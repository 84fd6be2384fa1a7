/**
 * For the few queries that run on every request: builds the SQL once for each
 * database, then only binds. Every argument after `db` must be a bound text or number.
 */
export const compileOnce = build => {
  const slots = Array.from(
    { length: build.length - 1 },
    (_, index) => `\0slot ${index}`,
  );
  const compiledFor = new WeakMap();
  return async (db, ...values) => {
    const { adapter } = db.getExecutor();
    if (!compiledFor.has(adapter))
      compiledFor.set(adapter, build(db, ...slots).compile());
    const compiled = compiledFor.get(adapter);
    const parameters = compiled.parameters.map(value =>
      slots.includes(value) ? values[slots.indexOf(value)] : value,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
};
