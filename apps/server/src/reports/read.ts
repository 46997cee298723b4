import { id, localDate } from '@habit/core/fields';
import { reportSchema, type Report } from '@habit/core/report';
import type { Page } from '@habit/contract/operations/community-shapes';
import type { Db } from '@habit/db/database';
import { reports } from '@habit/db/schema/reports';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { notFound } from '../http/errors';
import { badCursor, toPage } from '../http/page';

const PAGE_SIZE = 30;

function after(cursor: string): SQL {
  const [periodStart, period = ''] = cursor.split('_');
  if (!localDate.safeParse(periodStart).success) throw badCursor();
  return sql`(${reports.periodStart}, ${reports.period}) < (${periodStart}, ${period})`;
}

export async function readReports(db: Db, userId: string, cursor?: string): Promise<Page<Report>> {
  const rows = await db
    .select()
    .from(reports)
    .where(and(eq(reports.userId, userId), cursor ? after(cursor) : undefined))
    .orderBy(desc(reports.periodStart), desc(reports.period))
    .limit(PAGE_SIZE + 1);
  return toPage(
    rows.map((row) => reportSchema.parse(row)),
    PAGE_SIZE,
    (last) => `${last.periodStart}_${last.period}`,
  );
}

/** A mistyped id is answered like a missing one. */
export async function readReport(db: Db, userId: string, reportId: string): Promise<Report> {
  const [row] = id.safeParse(reportId).success
    ? await db
        .select()
        .from(reports)
        .where(and(eq(reports.userId, userId), eq(reports.id, reportId)))
    : [];
  if (!row) throw notFound('There is no such report');
  return reportSchema.parse(row);
}
