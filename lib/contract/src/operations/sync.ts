import { KINDS, MAX_PUSH_RECORDS, REFUSAL_CODES, userSchema } from '@habit/core';
import { listOf, stamp } from '@habit/core/fields';
import * as z from 'zod';
import { cursor, errorSchema, type Operation } from '../operation';

const write = z.object({
  kind: z.enum(KINDS),
  record: z
    .record(z.string(), z.unknown())
    .describe('As in the upsert route of its kind, with its `id`'),
});
const change = write.extend({ revision: z.number() });
const refused = z.object({ refusal: errorSchema.extend({ code: z.enum(REFUSAL_CODES) }) });

export const syncOperations = {
  pull: {
    method: 'post',
    path: '/sync/pull',
    summary: 'A page of changes after the cursor, deletions included',
    body: z.object({ cursor: cursor.optional(), timezone: z.string().max(100).optional() }),
    response: z.object({
      items: z.array(change),
      nextCursor: z.string(),
      hasMore: z.boolean(),
      reset: z.boolean(),
      serverTime: stamp,
      user: userSchema,
    }),
  },
  push: {
    method: 'post',
    path: '/sync/push',
    summary: 'Write a batch of records, with a result for each in the same order',
    body: z.object({ writes: listOf(write, MAX_PUSH_RECORDS) }),
    response: z.object({ results: z.array(z.union([change, refused])) }),
  },
} satisfies Record<string, Operation>;
