import { isEditable } from '@habit/core';
import { localDate } from '@habit/core/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useToday } from '@/data/today';
import { DayDetail } from '@/features/history/DayDetail';
import { dayText } from '@/locales/format';
import type { ScreenProps } from '../routes';

export function DayScreen({ route, navigation }: ScreenProps<'Day'>): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const today = useToday();
  // The date can come from a typed address.
  const date = localDate.safeParse(route.params.date).data;
  if (!date)
    return (
      <Screen title={t('common:screens.History')}>
        <EmptyState icon="calendar" title={t('noSuchDate')} />
      </Screen>
    );
  const edit = isEditable(date, today) && (
    <IconButton
      icon="edit-2"
      label={t('edit')}
      onPress={() => navigation.navigate('CheckIn', { date })}
    />
  );
  return (
    <Screen title={dayText(date, today)} trailing={edit}>
      <DayDetail date={date} />
    </Screen>
  );
}
