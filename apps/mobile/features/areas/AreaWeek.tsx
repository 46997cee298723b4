import type { Area } from '@habit/core';
import type { AreaDay } from '@habit/core/area-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Box } from '@/components/plain';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/tokens';
import { useToday } from '@/data/today';
import { dateText, dayText } from '@/locales/format';
import { useAreaWeek } from './use-area-week';
import { WeekBars } from './WeekBars';

function Labels({ labels, color }: { labels: string[]; color?: string }): ReactElement {
  return (
    <Box style={styles.labels}>
      {labels.map((label, index) => (
        <Text
          key={index}
          variant="small"
          color={color}
          center
          allowFontScaling={false}
          style={styles.label}
        >
          {label}
        </Text>
      ))}
    </Box>
  );
}

export function AreaWeek({ area }: { area: Area }): ReactElement {
  const { t } = useTranslation('areas');
  const today = useToday();
  const { days, summary } = useAreaWeek(area.id);

  function spoken({ date, scored }: AreaDay): string {
    const day = dayText(date, today);
    return scored
      ? t('week.day', { day, score: scored.score, target: scored.target })
      : t('week.gap', { day });
  }

  return (
    <Section title={t('week.title')} aside={summary ?? t('week.none')}>
      {summary && (
        <Card accessible role="img" aria-label={days.map(spoken).join('. ')} style={styles.card}>
          <Labels labels={days.map(({ scored }) => String(scored?.score ?? '–'))} />
          <WeekBars days={days} target={area.target} height={56} barWidth="62%" />
          <Labels
            labels={days.map(({ date }) => dateText(date, 'weekday'))}
            color={colors.textSoft}
          />
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md },
  labels: { flexDirection: 'row' },
  // Seven labels share a phone's width, so they can't grow with the text setting.
  label: { flex: 1, fontSize: 12, lineHeight: 16 },
});
