import type { Operation } from '@habit/contract/operation';
import { parseInput } from '@habit/core';
import compression from 'compression';
import { json, Router, type Request, type RequestHandler, type Response } from 'express';
import type * as z from 'zod';
import { userIdFromAccessToken } from '../auth/access-tokens';
import { loadAccount, type Account } from '../auth/accounts';
import type { Context } from '../context';
import { ApiError, invalid } from './errors';

const compress = compression();
const readPublicJson = json({ limit: '16kb' });
const readMemberJson = json({ limit: '2mb' });

type Part<O, Name extends string> =
  O extends Record<Name, infer Schema extends z.ZodType> ? z.output<Schema> : void;

export interface Call<O extends Operation> {
  params: Part<O, 'params'>;
  query: Part<O, 'query'>;
  body: Part<O, 'body'>;
  request: Request;
  response: Response;
}

type Handler<O extends Operation, Caller> = (
  call: Call<O> & Caller,
) => Promise<Part<O, 'response'>>;

export interface Route {
  operation: Operation;
  run(call: Call<Operation>, userId: string, context: Context): Promise<unknown>;
}

/** A route for signed-in users. */
export function route<O extends Operation>(
  operation: O,
  handle: Handler<O, { account: Account }>,
): Route {
  return {
    operation,
    run: async (call: Call<O>, userId, context) =>
      handle({ ...call, account: await loadAccount(context, userId) }),
  };
}

/** Saves the query for the account. The handler must itself refuse a user who no longer exists. */
export function tokenRoute<O extends Operation>(
  operation: O,
  handle: Handler<O, { userId: string }>,
): Route {
  return { operation, run: (call: Call<O>, userId) => handle({ ...call, userId }) };
}

export function publicRoute<O extends Operation & { public: true }>(
  operation: O,
  handle: Handler<O, unknown>,
): Route {
  return { operation, run: handle };
}

function validated(schema: z.ZodType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const parsed = parseInput(schema, input);
  if (!parsed.ok) throw invalid(parsed);
  return parsed.value;
}

function handlersFor(context: Context, { operation, run }: Route): RequestHandler[] {
  const authenticate: RequestHandler = async (request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    if (!operation.public)
      response.locals.userId = await userIdFromAccessToken(context, request.headers.authorization);
    next();
  };
  const takesJson = Boolean(operation.body ?? operation.describedBody);
  const answer: RequestHandler = async (request, response) => {
    if (takesJson && request.is('json') === false && request.headers['content-length'] !== '0') {
      throw new ApiError(415, { code: 'malformed', message: 'Send the body as application/json' });
    }
    const call = {
      params: validated(operation.params, request.params),
      query: operation.query && validated(operation.query, request.query),
      body: validated(operation.body, request.body ?? {}),
      request,
      response,
    };
    const result = await run(call as Call<Operation>, response.locals.userId as string, context);
    if (operation.response) response.json(result);
    else if (!operation.download) response.status(204).end();
  };
  return [
    // An upsert answers with one small record, which costs more to compress than to send.
    ...(operation.method === 'put' ? [] : [compress]),
    authenticate,
    ...(takesJson ? [operation.public ? readPublicJson : readMemberJson] : []),
    answer,
  ];
}

export function mountRoutes(context: Context, routes: Route[]): Router {
  const router = Router();
  for (const each of routes) {
    router[each.operation.method](
      each.operation.path.replace(/{(\w+)}/g, ':$1'),
      handlersFor(context, each),
    );
  }
  return router;
}
