import { formatDate, type LocalDate } from '@habit/core';
import { RANGE_DAYS, type Range } from '@habit/core/analytics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Segments, type Segment } from '@/components/Segments';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useToday } from '@/data/today';
import type { Period } from './use-period';

interface PeriodPickerProps {
  period: Period;
  /** Whether there is any check-in before the period. */
  hasEarlier: boolean;
}

export function PeriodPicker({ period, hasEarlier }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation('analytics');
  const thisYear = useToday().slice(0, 4);
  const { from, to } = period.span;
  const withYear = period.range === 'year' || !to.startsWith(thisYear);
  const dayOf = (date: LocalDate): string =>
    formatDate(date, t(withYear ? 'dates.withYear' : 'dates.day'));

  function segmentFor(value: Range): Segment<Range> {
    const label = t(`ranges.${value}`);
    return period.isLocked(value)
      ? { value, label, icon: 'lock', spokenLabel: t('lockedRange', { range: label }) }
      : { value, label };
  }

  return (
    <Stack>
      <Segments
        label={t('range')}
        options={(Object.keys(RANGE_DAYS) as Range[]).map(segmentFor)}
        value={period.range}
        onChange={period.choose}
      />
      <Inline>
        <IconButton
          icon="chevron-left"
          label={t('earlier')}
          disabled={!hasEarlier}
          onPress={() => period.stepBack(1)}
        />
        <Text aria-live="polite" variant="row" center style={styles.dates}>
          {t('span', { from: dayOf(from), to: dayOf(to) })}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('later')}
          disabled={period.current}
          onPress={() => period.stepBack(-1)}
        />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ dates: { flex: 1 } });
