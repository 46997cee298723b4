import type { Stamp } from '@habit/core';
import type { PlanId } from '@habit/core/plans';
import { readSandboxReceipt, sandboxExpiry } from '@habit/core/sandbox-receipt';
import type { Context } from '../context';

export interface Purchase {
  /** Unique across stores. A renewal has a new one. */
  transactionId: string;
  planId: PlanId;
  expiresAt: Stamp;
}

export interface ReceiptVerifier {
  store: string;
  /** The purchase that a receipt proves, or nothing if the store doesn't vouch for it. */
  verify(receipt: string): Promise<Purchase | undefined>;
}

function sandboxVerifier({ now }: Context): ReceiptVerifier {
  return {
    store: 'sandbox',
    async verify(receipt) {
      const purchase = readSandboxReceipt(receipt);
      return (
        purchase && {
          transactionId: `sandbox:${purchase.id}`,
          planId: purchase.planId,
          expiresAt: sandboxExpiry(purchase, now()),
        }
      );
    },
  };
}

/** A deployed server has none until a real store's is returned here. */
export function verifierFor(context: Context): ReceiptVerifier | undefined {
  return context.config.PUBLIC_URL ? undefined : sandboxVerifier(context);
}
