import { HOUR_MS } from '@habit/core';
import { COMMENTS_PER_HOUR, FLAGS_PER_HOUR, POSTS_PER_DAY } from '@habit/core/community';
import { postingDayEnd } from '@habit/core/posting-day';
import type { Db } from '@habit/db/database';
import { rateLimits } from '@habit/db/schema/rate-limits';
import { eq } from 'drizzle-orm';
import type { Account } from '../auth/accounts';
import { spend } from '../rate-limit';

const HOURLY = { comments: COMMENTS_PER_HOUR, reports: FLAGS_PER_HOUR };

export async function spendPost(tx: Db, now: number, { id, timezone }: Account): Promise<void> {
  const key = `posts:${id}`;
  const [last] = await tx.select().from(rateLimits).where(eq(rateLimits.key, key));
  await spend(tx, now, {
    key,
    userId: id,
    limit: POSTS_PER_DAY,
    resetsAt: postingDayEnd(now, timezone, last && Date.parse(last.resetsAt)),
    message: `You can post ${POSTS_PER_DAY} times a day. Try again tomorrow.`,
  });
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
