import { z } from 'zod';
import { describeRoute } from './endpoint.js';

const jsonSchema = schema => {
  const { $schema, ...described } = z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
  });
  return described;
};

const ERROR = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

const UPLOAD = {
  'multipart/form-data': {
    schema: {
      type: 'object',
      required: ['file'],
      properties: { file: { type: 'string', format: 'binary' } },
    },
  },
};

const asJson = schema => ({ 'application/json': { schema } });

const parametersOf = (url, query) => {
  const inPath = [...url.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const { properties = {}, required = [] } = query ? jsonSchema(query) : {};
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  return [...inPath, ...inQuery];
};

const operationOf = definition => {
  const { url, status } = describeRoute(definition);
  const content = definition.upload
    ? UPLOAD
    : definition.body && asJson(jsonSchema(definition.body));
  return {
    summary: definition.summary,
    tags: [url.split('/')[1]],
    security: definition.open ? [] : [{ bearer: [] }],
    parameters: parametersOf(url, definition.query),
    requestBody: content && { required: true, content },
    responses: {
      [status]: { description: 'Done' },
      default: {
        description: 'Refused',
        content: asJson({ $ref: '#/components/schemas/Error' }),
      },
    },
  };
};

/** The API's reference, from the same definitions and schemas that serve it. */
export const openApiDocument = (definitions, version) => {
  const paths = {};
  for (const definition of definitions) {
    const { method, url } = describeRoute(definition);
    (paths[url.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] =
      operationOf(definition);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Renosite', version },
    paths,
    components: {
      schemas: { Error: jsonSchema(ERROR) },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  };
};
