import { explainScore, scoreChange, TOP_SCORE, type CheckIn } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Bar } from '@/components/Bar';
import { Card } from '@/components/Card';
import { Emoji } from '@/components/Emoji';
import { Box } from '@/components/plain';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, scalable, space } from '@/constants/tokens';
import { useRecordsById } from '@/data/records';
import { scoreText } from '@/locales/format';
import { usePastName } from './use-past-name';

interface LineProps {
  emoji?: string;
  name: string;
  terms?: string;
  points?: { earned: number; lost: number };
}

function Line({ emoji, name, terms, points }: LineProps): ReactElement {
  const { t } = useTranslation('history');
  return (
    <Inline wrap style={styles.line}>
      {emoji ? <Emoji>{emoji}</Emoji> : null}
      <Box style={styles.name}>
        <Text variant="row">{name}</Text>
        {terms !== undefined && (
          <Text variant="caption" color={colors.textSoft}>
            {terms}
          </Text>
        )}
      </Box>
      {points && (
        <Box style={styles.points}>
          <Text variant="control">{t('earned', { points: scoreText(points.earned) })}</Text>
          <Text variant="caption" color={points.lost > 0 ? colors.orange : colors.textSoft}>
            {t('lost', { points: scoreText(points.lost) })}
          </Text>
        </Box>
      )}
    </Inline>
  );
}

/** Each area as it was that day, with points that add up to the score. */
export function ScoreBreakdown({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { t } = useTranslation('history');
  const areas = useRecordsById('areas');
  const areaName = usePastName('areas', ({ name }) => name);
  const look = (areaId: string): LineProps => ({
    emoji: areas.get(areaId)?.emoji,
    name: areaName(areaId),
  });
  return (
    <Card title={t('breakdown')} style={styles.card}>
      {explainScore(checkIn.scores).map(({ areaId, score, target, weight, earned, lost }) => (
        <Stack key={areaId} accessible role="group">
          <Line
            {...look(areaId)}
            terms={t('terms', { score, target, weight })}
            points={{ earned, lost }}
          />
          <Bar
            share={score / TOP_SCORE}
            mark={target / TOP_SCORE}
            color={score >= target ? colors.green : colors.accent}
          />
        </Stack>
      ))}
      {checkIn.scores
        .filter(({ counted }) => !counted)
        .map(({ areaId, score }) => (
          <Line key={areaId} {...look(areaId)} terms={t('uncounted', { score })} />
        ))}
      <Box accessible role="group" style={styles.total}>
        <Line
          name={t('total')}
          points={{ earned: checkIn.overallScore, lost: scoreChange(100, checkIn.overallScore) }}
        />
      </Box>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  line: { justifyContent: 'flex-end', rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(100) },
  points: { alignItems: 'flex-end' },
  total: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
});
