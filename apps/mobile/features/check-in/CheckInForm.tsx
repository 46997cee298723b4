import type { LocalDate } from '@habit/core';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '@/components/describe-error';
import { FieldError } from '@/components/FieldError';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { useAfterFirstPaint } from '@/components/use-after-first-paint';
import { useRecordStore } from '@/data/records';
import { NoAreas } from '@/features/home/NoAreas';
import { dateText } from '@/locales/format';
import { AreasSection } from './AreasSection';
import { CheckInButtons } from './CheckInButtons';
import { findGap } from './find-gap';
import { LiveScore } from './LiveScore';
import { MoodSection } from './MoodSection';
import { NotesSection } from './NotesSection';
import { RulesSection } from './RulesSection';
import { saveCheckIn } from './save-check-in';
import { TasksSection } from './TasksSection';
import { TriggersSection } from './TriggersSection';
import { currentDraft } from './use-draft';
import { useQuestions } from './use-questions';
import { useScrollToPlace } from './use-scroll-to-place';

const AREAS_IN_VIEW = 5;

interface CheckInFormProps {
  date: LocalDate;
  /** Today as it was when the form opened. */
  today: LocalDate;
  dateSwitch: ReactNode;
  onSaved: () => void;
  onCancelled: () => void;
}

export function CheckInForm({
  date,
  today,
  dateSwitch,
  onSaved,
  onCancelled,
}: CheckInFormProps): ReactElement {
  const { t } = useTranslation('checkIn');
  const store = useRecordStore();
  const questions = useQuestions(date, today);
  const { scrollRef, contentRef, placeRef, scrollTo } = useScrollToPlace();
  const [failures, setFailures] = useState(0);
  const [diskFailure, setDiskFailure] = useState<string>();
  const saving = useRef(false);
  const required = failures > 0;
  const whole = useAfterFirstPaint();
  const title = t('titleOn', { day: dateText(date, 'day') });

  function scrollToGap(): boolean {
    const gap = findGap(currentDraft(store, date), questions.areas);
    if (gap) scrollTo(gap.place);
    return gap !== undefined;
  }

  function save(): void {
    if (scrollToGap()) return setFailures(failures + 1);
    if (saving.current) return;
    saving.current = true;
    saveCheckIn(store, date, currentDraft(store, date), questions).then(
      onSaved,
      (error: unknown) => {
        saving.current = false;
        setDiskFailure(describeError(error));
        setFailures(failures + 1);
      },
    );
  }

  if (questions.areas.length === 0)
    return (
      <Screen title={title}>
        <NoAreas />
      </Screen>
    );

  const footer = (
    <>
      <FieldError message={diskFailure} />
      <LiveScore date={date} areas={questions.areas} required={required} />
      <CheckInButtons date={date} failures={failures} onSave={save} onCancelled={onCancelled} />
    </>
  );
  return (
    <Screen title={title} footer={footer} scrollRef={scrollRef}>
      <View ref={contentRef} collapsable={false}>
        <Stack gap="xl">
          <Stack gap="lg">
            {dateSwitch}
            <AreasSection
              date={date}
              areas={whole ? questions.areas : questions.areas.slice(0, AREAS_IN_VIEW)}
              required={required}
              placeRef={placeRef}
              onFilled={scrollToGap}
            />
          </Stack>
          {whole && (
            <>
              <View ref={placeRef('mood')} collapsable={false}>
                <MoodSection date={date} required={required} />
              </View>
              <TasksSection date={date} tasks={questions.tasks} />
              <RulesSection date={date} />
              <TriggersSection date={date} />
              {(['wins', 'mistakes'] as const).map((kind) => (
                <View key={kind} ref={placeRef(kind)} collapsable={false}>
                  <NotesSection date={date} kind={kind} />
                </View>
              ))}
            </>
          )}
        </Stack>
      </View>
    </Screen>
  );
}
