import { HOUR_MS, toStamp } from '@habit/core';
import { mailTokens } from '@habit/db/schema/mail-tokens';
import { rateLimits } from '@habit/db/schema/rate-limits';
import { sessions } from '@habit/db/schema/sessions';
import { lte } from 'drizzle-orm';
import type { Context } from '../context';

/** Returns a step that deletes expired rows, at most once an hour however often it is taken. */
export function createSweep({ db, now }: Context): () => Promise<void> {
  let sweptAt = 0;
  return async () => {
    if (Math.abs(now() - sweptAt) < HOUR_MS) return;
    sweptAt = now();
    const stamp = toStamp(sweptAt);
    await db.delete(rateLimits).where(lte(rateLimits.resetsAt, stamp));
    await db.delete(mailTokens).where(lte(mailTokens.expiresAt, stamp));
    await db.delete(sessions).where(lte(sessions.expiresAt, stamp));
  };
}
