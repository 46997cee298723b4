import type { Db } from '@habit/db/database';
import { deletedAccounts } from '@habit/db/schema/deleted-accounts';
import { mailTokens } from '@habit/db/schema/mail-tokens';
import { users } from '@habit/db/schema/users';
import { eq } from 'drizzle-orm';
import { leaveCommunity } from '../community/leave';

/** Every table of a user's data cascades from the user's row. */
export async function deleteAccount(db: Db, userId: string): Promise<void> {
  await db.transaction(async (tx) => {
    await leaveCommunity(tx, userId);
    await tx.insert(deletedAccounts).values({ id: userId }).onConflictDoNothing();
    const [user] = await tx
      .delete(users)
      .where(eq(users.id, userId))
      .returning({ email: users.email });
    // A mailed sign-in link is tied to the address alone.
    if (user?.email) await tx.delete(mailTokens).where(eq(mailTokens.email, user.email));
  });
}
