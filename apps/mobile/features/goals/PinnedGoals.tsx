import { goalsWith } from '@habit/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Section';
import { useRecords } from '@/data/records';
import { GoalRow } from './GoalRow';

export function PinnedGoals(): ReactElement | null {
  const { t } = useTranslation('goals');
  const navigation = useNavigation();
  const pinned = goalsWith('active', useRecords('goals')).filter((goal) => goal.pinned);
  if (pinned.length === 0) return null;
  return (
    <Section title={t('pinnedGoals')}>
      {pinned.map((goal) => (
        <GoalRow
          key={goal.id}
          goal={goal}
          icon="flag"
          onPress={() => navigation.navigate('Goals')}
        />
      ))}
    </Section>
  );
}
