import type { AreaQuestion, LocalDate } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { SliderLegend } from '@/components/slider/Slider';
import { useRecordState } from '@/data/records';
import { checkInBefore } from '@/data/store/selectors';
import { haptics } from '@/device/haptics';
import { AreaSlider } from './AreaSlider';
import { useAnswer, useChangeAnswers } from './use-draft';
import type { PlaceRef } from './use-scroll-to-place';

interface AreasSectionProps {
  date: LocalDate;
  areas: AreaQuestion[];
  required: boolean;
  placeRef: PlaceRef;
  onFilled: () => void;
}

/** The scores of the latest check-in before a date, by area. */
function usePreviousScores(date: LocalDate): Record<string, number> {
  return useRecordState(
    useShallow((state) =>
      Object.fromEntries(
        checkInBefore(state, date)?.scores.map(({ areaId, score }) => [areaId, score]) ?? [],
      ),
    ),
  );
}

export function AreasSection({
  date,
  areas,
  required,
  placeRef,
  onFilled,
}: AreasSectionProps): ReactElement {
  const { t } = useTranslation('checkIn');
  const previous = usePreviousScores(date);
  const change = useChangeAnswers(date);
  const known = areas.filter(({ areaId }) => areaId in previous);
  const canFill = useAnswer(date, ({ scores }) => known.some(({ areaId }) => !(areaId in scores)));

  function fill(): void {
    haptics.tick();
    change(({ scores }) => ({ scores: { ...previous, ...scores } }));
    onFilled();
  }

  return (
    <Section
      title={t('areas')}
      aside={
        <SliderLegend
          target={t('legend.target')}
          previous={known.length > 0 ? t('legend.previous') : undefined}
        />
      }
    >
      {known.length > 0 && (
        <Button
          compact
          variant="secondary"
          icon="repeat"
          label={t('sameAsLast')}
          disabled={!canFill}
          onPress={fill}
        />
      )}
      {areas.map(({ areaId, target }) => (
        <View key={areaId} ref={placeRef(areaId)} collapsable={false}>
          <AreaSlider
            date={date}
            areaId={areaId}
            target={target}
            previous={previous[areaId]}
            required={required}
          />
        </View>
      ))}
    </Section>
  );
}
