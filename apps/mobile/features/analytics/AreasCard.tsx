import { inAreaOrder, TOP_SCORE, type Area, type CheckIn } from '@habit/core';
import { areaAverages } from '@habit/core/analytics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { colors } from '@/constants/tokens';
import { scoreText } from '@/locales/format';
import { BarRow } from './BarRow';
import { Footnote } from './Footnote';

interface AreasCardProps {
  checkIns: CheckIn[];
  /** Deleted ones too. */
  areas: ReadonlyMap<string, Area>;
}

export function AreasCard({ checkIns, areas }: AreasCardProps): ReactElement {
  const { t } = useTranslation('analytics');
  const averages = new Map(areaAverages(checkIns).map((each) => [each.areaId, each]));
  const scored = [...areas.values()].filter(({ id }) => averages.has(id)).sort(inAreaOrder);
  return (
    <Card title={t('areas.title')}>
      {scored.map(({ id, name, emoji }) => {
        const { average, target } = averages.get(id)!;
        return (
          <BarRow
            key={id}
            name={name}
            emoji={emoji}
            value={scoreText(average)}
            note={t('areas.target', { target })}
            spokenLabel={t('areas.spoken', { name, average: scoreText(average), target })}
            share={average / TOP_SCORE}
            mark={target / TOP_SCORE}
            color={average >= target ? colors.green : colors.accent}
          />
        );
      })}
      <Footnote>{t('areas.note')}</Footnote>
    </Card>
  );
}
