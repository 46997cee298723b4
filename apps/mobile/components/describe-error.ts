import { t } from 'i18next';
import { isUnreachable, refusalOf } from '@/data/api-errors';
import { InvalidRecordError } from '@/data/store/entry';

/** Why a request or a save failed, for the user. */
export function describeError(error: unknown): string {
  const refusal = refusalOf(error);
  if (refusal) return t(`refusals.${refusal.code}`, { defaultValue: refusal.message });
  if (isUnreachable(error)) return t('noConnection');
  if (error instanceof InvalidRecordError) return error.message;
  console.warn('A save failed', error);
  return t('notSaved');
}
