import { reportOperations } from '@habit/contract/operations/reports';
import { parseInput } from '@habit/core';
import { id, localDate } from '@habit/core/fields';
import { reportSchema } from '@habit/core/report';
import { reports } from '@habit/db/schema/reports';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Account } from '../auth/accounts';
import type { Context } from '../context';
import { invalid, needsPro, notFound } from '../http/errors';
import { toPage } from '../http/page';
import { route, type Route } from '../http/route';
import { giveConsent, readConsent, withdrawConsent } from '../reports/consent';
import { requestReport } from '../reports/request';

const PAGE_SIZE = 30;

function requirePro({ isPro }: Account): void {
  if (!isPro) throw needsPro('Reports need Pro');
}

function after(cursor: string): SQL {
  const [periodStart, period = ''] = cursor.split('_');
  if (!parseInput(localDate, periodStart).ok)
    throw invalid({ message: 'cursor: Use the nextCursor of an earlier page' });
  return sql`(${reports.periodStart}, ${reports.period}) < (${periodStart}, ${period})`;
}

export function reportRoutes(context: Context): Route[] {
  const { db, config } = context;
  return [
    route(reportOperations.listReports, async ({ account, query: { cursor } }) => {
      requirePro(account);
      const rows = await db
        .select()
        .from(reports)
        .where(and(eq(reports.userId, account.id), cursor ? after(cursor) : undefined))
        .orderBy(desc(reports.periodStart), desc(reports.period))
        .limit(PAGE_SIZE + 1);
      return toPage(
        rows.map((row) => reportSchema.parse(row)),
        PAGE_SIZE,
        (last) => `${last.periodStart}_${last.period}`,
      );
    }),

    route(reportOperations.generateReport, async ({ account, body }) => {
      requirePro(account);
      return reportSchema.parse(await requestReport(context, account, body));
    }),

    route(reportOperations.getReport, async ({ account, params }) => {
      requirePro(account);
      const missing = notFound('There is no such report');
      if (!parseInput(id, params.id).ok) throw missing;
      const [row] = await db
        .select()
        .from(reports)
        .where(and(eq(reports.userId, account.id), eq(reports.id, params.id)));
      if (!row) throw missing;
      return reportSchema.parse(row);
    }),

    route(reportOperations.getModelConsent, ({ account }) => readConsent(context, account.id)),

    route(reportOperations.putModelConsent, async ({ account, body: { agreed } }) => {
      if (agreed && !config.MODEL_URL) throw invalid({ message: 'This server has no model' });
      await (agreed ? giveConsent : withdrawConsent)(context, account.id);
      return readConsent(context, account.id);
    }),
  ];
}
