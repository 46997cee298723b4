import { WEEKDAYS_IN_ORDER } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { Inline } from '@/components/Stack';
import { scalable } from '@/constants/tokens';
import { weekdayText } from './schedule-text';

const MONTH_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);

interface ChoicesProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function WeekdayChoices({ value, onChange }: ChoicesProps<number[]>): ReactElement {
  const { t } = useTranslation('tasks');
  const toggled = (day: number): number[] =>
    WEEKDAYS_IN_ORDER.filter((each) => value.includes(each) !== (each === day));
  return (
    <Inline wrap gap="xs" role="group" aria-label={t('weekdays')}>
      {WEEKDAYS_IN_ORDER.map((day) => (
        <Chip
          key={day}
          label={weekdayText(day, 'short')}
          aria-label={weekdayText(day, 'long')}
          selected={value.includes(day)}
          onPress={() => onChange(toggled(day))}
          style={styles.day}
        />
      ))}
    </Inline>
  );
}

export function MonthDayChoices({ value, onChange }: ChoicesProps<number | null>): ReactElement {
  const { t } = useTranslation('tasks');
  return (
    <Inline wrap gap="xs" role="radiogroup" aria-label={t('monthDay')}>
      {MONTH_DAYS.map((day) => (
        <Chip
          key={day}
          role="radio"
          label={String(day)}
          selected={day === value}
          onPress={() => onChange(day)}
          style={styles.day}
        />
      ))}
    </Inline>
  );
}

// Seven to a line where they fit, and fewer where the screen is narrow or the text large.
const styles = StyleSheet.create({
  day: { flexBasis: '13.2%', minWidth: scalable(44), paddingHorizontal: 0 },
});
