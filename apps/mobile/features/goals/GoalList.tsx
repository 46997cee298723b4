import { completionStamp, goalsWith, localDateOf, type Goal, type GoalStatus } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CheckMark } from '@/components/CheckRow';
import { EmptyState } from '@/components/EmptyState';
import { Stack } from '@/components/Stack';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { Tag } from '@/components/Tag';
import { toastError } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useDeleteRecord } from '@/components/use-delete-record';
import { useRecords } from '@/data/records';
import { haptics } from '@/device/haptics';
import { dateText } from '@/locales/format';
import { GoalRow } from './GoalRow';
import { useToggleGoal } from './use-toggle-goal';

interface GoalListProps {
  status: GoalStatus;
  onEdit: (goal?: Goal) => void;
}

export function GoalList({ status, onEdit }: GoalListProps): ReactElement {
  const { t } = useTranslation('goals');
  const goals = goalsWith(status, useRecords('goals'));
  const deleteGoal = useDeleteRecord('goals');
  const toggleGoal = useToggleGoal();
  const completed = status === 'completed';
  if (goals.length === 0)
    return (
      <EmptyState
        icon={completed ? 'award' : 'flag'}
        title={t(`empty.${status}`)}
        message={t(`emptyMessage.${status}`)}
        action={completed ? undefined : { label: t('first'), onPress: onEdit }}
      />
    );

  function tick(goal: Goal): void {
    haptics.tick();
    toggleGoal(goal).catch(toastError);
  }

  function tagOf(goal: Goal): ReactElement | undefined {
    if (!completed) return goal.pinned ? <Tag tone="accent" label={t('pinned')} /> : undefined;
    const date = dateText(localDateOf(Date.parse(completionStamp(goal))), 'full');
    return <Tag tone="green" label={t('completedOn', { date })} />;
  }

  return (
    <Stack>
      {goals.map((goal) => (
        <SwipeToDelete key={goal.id} onDelete={() => deleteGoal(goal.id, goal.title)}>
          <GoalRow
            goal={goal}
            tag={tagOf(goal)}
            onPress={() => onEdit(goal)}
            actions={
              <Touchable
                role="checkbox"
                aria-checked={completed}
                aria-label={t('completeNamed', { title: goal.title })}
                onPress={() => tick(goal)}
                style={styles.tick}
              >
                <CheckMark checked={completed} />
              </Touchable>
            }
          />
        </SwipeToDelete>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tick: { alignSelf: 'flex-start', alignItems: 'center', marginTop: 3 },
});
