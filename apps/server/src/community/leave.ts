import type { Db } from '@habit/db/database';

/** Part of deleting an account, inside its transaction and before the user's row goes. */
export async function leaveCommunity(_transaction: Db, _userId: string): Promise<void> {}
