/** The routes of the server's own reference, so that a test of all of them covers a new one by itself. */
export const operationsOf = async client => {
  const { paths } = await client.get('/openapi.json');
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters, requestBody }]) => {
      const pattern = path.replace(/\{(\w+)\}/g, ':$1');
      return {
        route: `${method.toUpperCase()} ${pattern}`,
        method,
        pattern,
        query: parameters.filter(parameter => parameter.in === 'query'),
        body: requestBody?.content['application/json']?.schema,
      };
    }),
  );
};

/** An answer as text to search: JSON, a feed or a sheet. */
export const textOf = body =>
  Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);

/** A route's address for the record `id`, its required parameters taken from `fillers`. */
export const addressOf = ({ pattern, query }, id, fillers, extra) => {
  const needed = query
    .filter(({ required }) => required)
    .map(({ name }) => [name, fillers[name] ?? '']);
  const path = pattern
    .replace(/:(id|key|token)\b/, id)
    .replace(':page', 1)
    .replace(/:\w+/g, 0);
  return `${path}?${new URLSearchParams({ ...Object.fromEntries(needed), ...extra })}`;
};
