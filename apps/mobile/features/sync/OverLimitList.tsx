import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Section';
import { toastError } from '@/components/Toast';
import { useRecordStore } from '@/data/records';
import { ProblemCard } from './ProblemCard';
import { recordName } from './record-name';
import { useOverLimit } from './use-sync-state';

const SCREENS = { areas: 'Areas', rules: 'Rules' } as const;

export function OverLimitList(): ReactElement | null {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const store = useRecordStore();
  const archived = useOverLimit();
  if (archived.length === 0) return null;
  return (
    <Section title={t('overLimit.title')}>
      {archived.map(({ kind, record }) => (
        <ProblemCard
          key={record.id}
          label={t(`kinds.${kind}`)}
          title={recordName(record)}
          reason={t('overLimit.reason')}
          actions={[
            { label: t(`overLimit.${kind}`), onPress: () => navigation.navigate(SCREENS[kind]) },
            {
              label: t('overLimit.keep'),
              onPress: () =>
                store
                  .write({ kind, id: record.id, fields: { archivedOverLimit: false } })
                  .catch(toastError),
            },
          ]}
        />
      ))}
    </Section>
  );
}
