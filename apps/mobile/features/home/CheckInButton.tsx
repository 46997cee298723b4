import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useScores } from '@/data/records';
import { useHasDraft } from '@/features/check-in/use-draft';
import { useMainDate } from './use-main-date';

export function CheckInButton(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const date = useMainDate();
  const begun = useHasDraft(date);
  const done = date in useScores() && !begun;
  return (
    <Button
      label={t(begun ? 'continue' : done ? 'edit' : 'checkIn')}
      icon={done ? 'edit-2' : 'check-circle'}
      variant={done ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('CheckIn', { date })}
    />
  );
}
