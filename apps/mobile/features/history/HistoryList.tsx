import { addDays, monthOf } from '@habit/core';
import { searchNotes } from '@habit/core/note-search';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState, Loading } from '@/components/EmptyState';
import { listContent } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useAfterFirstPaint } from '@/components/use-after-first-paint';
import { colors, space } from '@/constants/tokens';
import { useDatedRecords } from '@/data/records';
import { useToday } from '@/data/today';
import { dateText } from '@/locales/format';
import { HistoryRow } from './HistoryRow';
import { useWholeHistory } from './use-whole-history';

const DAYS_IN_VIEW = 12;

function NothingToList({ searching }: { searching: boolean }): ReactElement {
  const { t } = useTranslation(['history', 'home']);
  const navigation = useNavigation();
  if (searching)
    return <EmptyState icon="search" title={t('noMatch')} message={t('noMatchMessage')} />;
  return (
    <EmptyState
      icon="calendar"
      title={t('empty')}
      message={t('emptyMessage')}
      action={{ label: t('home:checkIn'), onPress: () => navigation.navigate('CheckIn') }}
    />
  );
}

/** Every day up to today that matches, newest first, under its month. */
export function HistoryList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('history');
  const today = useToday();
  const painted = useAfterFirstPaint();
  const whole = useWholeHistory() && painted;
  const from = painted ? '' : addDays(today, -DAYS_IN_VIEW);
  const found = searchNotes(useDatedRecords('checkIns', from, today), query).reverse();
  const searching = query.trim() !== '';
  const count = (
    <Text role="status" variant="caption" color={colors.textSoft}>
      {t('matches', { count: found.length })}
    </Text>
  );
  return (
    <FlatList
      data={found}
      keyExtractor={({ checkIn }) => checkIn.date}
      renderItem={({ item, index }) => {
        const { date } = item.checkIn;
        const row = <HistoryRow {...item} />;
        const startsMonth = monthOf(date) !== monthOf(found[index - 1]?.checkIn.date ?? '');
        return startsMonth ? (
          <Section title={dateText(date, 'month')} style={index > 0 && styles.laterMonth}>
            {row}
          </Section>
        ) : (
          row
        );
      }}
      ListHeaderComponent={searching && whole && found.length > 0 ? count : null}
      ListEmptyComponent={whole ? <NothingToList searching={searching} /> : null}
      ListFooterComponent={whole ? null : <Loading />}
      initialNumToRender={DAYS_IN_VIEW}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listContent}
    />
  );
}

const styles = StyleSheet.create({ laterMonth: { marginTop: space.lg } });
