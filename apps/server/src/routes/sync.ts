import { syncOperations } from '@habit/contract/operations/sync';
import { followTimezone } from '../auth/accounts';
import type { Context } from '../context';
import { route, tokenRoute, type Route } from '../http/route';
import { pullPage } from '../sync/pull';
import { writeRecords } from '../sync/write-records';

export function syncRoutes(context: Context): Route[] {
  return [
    route(syncOperations.pull, async ({ account, body }) =>
      pullPage(context, await followTimezone(context, account, body.timezone), body.cursor),
    ),
    tokenRoute(syncOperations.push, async ({ userId, body }) => ({
      results: await writeRecords(context, userId, body.writes, 'archive'),
    })),
  ];
}
