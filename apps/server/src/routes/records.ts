import { recordResources } from '@habit/contract/operations/records';
import type { Kind } from '@habit/core';
import { id } from '@habit/core/fields';
import { asPlainWrite, drawsOnStored } from '@habit/core/plain-write';
import { recordTables } from '@habit/db/record-tables';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { route, tokenRoute, type Route } from '../http/route';
import { listRecords } from '../sync/list-records';
import { writeRecord } from '../sync/write-records';

async function findRecord(
  { db }: Context,
  userId: string,
  kind: Kind,
  sentId: unknown,
): Promise<Record<string, unknown> | undefined> {
  const { data } = id.safeParse(sentId);
  if (!data) return undefined;
  const table = recordTables[kind];
  const [stored] = await db
    .select()
    .from(table)
    .where(and(eq(table.userId, userId), eq(table.id, data)));
  return stored;
}

export function recordRoutes(context: Context): Route[] {
  return recordResources.flatMap(({ kind, key, list, upsert }) => [
    route(list, ({ account, query }) => listRecords(context, account.id, kind, query.cursor)),
    tokenRoute(upsert, async ({ userId, params, request }) => {
      const sent = { ...request.body, id: params[key] };
      const stored = drawsOnStored(kind)
        ? await findRecord(context, userId, kind, sent.id)
        : undefined;
      return writeRecord(context, userId, { kind, record: asPlainWrite(kind, sent, stored) });
    }),
  ]);
}
