import { dateInZone, EARLIEST_ZONE_MS, isProAt, MINUTE_MS, toStamp, type Stamp } from '@habit/core';
import { closingDate, lastClosedPeriod, PERIODS, type ReportPeriod } from '@habit/core/report';
import { dueReports } from '@habit/db/schema/due-reports';
import { scheduledPeriods } from '@habit/db/schema/scheduled-periods';
import { users } from '@habit/db/schema/users';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { enqueue } from './queue';
import { hasEnoughData } from './source';

/** In every zone a date begins on a quarter of an hour. */
const ZONE_STEP_MS = 15 * MINUTE_MS;

function closesAt(period: ReportPeriod, timeZone: string): Stamp {
  const date = closingDate(period);
  let instant = Date.parse(date) - EARLIEST_ZONE_MS;
  while (dateInZone(instant, timeZone) < date) instant += ZONE_STEP_MS;
  return toStamp(instant);
}

/** The latest week and month that have closed somewhere on Earth. */
export function closingPeriods(now: number): ReportPeriod[] {
  return PERIODS.map((period) =>
    lastClosedPeriod(period, dateInZone(now + EARLIEST_ZONE_MS, 'UTC')),
  );
}

/** Notes when a period closes for each Pro member. One server does it, once, so users are read once a period. */
export function schedulePeriod({ db, now }: Context, period: ReportPeriod): Promise<void> {
  return db.transaction(async (tx) => {
    const first = await tx
      .insert(scheduledPeriods)
      .values(period)
      .onConflictDoNothing()
      .returning();
    if (first.length === 0) return;
    const isPro = gt(users.proExpiresAt, toStamp(now()));
    const zones = await tx.selectDistinct({ zone: users.timezone }).from(users).where(isPro);
    const closings = Object.fromEntries(zones.map(({ zone }) => [zone, closesAt(period, zone)]));
    // A zone first seen between the two statements is due at once, and then put off to its time.
    await tx.execute(sql`insert into ${dueReports} (user_id, period, period_start, due_at)
      select id, ${period.period}, ${period.periodStart}::date,
        coalesce(${JSON.stringify(closings)}::text::jsonb ->> timezone, ${toStamp(now())})::timestamptz
      from ${users} where ${isPro} for key share`);
  });
}

/** Makes the next due report pending, if its member qualifies. False when none is due. */
export function openDueReport({ db, now }: Context): Promise<boolean> {
  return db.transaction(async (tx) => {
    const instant = now();
    const [next] = await tx
      .select({ due: dueReports, timezone: users.timezone, proExpiresAt: users.proExpiresAt })
      .from(dueReports)
      .innerJoin(users, eq(users.id, dueReports.userId))
      .where(lte(dueReports.dueAt, toStamp(instant)))
      .orderBy(dueReports.dueAt)
      .limit(1)
      // The user's row is locked too, or deleting the account could deadlock with this.
      .for('no key update', { skipLocked: true });
    if (!next) return false;
    const { dueAt: _, ...key } = next.due;
    const row = and(
      eq(dueReports.userId, key.userId),
      eq(dueReports.period, key.period),
      eq(dueReports.periodStart, key.periodStart),
    );
    const today = dateInZone(instant, next.timezone);
    if (today < closingDate(key)) {
      // The member has travelled west since.
      await tx
        .update(dueReports)
        .set({ dueAt: closesAt(key, next.timezone) })
        .where(row);
      return true;
    }
    await tx.delete(dueReports).where(row);
    if (isProAt(next, instant) && (await hasEnoughData(tx, key.userId, key, today)))
      await enqueue(tx, instant, { ...key, final: true }, 'schedule');
    return true;
  });
}
