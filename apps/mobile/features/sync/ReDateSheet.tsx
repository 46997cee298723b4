import type { CheckIn, LocalDate } from '@habit/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { toast, toastError } from '@/components/Toast';
import type { EditorProps } from '@/components/use-editor';
import { colors } from '@/constants/tokens';
import { useRecordState, useRecordStore } from '@/data/records';
import { dateText } from '@/locales/format';
import { isTaken, likelyDays, reDate, type DayChoice } from './re-date';

interface DayRowProps extends DayChoice {
  checkIn: CheckIn;
  disabled: boolean;
  onChoose: (date: LocalDate, taken: boolean) => void;
}

function DayRow({ checkIn, date, why, disabled, onChoose }: DayRowProps): ReactElement {
  const { t } = useTranslation('sync');
  const taken = useRecordState((state) => isTaken(state, checkIn, date));
  return (
    <Row
      icon="calendar"
      title={dateText(date, 'full')}
      subtitle={t(`reDate.${taken ? 'taken' : why}`)}
      trailing={<Icon name="chevron-right" color={colors.textMuted} />}
      disabled={disabled}
      onPress={() => onChoose(date, taken)}
    />
  );
}

export function ReDateSheet({
  item: checkIn,
  open,
  onClose,
}: EditorProps<CheckIn>): ReactElement | null {
  const { t } = useTranslation(['sync', 'common']);
  const store = useRecordStore();
  const [saving, setSaving] = useState(false);
  if (!checkIn) return null;

  const choose = (date: LocalDate, taken: boolean): void => {
    setSaving(true);
    reDate(store, checkIn, date).then(
      () => {
        onClose();
        toast(t(taken ? 'reDate.keptBeside' : 'reDate.moved', { day: dateText(date, 'day') }));
      },
      (error: unknown) => {
        setSaving(false);
        toastError(error);
      },
    );
  };
  return (
    <Sheet
      open={open}
      title={t('reDate.title')}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('common:cancel')} onPress={onClose} />}
    >
      <Stack>
        {likelyDays(checkIn).map((day) => (
          <DayRow key={day.date} {...day} checkIn={checkIn} disabled={saving} onChoose={choose} />
        ))}
      </Stack>
    </Sheet>
  );
}
