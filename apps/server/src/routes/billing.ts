import { billingOperations } from '@habit/contract/operations/billing';
import { loadAccount, toUser } from '../auth/accounts';
import { recordPurchase } from '../billing/record-purchase';
import { verifierFor } from '../billing/verifier';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import { route, type Route } from '../http/route';

export function billingRoutes(context: Context): Route[] {
  const verifier = verifierFor(context);
  return [
    route(billingOperations.getBilling, async () => ({ store: verifier?.store ?? null })),

    route(billingOperations.redeemReceipt, async ({ account, body }) => {
      if (!verifier)
        throw new ApiError(422, {
          code: 'purchases_unavailable',
          message: "Purchases aren't available on this server",
        });
      const purchase = await verifier.verify(body.receipt);
      if (!purchase)
        throw new ApiError(422, {
          code: 'bad_receipt',
          message: "The store didn't confirm this receipt",
        });
      await recordPurchase(context, account.id, purchase);
      return toUser(await loadAccount(context, account.id));
    }),
  ];
}
