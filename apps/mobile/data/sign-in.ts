import { logout, refresh } from '@habit/contract/client';
import type { SignedIn } from '@habit/contract/operations/auth';
import { ACCESS_TOKEN_LIFETIME_MS } from '@habit/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { CanceledError } from 'axios';
import { tokenStorage } from '@/device/tokens';
import { ANONYMOUS } from './anonymous';
import { refusalOf } from './api-errors';
import { removeDeletedAccounts } from './deleted-accounts';
import { createQueue } from './queue';
import { beginSession, currentUserId, endSession, followDisk, useSession } from './session';
import { createSyncScheduler } from './sync/scheduler';

// One change of tokens at a time: a late answer must not replace or clear a newer sign-in's cookie.
const inTurn = createQueue();
let revoked = false;

const keepTokens = (answer: SignedIn): Promise<void> =>
  tokenStorage.write({ ...answer, receivedAt: Date.now() });

/** Tokens that outlive their session, by a sign-out offline or a reinstall on iOS, are revoked. */
async function revokeLeftovers(): Promise<void> {
  await followDisk();
  if (revoked || currentUserId()) return;
  if (await tokenStorage.mayHoldSignIn()) {
    const { refreshToken } = await tokenStorage.read();
    await logout({ refreshToken }, ANONYMOUS);
  }
  await tokenStorage.clear();
  revoked = true;
}

/** So signing out is only `endSession`, and never waits for the network. */
export function revokeWhenSignedOut(): void {
  const revoking = createSyncScheduler(() => inTurn(revokeLeftovers).then(removeDeletedAccounts));
  const revokeIf = (ready: boolean): void => void (ready && !currentUserId() && revoking.syncNow());
  onlineManager.subscribe(revokeIf);
  focusManager.subscribe(revokeIf);
  useSession.subscribe(({ user }, before) => {
    if (user) revoked = false;
    else revokeIf(before.user !== null);
  });
  revokeIf(true);
}

/** Makes a request that answers with tokens, and becomes its user. */
export function signInBy(request: () => Promise<SignedIn>): Promise<void> {
  return inTurn(async () => {
    await revokeLeftovers();
    // Another tab has signed in meanwhile, and this one has followed it.
    if (currentUserId()) return;
    const answer = await request();
    revoked = false;
    await keepTokens(answer);
    await beginSession(answer.user);
  });
}

/** Returns to Welcome. Only a deleted account takes its unsent work with it. */
export async function endRefusedSession(userId: string, error?: unknown): Promise<void> {
  await followDisk();
  const { user } = useSession.getState();
  if (user?.id !== userId) return;
  if (refusalOf(error)?.code === 'account_deleted')
    await endSession('remove', { reason: 'deleted' });
  else await endSession('keep', { reason: 'expired', email: user.email });
}

export function ensureSignedInAs(userId: string | undefined): asserts userId is string {
  if (!userId || userId !== currentUserId()) throw new CanceledError();
}

async function refreshTokens(userId: string): Promise<string> {
  try {
    const { refreshToken } = await tokenStorage.read();
    const answer = await refresh({ refreshToken }, ANONYMOUS);
    // Tabs share the cookie, and another may have signed in as someone else.
    if (answer.user.id !== userId) await endRefusedSession(userId);
    ensureSignedInAs(userId);
    await keepTokens(answer);
    return answer.accessToken;
  } catch (error) {
    if (refusalOf(error)?.status === 401) await endRefusedSession(userId, error);
    throw error;
  }
}

let renewal: { userId: string; accessToken: Promise<string> } | undefined;

/** That user's access token: the one held, unless it is old or `refused`. Requests share one refresh. */
export async function accessTokenOf(userId: string, refused?: string): Promise<string> {
  const { accessToken, user, receivedAt = 0 } = await tokenStorage.read();
  const young = Date.now() - receivedAt < ACCESS_TOKEN_LIFETIME_MS;
  if (young && accessToken && accessToken !== refused && user?.id === userId) return accessToken;
  if (renewal?.userId === userId) return renewal.accessToken;
  const own = inTurn(async () => {
    await followDisk();
    ensureSignedInAs(userId);
    return refreshTokens(userId);
  }).finally(() => {
    if (renewal?.accessToken === own) renewal = undefined;
  });
  renewal = { userId, accessToken: own };
  return own;
}
