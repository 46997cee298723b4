import { localDate } from '@habit/core/fields';
import { PERIODS, reportSchema } from '@habit/core/report';
import * as z from 'zod';
import { pageOf, pageQuery, type Operation } from '../operation';

const modelConsent = z.object({
  model: z.string().nullable().describe("The operator's model; null if there is none"),
  agreed: z.boolean(),
});

export const reportOperations = {
  listReports: {
    method: 'get',
    path: '/reports',
    summary: 'List reports, the latest period first (Pro)',
    query: pageQuery,
    response: pageOf(reportSchema),
  },
  generateReport: {
    method: 'post',
    path: '/reports/generate',
    summary: "Make a period's report or retry a failed one; any other is answered as it is (Pro)",
    body: z.object({
      period: z.enum(PERIODS),
      periodStart: localDate.optional().describe('Of the current period, or the one before'),
    }),
    response: reportSchema,
  },
  getReport: {
    method: 'get',
    path: '/reports/{id}',
    summary: 'One report (Pro)',
    params: z.object({ id: z.string() }),
    response: reportSchema,
  },
  getModelConsent: {
    method: 'get',
    path: '/model-consent',
    summary: 'Whether the member lets a model word their reports',
    response: modelConsent,
  },
  putModelConsent: {
    method: 'put',
    path: '/model-consent',
    summary: 'Agree to the model, or withdraw',
    body: modelConsent.pick({ agreed: true }),
    response: modelConsent,
  },
} satisfies Record<string, Operation>;
