import { entities, impliedFields, type Kind } from '@habit/core';
import * as z from 'zod';
import { pageOf, pageQuery, type Operation } from '../operation';

/** The profile has `/me` instead. */
const RESOURCES = {
  checkIns: '/checkins',
  areas: '/areas',
  rules: '/rules',
  triggers: '/triggers',
  tasks: '/tasks',
  goals: '/goals',
  affirmations: '/affirmations',
  taskCompletions: '/task-completions',
  replacedCheckIns: '/replaced-checkins',
} satisfies Record<Exclude<Kind, 'profiles'>, string>;

function upsertBody(kind: Kind): z.ZodType {
  const { id: _id, provisional: _provisional, ...shape } = entities[kind].schema.shape;
  const implied = Object.keys(impliedFields(kind, {})).map((field) => [field, true]);
  return z.object(shape).partial(Object.fromEntries(implied));
}

export const recordResources = (Object.entries(RESOURCES) as [Kind, string][]).map(
  ([kind, path]) => {
    const { schema } = entities[kind];
    const key = kind === 'checkIns' ? 'date' : 'id';
    const list = {
      method: 'get',
      path,
      summary: `List ${kind} that are not deleted`,
      query: pageQuery,
      response: pageOf(schema),
    } satisfies Operation;
    const upsert = {
      method: 'put',
      path: `${path}/{${key}}`,
      summary: `Write one of the ${kind}; the answer is the record that now stands`,
      params: z.object({ [key]: z.string() }),
      describedBody: upsertBody(kind),
      response: schema,
    } satisfies Operation;
    return { kind, key, list, upsert };
  },
);

export const recordOperations: Record<string, Operation> = Object.fromEntries(
  recordResources.flatMap(({ kind, list, upsert }): [string, Operation][] => [
    [`list-${kind}`, list],
    [`put-${kind}`, upsert],
  ]),
);
