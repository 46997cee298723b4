import type { RecordOf, StandingKind } from '@habit/core';
import { useTranslation } from 'react-i18next';
import { useRecordsById } from '@/data/records';

/** Returns the way to name what a past day refers to: by its latest name, also once it is deleted. */
export function usePastName<K extends StandingKind>(
  kind: K,
  nameOf: (record: RecordOf<K>) => string,
): (id: string) => string {
  const { t } = useTranslation('history');
  const records = useRecordsById(kind);
  return (id) => {
    const record = records.get(id);
    if (!record) return t('unknown');
    return record.deletedAt ? t('deleted', { name: nameOf(record) }) : nameOf(record);
  };
}
