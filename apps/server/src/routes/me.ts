import { meOperations } from '@habit/contract/operations/me';
import { PROFILE_ID, profileFields } from '@habit/core';
import { followTimezone, loadAccount, toUser } from '../auth/accounts';
import type { Context } from '../context';
import { route, type Route } from '../http/route';
import { writeRecord } from '../sync/write-records';

export function meRoutes(context: Context): Route[] {
  return [
    route(meOperations.getMe, async ({ account }) => toUser(account)),

    route(meOperations.putMe, async ({ account, body: { timezone, ...changes } }) => {
      await writeRecord(context, account.id, {
        kind: 'profiles',
        record: { ...profileFields.parse(account), ...changes, id: PROFILE_ID },
      });
      return toUser(
        await followTimezone(context, await loadAccount(context, account.id), timezone),
      );
    }),
  ];
}
