import type { TaskStatus } from '@habit/core/task-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Inline } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { toastError } from '@/components/Toast';
import { colors, space } from '@/constants/tokens';
import { useRecord, useRecordStore } from '@/data/records';
import { useToday } from '@/data/today';
import { Lately } from './Lately';
import { comingDayText, scheduleText } from './schedule-text';

function DueTags({ doneToday, nextDue, task }: TaskStatus): ReactElement {
  const { t } = useTranslation('tasks');
  const today = useToday();
  if (nextDue === today) return <Tag tone="accent" label={t('dueToday')} />;
  const goesWithoutSaying = doneToday && task.recurrence === 'daily';
  return (
    <>
      {doneToday && <Tag tone="green" label={t('doneToday')} />}
      {nextDue && !goesWithoutSaying && (
        <Tag tone="blue" label={t('next', { day: comingDayText(nextDue, today) })} />
      )}
      {!task.active && <Tag label={t('groups.paused')} />}
    </>
  );
}

export function TaskRow({
  status,
  onPress,
}: {
  status: TaskStatus;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('tasks');
  const { task, lately } = status;
  const store = useRecordStore();
  const area = useRecord('areas', task.areaId ?? '');
  const resume = (): Promise<void> =>
    store.write({ kind: 'tasks', id: task.id, fields: { active: true } }).catch(toastError);
  return (
    <Row
      title={task.title}
      subtitle={scheduleText(task)}
      emoji={area?.emoji}
      icon="repeat"
      dimmed={!task.active}
      actions={
        !task.active && (
          <IconButton
            icon="play"
            color={colors.accentText}
            label={t('resumeNamed', { title: task.title })}
            onPress={resume}
          />
        )
      }
      onPress={onPress}
    >
      <Inline wrap style={styles.status}>
        <DueTags {...status} />
        <Lately outcomes={lately} />
      </Inline>
    </Row>
  );
}

const styles = StyleSheet.create({ status: { marginVertical: 3, rowGap: space.xs } });
