import { dateInZone, type LocalDate } from '@habit/core';
import {
  closingDate,
  periodOf,
  recentPeriods,
  isSamePeriod,
  type Period,
} from '@habit/core/report';
import { reports } from '@habit/db/schema/reports';
import { missingAccount, type Account } from '../auth/accounts';
import type { Context } from '../context';
import { ApiError, invalidField } from '../http/errors';
import { readConsent } from './consent';
import { enqueue, isReport, type StoredReport } from './queue';
import { hasEnoughData } from './source';

/** "Generate now". The built-in writer answers at once; a model's report is left pending. */
export async function requestReport(
  context: Context,
  account: Account,
  { period, periodStart }: { period: Period; periodStart?: LocalDate },
): Promise<StoredReport> {
  const { db, now, reportWorker } = context;
  const today = dateInZone(now(), account.timezone);
  const key = {
    userId: account.id,
    period,
    periodStart: periodStart ?? periodOf(period, today).periodStart,
  };
  const find = async (): Promise<StoredReport | undefined> =>
    (await db.select().from(reports).where(isReport(key)))[0];

  const standing = await find();
  if (standing && standing.status !== 'failed') return standing;
  const recent = recentPeriods(period, today);
  if (!standing && !recent.some((each) => isSamePeriod(each, key))) {
    const why = `Use ${recent.map((each) => each.periodStart).join(' or ')}`;
    throw invalidField('periodStart', why);
  }
  if (!(await hasEnoughData(db, account.id, key, today)))
    throw new ApiError(422, { code: 'not_enough_data', message: 'Not enough data yet' });

  await enqueue(db, now(), { ...key, final: today >= closingDate(key) }, 'member');
  if ((await readConsent(context, account.id)).agreed) void reportWorker.wake();
  else await reportWorker.run(key);
  const report = await find();
  if (!report) throw await missingAccount(context, account.id);
  return report;
}
