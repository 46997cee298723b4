import { lastDayOf, type ReportPeriod } from '@habit/core/report';
import { t } from 'i18next';
import { dateText } from '@/locales/format';

export function periodText(report: ReportPeriod): string {
  if (report.period === 'month') return dateText(report.periodStart, 'month');
  const last = lastDayOf(report);
  return t('reports:week', {
    from: dateText(report.periodStart, 'short'),
    to: `${dateText(last, 'short')} ${last.slice(0, 4)}`,
  });
}
