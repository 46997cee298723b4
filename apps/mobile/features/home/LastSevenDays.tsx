import { isEditable, lastDates, type LocalDate } from '@habit/core';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Columns, type Column } from '@/components/Columns';
import { space } from '@/constants/tokens';
import { useScores } from '@/data/records';
import { useToday } from '@/data/today';
import { dateText } from '@/locales/format';

export function LastSevenDays(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const scores = useDeferredValue(useScores());
  const today = useToday();

  function columnFor(date: LocalDate): Column {
    const score = scores[date];
    const day = dateText(date, 'day');
    const column = {
      key: date,
      label: dateText(date, 'weekday'),
      value: score ?? null,
      emphasised: date === today,
    };
    if (score !== undefined)
      return {
        ...column,
        spokenLabel: t('dayScored', { day, score: Math.round(score) }),
        onPress: () => navigation.navigate('Day', { date }),
      };
    return {
      ...column,
      spokenLabel: t('dayMissed', { day }),
      onPress: isEditable(date, today) ? () => navigation.navigate('CheckIn', { date }) : undefined,
    };
  }

  return (
    <Card role="group" aria-label={t('lastSevenDays')} style={styles.card}>
      <Columns columns={lastDates(today, 7).map(columnFor)} max={100} height={52} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.sm, paddingVertical: space.md },
});
