import { MINUTE_MS, toStamp } from '@habit/core';
import type { ReportPeriod } from '@habit/core/report';
import type { Db } from '@habit/db/database';
import { reports } from '@habit/db/schema/reports';
import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';

export type StoredReport = typeof reports.$inferSelect;

export interface ReportKey extends ReportPeriod {
  userId: string;
}

export function isReport({ userId, period, periodStart }: ReportKey): SQL | undefined {
  return and(
    eq(reports.userId, userId),
    eq(reports.periodStart, periodStart),
    eq(reports.period, period),
  );
}

/** What each way of asking may run again. Anything else stays as it is. */
const REPLACES = { member: eq(reports.status, 'failed'), schedule: eq(reports.final, false) };

/** Makes a period's report pending. An earlier text stays until a new one is written. */
export async function enqueue(
  db: Db,
  now: number,
  report: ReportKey & { final: boolean },
  askedBy: keyof typeof REPLACES,
): Promise<void> {
  const pending = {
    status: 'pending' as const,
    final: report.final,
    runAt: toStamp(now),
    claim: null,
    attempts: 0,
  };
  await db
    .insert(reports)
    .values({ ...report, ...pending, createdAt: toStamp(now) })
    .onConflictDoUpdate({
      target: [reports.userId, reports.periodStart, reports.period],
      set: pending,
      setWhere: REPLACES[askedBy],
    });
}

/** Takes the longest-waiting report, or the one named, for longer than any run can last. */
export async function claimReport(
  { db, now, config }: Context,
  only?: ReportKey,
): Promise<StoredReport | undefined> {
  const next = db
    .select({ userId: reports.userId, id: reports.id })
    .from(reports)
    .where(
      and(
        eq(reports.status, 'pending'),
        lte(reports.runAt, toStamp(now())),
        only && isReport(only),
      ),
    )
    .orderBy(reports.runAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const [claimed] = await db
    .update(reports)
    .set({
      claim: randomUUID(),
      runAt: toStamp(now() + config.MODEL_TIMEOUT * 1000 + MINUTE_MS),
      attempts: sql`${reports.attempts} + 1`,
    })
    .where(sql`(${reports.userId}, ${reports.id}) = ${next}`)
    .returning();
  return claimed;
}

/** Ends a claim with these changes, unless the report has since passed to another run. */
export async function settle(
  { db }: Context,
  claimed: StoredReport,
  changes: Partial<StoredReport>,
): Promise<void> {
  await db
    .update(reports)
    .set({ ...changes, claim: null })
    .where(and(isReport(claimed), eq(reports.claim, claimed.claim!)));
}
