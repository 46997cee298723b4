import { nextDueDates, RECURRENCES, type Task } from '@habit/core';
import { repeatFrom, type Repeat, type TaskFields, type TypedTask } from '@habit/core/task-form';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { Section } from '@/components/Section';
import { Segments } from '@/components/Segments';
import { Inline } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/tokens';
import { useToday } from '@/data/today';
import { MonthDayChoices, WeekdayChoices } from './DayChoices';
import { comingDayText, scheduleText } from './schedule-text';

const DATES_SHOWN = 3;

function Preview({ repeat, task }: { repeat: Repeat; task: Task | undefined }): ReactElement {
  const { t } = useTranslation('tasks');
  const today = useToday();
  const dates = nextDueDates(
    { ...repeat, startDate: task?.startDate ?? today },
    today,
    DATES_SHOWN,
  );
  return (
    <Card role="status" style={styles.preview}>
      <Text variant="row">{scheduleText(repeat)}</Text>
      <Inline wrap gap="xs">
        <Text variant="caption" color={colors.textSoft}>
          {t(task?.active === false ? 'nextDatesPaused' : 'nextDates')}
        </Text>
        {dates.map((date) => (
          <Tag key={date} tone="blue" label={comingDayText(date, today)} />
        ))}
      </Inline>
    </Card>
  );
}

interface RepeatFieldProps {
  control: Control<TypedTask, unknown, TaskFields>;
  task: Task | undefined;
}

export function RepeatField({ control, task }: RepeatFieldProps): ReactElement {
  const { t } = useTranslation('tasks');
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'repeat' });
  const repeat = repeatFrom(value);
  return (
    <Section title={t('repeats')}>
      <Segments
        label={t('repeats')}
        options={RECURRENCES.map((each) => ({ value: each, label: t(`recurrences.${each}`) }))}
        value={value.recurrence}
        onChange={(recurrence) => onChange({ ...value, recurrence })}
      />
      <FieldError message={error?.message} />
      {value.recurrence === 'weekly' && (
        <WeekdayChoices
          value={value.weekdays}
          onChange={(weekdays) => onChange({ ...value, weekdays })}
        />
      )}
      {value.recurrence === 'monthly' && (
        <MonthDayChoices
          value={value.monthDay}
          onChange={(monthDay) => onChange({ ...value, monthDay })}
        />
      )}
      {repeat && <Preview repeat={repeat} task={task} />}
    </Section>
  );
}

const styles = StyleSheet.create({ preview: { gap: space.sm } });
