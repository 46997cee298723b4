import {
  addDays,
  startOfWeek,
  replacedCheckInId,
  taskCompletionId,
  type CheckIn,
} from '@habit/core';
import sharp from 'sharp';
import { TEST_PASSWORD, type TestServer } from '../../testing/test-server';

/** The parts of JSON Schema that the document uses. */
export interface Schema {
  type?: string;
  format?: string;
  enum?: unknown[];
  default?: unknown;
  anyOf?: Schema[];
  minimum?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
}

export interface DescribedRoute {
  /** Such as `PUT /areas/{id}`. */
  name: string;
  method: string;
  path: string;
  security: unknown[];
  parameters: { name: string; in: 'path' | 'query'; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export interface Request {
  path: Record<string, unknown>;
  query: Record<string, unknown>;
  body?: unknown;
  /** Sent in place of `body`, as it is. */
  raw?: string | FormData;
  headers?: Record<string, string>;
}

export interface Filling {
  id: string;
  text: string;
}

const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();

/** Every route of the served OpenAPI document. Those that delete come last, the account's very last. */
export async function describedRoutes({ api }: TestServer): Promise<DescribedRoute[]> {
  const { paths } = (await api.get('/openapi.json')).body as {
    paths: Record<string, Record<string, DescribedRoute>>;
  };
  const rank = ({ name, method }: DescribedRoute): number =>
    name === 'DELETE /me' ? 2 : Number(method === 'DELETE');
  return Object.entries(paths)
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([verb, route]) => {
        const method = verb.toUpperCase();
        return { ...route, method, path, name: `${method} ${path}` };
      }),
    )
    .sort((a, b) => rank(a) - rank(b));
}

function exampleText(name: string, { format }: Schema, { id, text }: Filling): unknown {
  const now = new Date().toISOString();
  if (/deletedAt|restoredAt|cursor/.test(name)) return undefined;
  if (name === 'periodStart') return startOfWeek(addDays(now.slice(0, 10), -7));
  if (format === 'uuid' || /^id$|Id$/.test(name)) return id;
  if (format === 'date-time' || name.endsWith('At')) return now;
  if (format === 'date' || /date|lastShown/i.test(name)) return now.slice(0, 10);
  if (/password/i.test(name)) return TEST_PASSWORD;
  const special: Record<string, string> = {
    email: `${text}@example.com`,
    code: '123456',
    emoji: '⭐',
    reminderTime: '21:00',
    timezone: 'UTC',
    imagePath: `images/${id}`,
  };
  return special[name] ?? text;
}

function example(name: string, schema: Schema, filling: Filling): unknown {
  const { type, anyOf, items, properties = {} } = schema;
  if (anyOf) return example(name, anyOf[0]!, filling);
  if (schema.enum) return schema.enum[0];
  if (type === 'boolean') return schema.default ?? false;
  if (type === 'integer' || type === 'number') return Math.max(1, schema.minimum ?? 1);
  if (type === 'array') return [example(name, items ?? {}, filling)];
  if (type !== 'object') return exampleText(name, schema, filling);
  return Object.fromEntries(
    Object.entries(properties).map(([key, field]) => [key, example(key, field, filling)]),
  );
}

export function upload(field: string, bytes: Uint8Array): FormData {
  const form = new FormData();
  form.set(field, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'picture.jpg');
  return form;
}

/** A request that the route should accept, with that id and text wherever one fits. */
export function exampleRequest(route: DescribedRoute, filling: Filling): Request {
  const request: Request = { path: {}, query: {} };
  for (const { name, in: place, schema } of route.parameters)
    request[place][name] = example(name, schema, filling);
  const { 'application/json': json, 'multipart/form-data': form } =
    route.requestBody?.content ?? {};
  if (json) request.body = example('', json.schema, filling);
  if (form) request.raw = upload(Object.keys(form.schema.properties!)[0]!, picture);
  // The document leaves the shapes of these to prose.
  if (route.path.startsWith('/task-completions/'))
    request.path.id = taskCompletionId(new Date().toISOString().slice(0, 10), filling.id);
  if (route.path.startsWith('/replaced-checkins/'))
    request.path.id = replacedCheckInId(request.body as CheckIn);
  if (route.path === '/sync/push') {
    const record = {
      id: filling.id,
      title: filling.text,
      imagePath: `images/${filling.id}`,
      updatedAt: new Date().toISOString(),
    };
    request.body = { writes: [{ kind: 'goals', record }] };
  }
  return request;
}

export async function send(
  server: TestServer,
  route: DescribedRoute,
  { path, query, body, raw, headers }: Request,
  token?: string,
): Promise<{ status: number; type: string; text: string }> {
  // A rate limit would hide what lies behind it.
  await server.context.database.query('delete from rate_limits', []);
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) =>
      [value ?? []].flat().map((each): [string, string] => [name, String(each)]),
    ),
  );
  // Percent signs pass, so that a parameter can be wrongly encoded.
  const encoded = (value: unknown): string =>
    new URLSearchParams([['', String(value)]]).toString().slice(1).replaceAll('%25', '%');
  const address = route.path.replace(/{(\w+)}/g, (_, name: string) => encoded(path[name]));
  const response = await fetch(`${server.address}/api${address}?${search}`, {
    method: route.method,
    body: raw ?? JSON.stringify(body),
    headers: {
      ...(!(raw instanceof FormData) && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const type = response.headers.get('content-type') ?? '';
  return { status: response.status, type, text: await response.text() };
}
