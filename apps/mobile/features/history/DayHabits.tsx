import { oldestFirst, type CheckIn } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { useDatedRecords, useRecordsById } from '@/data/records';
import { usePastName } from './use-past-name';

/** The tasks, rules and triggers that a day recorded. */
export function DayHabits({
  checkIn: { date, rules, triggerIds },
}: {
  checkIn: CheckIn;
}): ReactElement {
  const { t } = useTranslation(['history', 'checkIn']);
  const tasks = useRecordsById('tasks');
  // In the check-in's order. A row whose task has not synced yet stands in for it.
  const completions = [...useDatedRecords('taskCompletions', date, date)].sort((a, b) =>
    oldestFirst(tasks.get(a.taskId) ?? a, tasks.get(b.taskId) ?? b),
  );
  const taskTitle = usePastName('tasks', ({ title }) => title);
  const ruleText = usePastName('rules', ({ text }) => text);
  const triggerName = usePastName('triggers', ({ name }) => name);
  return (
    <>
      {completions.length > 0 && (
        <Section title={t('checkIn:tasks')}>
          {completions.map(({ taskId, done }) => (
            <Row
              key={taskId}
              icon="repeat"
              title={taskTitle(taskId)}
              trailing={
                <Tag tone={done ? 'green' : 'neutral'} label={t(done ? 'done' : 'notDone')} />
              }
            />
          ))}
        </Section>
      )}
      {rules.length > 0 && (
        <Section title={t('rules')}>
          {rules.map(({ ruleId, kept }) => (
            <Row
              key={ruleId}
              icon="shield"
              title={ruleText(ruleId)}
              trailing={
                <Tag tone={kept ? 'green' : 'orange'} label={t(kept ? 'kept' : 'broken')} />
              }
            />
          ))}
        </Section>
      )}
      {triggerIds.length > 0 && (
        <Section title={t('checkIn:triggers')}>
          <Inline wrap>
            {triggerIds.map((id) => (
              <Tag key={id} tone="orange" label={triggerName(id)} />
            ))}
          </Inline>
        </Section>
      )}
    </>
  );
}
