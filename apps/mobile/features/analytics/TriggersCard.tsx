import { countTriggers, type CheckIn, type Trigger } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { colors } from '@/constants/tokens';
import { BarRow } from './BarRow';
import { Footnote } from './Footnote';

interface TriggersCardProps {
  checkIns: CheckIn[];
  /** Deleted ones too. */
  triggers: ReadonlyMap<string, Trigger>;
}

export function TriggersCard({ checkIns, triggers }: TriggersCardProps): ReactElement {
  const { t } = useTranslation('analytics');
  const counts = countTriggers(checkIns);
  const marked = [...triggers.values()]
    .map(({ id, name }) => ({ id, name, times: counts.get(id) ?? 0 }))
    .filter(({ times }) => times > 0)
    .sort((a, b) => b.times - a.times || a.name.localeCompare(b.name));
  const total = t('checkIns', { count: checkIns.length });
  return (
    <Card title={t('triggers.title')}>
      {marked.map(({ id, name, times }) => (
        <BarRow
          key={id}
          name={name}
          value={String(times)}
          note={t('triggers.of', { checkIns: total })}
          spokenLabel={t('triggers.spoken', { name, times, checkIns: total })}
          share={times / checkIns.length}
          color={colors.orange}
        />
      ))}
      {marked.length === 0 && <Footnote>{t('triggers.none')}</Footnote>}
    </Card>
  );
}
