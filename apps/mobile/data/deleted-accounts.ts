import { isAccountDeleted } from '@habit/contract/client';
import { storage } from '@/device/storage';
import { ANONYMOUS } from './anonymous';
import { currentUserId, endSession } from './session';
import { removeUserData, usersWithData } from './storage';

/** Entries wait here after a sign-in has ended, when no token is left to hear of a deletion by. */
export async function removeDeletedAccounts(): Promise<void> {
  for (const userId of await usersWithData(storage)) {
    if (userId === currentUserId()) continue;
    if (!(await isAccountDeleted({ userId }, ANONYMOUS)).deleted) continue;
    await removeUserData(storage, userId);
    const nothingWaits = (await usersWithData(storage)).length === 0;
    if (nothingWaits && !currentUserId()) await endSession('keep', { reason: 'deleted' });
  }
}
