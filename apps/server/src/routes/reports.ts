import { reportOperations } from '@habit/contract/operations/reports';
import { reportSchema } from '@habit/core/report';
import type { Account } from '../auth/accounts';
import type { Context } from '../context';
import { invalid, needsPro } from '../http/errors';
import { route, type Route } from '../http/route';
import { giveConsent, readConsent, withdrawConsent } from '../reports/consent';
import { readReport, readReports } from '../reports/read';
import { requestReport } from '../reports/request';

function requirePro({ isPro }: Account): void {
  if (!isPro) throw needsPro('Reports need Pro');
}

export function reportRoutes(context: Context): Route[] {
  const { db, config } = context;
  return [
    route(reportOperations.listReports, async ({ account, query: { cursor } }) => {
      requirePro(account);
      return readReports(db, account.id, cursor);
    }),

    route(reportOperations.generateReport, async ({ account, body }) => {
      requirePro(account);
      return reportSchema.parse(await requestReport(context, account, body));
    }),

    route(reportOperations.getReport, async ({ account, params }) => {
      requirePro(account);
      return readReport(db, account.id, params.id);
    }),

    route(reportOperations.getModelConsent, ({ account }) => readConsent(context, account.id)),

    route(reportOperations.putModelConsent, async ({ account, body: { agreed } }) => {
      if (agreed && !config.MODEL_URL) throw invalid({ message: 'This server has no model' });
      await (agreed ? giveConsent : withdrawConsent)(context, account.id);
      return readConsent(context, account.id);
    }),
  ];
}
