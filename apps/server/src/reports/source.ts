import { addDays, type LocalDate } from '@habit/core';
import type { Span } from '@habit/core/analytics';
import { MIN_REPORT_CHECK_INS, type ReportPeriod } from '@habit/core/report';
import { coveredSpan, sourceSpan, type ReportSource } from '@habit/core/report-facts';
import type { Db } from '@habit/db/database';
import { recordTables } from '@habit/db/record-tables';
import { and, eq, gte, isNull, lt, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

const { areas, checkIns, rules, taskCompletions, tasks, triggers } = recordTables;

/** Ids start with the date, so the primary key finds a span however long the history is. */
function during(
  table: typeof checkIns | typeof taskCompletions,
  userId: string,
  { from, to }: Span,
): SQL | undefined {
  return and(
    eq(table.userId, userId),
    gte(table.id, from),
    lt(table.id, addDays(to, 1)),
    isNull(table.deletedAt),
  );
}

export async function hasEnoughData(
  db: Db,
  userId: string,
  period: ReportPeriod,
  today: LocalDate,
): Promise<boolean> {
  const count = await db.$count(checkIns, during(checkIns, userId, coveredSpan(period, today)));
  return count >= MIN_REPORT_CHECK_INS;
}

export async function readSource(
  db: Db,
  userId: string,
  period: ReportPeriod,
  today: LocalDate,
): Promise<ReportSource> {
  async function textById(
    table: typeof areas | typeof rules | typeof tasks | typeof triggers,
    column: AnyPgColumn<{ data: string; notNull: true }>,
  ): Promise<Map<string, string>> {
    const rows = await db
      .select({ id: table.id, text: column })
      .from(table)
      .where(eq(table.userId, userId));
    return new Map(rows.map(({ id, text }) => [id, text]));
  }
  return {
    checkIns: await db
      .select()
      .from(checkIns)
      .where(during(checkIns, userId, sourceSpan(period, today)))
      .orderBy(checkIns.id),
    completions: await db
      .select()
      .from(taskCompletions)
      .where(during(taskCompletions, userId, coveredSpan(period, today))),
    names: {
      areas: await textById(areas, areas.name),
      rules: await textById(rules, rules.text),
      tasks: await textById(tasks, tasks.title),
      triggers: await textById(triggers, triggers.name),
    },
    responses: await textById(triggers, triggers.response),
  };
}
