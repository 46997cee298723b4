import { GOAL_STATUSES, type Goal, type GoalStatus } from '@habit/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { useEditor } from '@/components/use-editor';
import { GoalList } from '@/features/goals/GoalList';
import { GoalSheet } from '@/features/goals/GoalSheet';

export function GoalsScreen(): ReactElement {
  const { t } = useTranslation(['goals', 'common']);
  const [status, setStatus] = useState<GoalStatus>('active');
  const editor = useEditor<Goal>();
  function add(): void {
    setStatus('active');
    editor.open();
  }
  const filter = (
    <Segments
      label={t('filter')}
      options={GOAL_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
      value={status}
      onChange={setStatus}
    />
  );
  return (
    <Screen
      title={t('common:screens.Goals')}
      pinned={filter}
      add={{ label: t('add'), onPress: add }}
    >
      <GoalList status={status} onEdit={editor.open} />
      <GoalSheet key={editor.key} {...editor.props} />
    </Screen>
  );
}
