import { accountDataOperations } from '@habit/contract/operations/account-data';
import type { Response } from 'express';
import { pipeline } from 'node:stream/promises';
import { checkInsAsCsv } from '../account-data/check-ins-csv';
import { deleteAccount } from '../account-data/delete-account';
import { everythingAsJson } from '../account-data/everything-json';
import { clearRefreshCookie } from '../auth/token-delivery';
import type { Context } from '../context';
import { route, type Route } from '../http/route';
import { removeUnusedImages } from '../images/stored-images';

/** The next page is read only once the client has taken the last. */
async function sendFile(
  response: Response,
  name: string,
  parts: AsyncIterable<string>,
): Promise<void> {
  await pipeline(parts, response.attachment(name)).catch((error: NodeJS.ErrnoException) => {
    const clientLeft = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!clientLeft) throw error;
  });
}

export function accountDataRoutes(context: Context): Route[] {
  return [
    route(accountDataOperations.exportEverything, async ({ account, response }) => {
      await removeUnusedImages(context.db, account.id);
      await sendFile(response, 'habit-dashboard.json', await everythingAsJson(context, account.id));
    }),

    route(accountDataOperations.exportCheckIns, async ({ account, response }) =>
      sendFile(response, 'check-ins.csv', await checkInsAsCsv(context, account.id)),
    ),

    route(accountDataOperations.deleteMe, async ({ account, response }) => {
      await deleteAccount(context.db, account.id);
      clearRefreshCookie(context, response);
    }),
  ];
}
