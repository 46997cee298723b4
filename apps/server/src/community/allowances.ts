import { HOUR_MS, toStamp } from '@habit/core';
import { COMMENTS_PER_HOUR, FLAGS_PER_HOUR, POSTS_PER_DAY } from '@habit/core/community';
import { nextMidnight, SHORTEST_DAY_MS } from '@habit/core/posting-day';
import type { Db } from '@habit/db/database';
import { rateLimits } from '@habit/db/schema/rate-limits';
import { eq } from 'drizzle-orm';
import type { Account } from '../auth/accounts';
import { spend } from '../rate-limit';

const HOURLY = { comments: COMMENTS_PER_HOUR, reports: FLAGS_PER_HOUR };

async function resetOf(tx: Db, key: string): Promise<number> {
  const [row] = await tx.select().from(rateLimits).where(eq(rateLimits.key, key));
  return row ? Date.parse(row.resetsAt) : 0;
}

export async function spendPost(tx: Db, now: number, { id, timezone }: Account): Promise<void> {
  const key = `posts:${id}`;
  // The earliest end of the next day has a row of its own, as the count is swept away when it ends.
  const nextKey = `posts-next:${id}`;
  await spend(tx, now, {
    key,
    userId: id,
    limit: POSTS_PER_DAY,
    resetsAt: nextMidnight(Math.max(now, await resetOf(tx, nextKey)), timezone),
    message: `You can post ${POSTS_PER_DAY} times a day. Try again tomorrow.`,
  });
  const resetsAt = toStamp((await resetOf(tx, key)) + SHORTEST_DAY_MS);
  await tx
    .insert(rateLimits)
    .values({ key: nextKey, userId: id, used: 0, resetsAt })
    .onConflictDoUpdate({ target: rateLimits.key, set: { resetsAt } });
}

export function spendHourly(
  tx: Db,
  now: number,
  userId: string,
  what: keyof typeof HOURLY,
): Promise<void> {
  return spend(tx, now, {
    key: `community-${what}:${userId}`,
    userId,
    limit: HOURLY[what],
    resetsAt: now + HOUR_MS,
    message: `You can send ${HOURLY[what]} ${what} an hour. Try again later.`,
  });
}
