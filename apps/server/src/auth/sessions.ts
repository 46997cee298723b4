import { DAY_MS, toStamp } from '@habit/core';
import type { Db } from '@habit/db/database';
import { sessions } from '@habit/db/schema/sessions';
import { and, eq, gt, ne, or } from 'drizzle-orm';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { notSignedIn } from '../http/errors';
import { loadAccount } from './accounts';

/** A sign-in ends after this long without use. */
export const SESSION_LIFETIME_MS = 365 * DAY_MS;

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
// The user's id is in the token because a deleted account leaves no session to find it by.
const REFRESH_TOKEN = new RegExp(`^(${UUID})\\.(${UUID})\\.[\\w-]+$`);

export interface Session {
  userId: string;
  refreshToken: string;
}

export function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function startSession({ db, now }: Context, userId: string): Promise<Session> {
  const id = randomUUID();
  const refreshToken = `${userId}.${id}.${randomBytes(32).toString('base64url')}`;
  await db.insert(sessions).values({
    id,
    userId,
    tokenHash: hashOf(refreshToken),
    expiresAt: toStamp(now() + SESSION_LIFETIME_MS),
  });
  return { userId, refreshToken };
}

export async function endSession({ db }: Context, token: string): Promise<void> {
  const [, , id] = REFRESH_TOKEN.exec(token) ?? [];
  if (id) await db.delete(sessions).where(eq(sessions.id, id));
}

/** Ends a user's sign-ins, apart from the one that `keptToken` belongs to. */
export async function endOtherSessions(db: Db, userId: string, keptToken = ''): Promise<void> {
  const [, , kept] = REFRESH_TOKEN.exec(keptToken) ?? [];
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), kept ? ne(sessions.id, kept) : undefined));
}

/**
 * The token just replaced stays good until its successor is used, since replies get lost. The
 * successor follows from it, so asking twice gives the same one. Any older token ends the sign-in.
 */
export async function rotateSession(context: Context, token: string): Promise<Session> {
  const { db, keys, now } = context;
  const [, userId, id] = REFRESH_TOKEN.exec(token) ?? [];
  if (!userId || !id) throw notSignedIn();
  const refreshToken = `${userId}.${id}.${keys.sign('refresh tokens', token)}`;
  const presented = hashOf(token);
  const rotated = await db
    .update(sessions)
    .set({
      tokenHash: hashOf(refreshToken),
      replacedTokenHash: presented,
      expiresAt: toStamp(now() + SESSION_LIFETIME_MS),
    })
    .where(
      and(
        eq(sessions.id, id),
        gt(sessions.expiresAt, toStamp(now())),
        or(eq(sessions.tokenHash, presented), eq(sessions.replacedTokenHash, presented)),
      ),
    )
    .returning({ id: sessions.id });
  if (rotated.length > 0) return { userId, refreshToken };
  await endSession(context, token);
  await loadAccount(context, userId);
  throw notSignedIn();
}
