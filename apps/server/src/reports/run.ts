import { dateInZone, toStamp } from '@habit/core';
import { reportFacts } from '@habit/core/report-facts';
import { writeReport } from '@habit/core/report-writer';
import { loadAccount } from '../auth/accounts';
import type { Context } from '../context';
import { readConsent } from './consent';
import { askModel } from './model';
import { settle, type StoredReport } from './queue';
import { readSource } from './source';

/** Runs that ended with their server. One more would likely do the same. */
const MAX_ATTEMPTS = 3;

async function write(
  context: Context,
  report: StoredReport,
  stopping: AbortSignal,
): Promise<Partial<StoredReport>> {
  if (report.attempts > MAX_ATTEMPTS) throw new Error('Every run was cut short');
  const { timezone } = await loadAccount(context, report.userId);
  const today = dateInZone(context.now(), timezone);
  const facts = reportFacts(
    report,
    today,
    await readSource(context.db, report.userId, report, today),
  );
  if (!facts) throw new Error('Check-ins have gone since the report was asked for');
  const findings = writeReport(facts);
  const { model, agreed } = await readConsent(context, report.userId);
  return {
    ...(agreed ? await askModel(context.config, findings, stopping) : findings),
    model: agreed ? model : null,
    figures: facts.figures,
    status: 'ready',
    createdAt: toStamp(context.now()),
  };
}

/** Writes a claimed report. A server that is stopping hands it back for the next one. */
export async function runReport(
  context: Context,
  report: StoredReport,
  stopping: AbortSignal,
): Promise<void> {
  const outcome = await write(context, report, stopping).catch(
    (error: unknown): Partial<StoredReport> => {
      if (stopping.aborted) return { runAt: toStamp(context.now()), attempts: 0 };
      context.log.warn({ err: error }, 'A report failed');
      return { status: 'failed' };
    },
  );
  await settle(context, report, outcome);
}
