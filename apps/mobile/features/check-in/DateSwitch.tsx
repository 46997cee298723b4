import { addDays, type LocalDate } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { Segments } from '@/components/Segments';
import { useToday } from '@/data/today';
import { dateText, dayText } from '@/locales/format';

/** Offers yesterday and today, and with them the form's own date if that has closed. */
export function DateSwitch({
  date,
  onChange,
}: {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}): ReactElement {
  const { t } = useTranslation('checkIn');
  const today = useToday();
  const open = [addDays(today, -1), today];
  const options = [...new Set([date, ...open])].sort().map((value) => ({
    value,
    label: open.includes(value)
      ? t('dateOption', { name: dayText(value, today), date: dateText(value, 'day') })
      : dayText(value, today),
  }));
  return (
    <>
      <Segments label={t('date')} options={options} value={date} onChange={onChange} />
      {date < addDays(today, -1) && <Notice icon="clock" tone="orange" message={t('closed')} />}
    </>
  );
}
