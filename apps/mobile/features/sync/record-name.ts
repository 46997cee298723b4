import type { AnyRecord } from '@habit/core';
import { t } from 'i18next';
import { dateText } from '@/locales/format';

/** What the user knows a record of any kind by. */
export function recordName(record: AnyRecord): string {
  if ('name' in record) return record.name;
  if ('title' in record) return record.title;
  if ('text' in record) return record.text;
  return 'date' in record ? dateText(record.date, 'full') : t('screens.Settings');
}
