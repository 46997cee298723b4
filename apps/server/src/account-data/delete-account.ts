import type { Db } from '@habit/db/database';
import { deletedAccounts } from '@habit/db/schema/deleted-accounts';
import { users } from '@habit/db/schema/users';
import { eq } from 'drizzle-orm';
import { leaveCommunity } from '../community/leave';

/** Every table of a user's data cascades from the user's row. */
export async function deleteAccount(db: Db, userId: string): Promise<void> {
  await db.transaction(async (tx) => {
    await leaveCommunity(tx, userId);
    await tx.insert(deletedAccounts).values({ id: userId }).onConflictDoNothing();
    await tx.delete(users).where(eq(users.id, userId));
  });
}
