import { MINUTE_MS } from '@habit/core';
import { oneAtATime } from '@habit/core/one-at-a-time';
import type { Period } from '@habit/core/report';
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import type { Context } from '../context';
import { claimReport, type ReportKey } from './queue';
import { runReport } from './run';
import { closingPeriods, openDueReport, schedulePeriod } from './schedule';

const TICK_MS = MINUTE_MS;

export interface ReportWorker {
  start(): void;
  /** Works until nothing is waiting. Never rejects. */
  wake(): Promise<void>;
  /** Runs one pending report now, beside whatever else is under way. */
  run(report: ReportKey): Promise<void>;
  stop(): Promise<void>;
}

/** The context holds the worker, so it is asked for only once there is work. */
export function createReportWorker(contextOf: () => Context): ReportWorker {
  const stopping = new AbortController();
  const scheduled = new Map<Period, string>();
  let timer: NodeJS.Timeout | undefined;

  async function runNext(only?: ReportKey): Promise<boolean> {
    const context = contextOf();
    const report = await claimReport(context, only);
    if (report) await runReport(context, report, stopping.signal);
    return report !== undefined;
  }

  async function work(): Promise<void> {
    if (stopping.signal.aborted) return;
    const context = contextOf();
    for (const closing of closingPeriods(context.now())) {
      if (scheduled.get(closing.period) === closing.periodStart) continue;
      await schedulePeriod(context, closing);
      scheduled.set(closing.period, closing.periodStart);
    }
    // Automatic reports are opened one at a time, so one that a member asks for never waits for them all.
    while (!stopping.signal.aborted && ((await runNext()) || (await openDueReport(context))))
      await letRequestsIn();
  }

  const wake = oneAtATime(() =>
    work().catch((err: unknown) => contextOf().log.error({ err }, 'The report worker failed')),
  );

  return {
    wake,
    run: async (report) => void (await runNext(report)),
    start() {
      timer = setInterval(wake, TICK_MS);
      void wake();
    },
    stop() {
      clearInterval(timer);
      stopping.abort();
      // This run does nothing, but follows the one under way.
      return wake();
    },
  };
}
