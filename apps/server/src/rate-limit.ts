import { toStamp } from '@habit/core';
import type { Db } from '@habit/db/database';
import { rateLimits } from '@habit/db/schema/rate-limits';
import { and, eq, gt, gte, sql } from 'drizzle-orm';
import { ApiError } from './http/errors';

export interface Allowance {
  key: string;
  limit: number;
  /** When the count starts again, if this use is the first of its window. */
  resetsAt: number;
  message: string;
  /** Ties the count to an account, so that it goes with it. */
  userId?: string;
}

function tooMany(message: string): ApiError {
  return new ApiError(429, { code: 'too_many', message });
}

/** Throws the 429 if nothing is left of an allowance, without using any. */
export async function ensureLeft(
  db: Db,
  now: number,
  { key, limit, message }: Allowance,
): Promise<void> {
  const usedUp = and(
    eq(rateLimits.key, key),
    gte(rateLimits.used, limit),
    gt(rateLimits.resetsAt, toStamp(now)),
  );
  if (await db.$count(rateLimits, usedUp)) throw tooMany(message);
}

/** Uses up one of an allowance or throws a 429. It is one statement, so it holds across processes. */
export async function spend(
  db: Db,
  now: number,
  { key, limit, resetsAt, message, userId }: Allowance,
): Promise<void> {
  const over = sql`${rateLimits.resetsAt} <= ${toStamp(now)}`;
  const granted = await db
    .insert(rateLimits)
    .values({ key, userId, used: 1, resetsAt: toStamp(resetsAt) })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        used: sql`case when ${over} then 1 else ${rateLimits.used} + 1 end`,
        resetsAt: sql`case when ${over} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
      setWhere: sql`${over} or ${rateLimits.used} < ${limit}`,
    })
    .returning({ used: rateLimits.used });
  if (granted.length === 0) throw tooMany(message);
}
