import * as z from 'zod';
import { errorSchema, type Operation } from './operation';
import { operations } from './operations';

type Json = Record<string, unknown>;

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): Json {
  return z.toJSONSchema(schema, { io, target: 'openapi-3.0' });
}

function jsonContent(schema: z.ZodType, io: 'input' | 'output'): Json {
  return { 'application/json': { schema: jsonSchema(schema, io) } };
}

function parameters(place: 'path' | 'query', object?: z.ZodObject): Json[] {
  return Object.entries<z.ZodType>(object?.shape ?? {}).map(([name, schema]) => ({
    name,
    in: place,
    required: !schema.safeParse(undefined).success,
    schema: jsonSchema(schema, 'input'),
  }));
}

const FILE = { type: 'string', format: 'binary' };

function requestBody({ body, describedBody = body, upload }: Operation): Json | undefined {
  if (describedBody) return { required: true, content: jsonContent(describedBody, 'input') };
  if (!upload) return undefined;
  const schema = { type: 'object', required: [upload], properties: { [upload]: FILE } };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function success({ response, download }: Operation): Json {
  if (response) return { 200: { description: 'Done', content: jsonContent(response, 'output') } };
  if (download) return { 200: { description: 'Done', content: { [download]: { schema: FILE } } } };
  return { 204: { description: 'Done' } };
}

export function buildOpenApi(): Json {
  const paths: Record<string, Json> = {};
  for (const [operationId, operation] of Object.entries(operations)) {
    (paths[operation.path] ??= {})[operation.method] = {
      operationId,
      summary: operation.summary,
      security: operation.public ? [] : [{ bearer: [] }],
      parameters: [
        ...parameters('path', operation.params),
        ...parameters('query', operation.query),
      ],
      requestBody: requestBody(operation),
      responses: { ...success(operation), default: { $ref: '#/components/responses/Refused' } },
    };
  }
  return {
    openapi: '3.0.3',
    info: { title: 'Habit Dashboard API', version: '1' },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refused: {
          description: 'Why the request failed',
          content: jsonContent(errorSchema, 'output'),
        },
      },
    },
  };
}
