import { buildOpenApi } from '@habit/contract/openapi';
import { serviceOperations } from '@habit/contract/operations/service';
import type { Context } from '../context';
import { publicRoute, type Route } from '../http/route';

export function serviceRoutes({ database }: Context): Route[] {
  let openApi: Record<string, unknown> | undefined;
  return [
    publicRoute(serviceOperations.getHealth, async () => {
      await database.query('select 1', []);
      return { status: 'ok' as const };
    }),
    publicRoute(serviceOperations.getOpenApi, async () => (openApi ??= buildOpenApi())),
  ];
}
