import { toStamp } from '@habit/core';
import { purchases } from '@habit/db/schema/purchases';
import { users } from '@habit/db/schema/users';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import type { Purchase } from './verifier';

/** Pro lasts until the latest expiry of any receipt. A receipt counts once, for its first account. */
export function recordPurchase(
  { db, now }: Context,
  userId: string,
  purchase: Purchase,
): Promise<void> {
  return db.transaction(async (tx) => {
    const taken = await tx
      .insert(purchases)
      .values({ ...purchase, userId, createdAt: toStamp(now()) })
      .onConflictDoNothing()
      .returning();
    if (taken.length > 0) {
      await tx
        .update(users)
        .set({ proExpiresAt: sql`greatest(${users.proExpiresAt}, ${purchase.expiresAt})` })
        .where(eq(users.id, userId));
      return;
    }
    const own = await tx.$count(
      purchases,
      and(eq(purchases.transactionId, purchase.transactionId), eq(purchases.userId, userId)),
    );
    if (!own)
      throw new ApiError(422, {
        code: 'receipt_taken',
        message: 'This purchase belongs to another account',
      });
  });
}
