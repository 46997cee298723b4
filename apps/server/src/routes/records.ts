import { recordResources } from '@habit/contract/operations/records';
import type { Context } from '../context';
import { route, tokenRoute, type Route } from '../http/route';
import { listRecords } from '../sync/list-records';
import { writeRecord } from '../sync/write-records';

export function recordRoutes(context: Context): Route[] {
  return recordResources.flatMap(({ kind, key, list, upsert }) => [
    route(list, ({ account, query }) => listRecords(context, account.id, kind, query.cursor)),
    tokenRoute(upsert, ({ userId, params, request }) =>
      writeRecord(context, userId, { kind, record: { ...request.body, id: params[key] } }),
    ),
  ]);
}
