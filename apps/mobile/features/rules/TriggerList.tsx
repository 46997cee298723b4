import { countTriggers, type Trigger } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { Inline, Stack } from '@/components/Stack';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { Tag } from '@/components/Tag';
import { useDeleteRecord } from '@/components/use-delete-record';
import { space } from '@/constants/tokens';
import { useRecords } from '@/data/records';
import { useLastCheckIns } from './use-last-check-ins';

function useCounts(days: number): { days: number; counts: Map<string, number> } {
  return { days, counts: countTriggers(useLastCheckIns(days)) };
}

export function TriggerList({ onEdit }: { onEdit: (trigger?: Trigger) => void }): ReactElement {
  const { t } = useTranslation(['rules', 'common']);
  const triggers = useRecords('triggers');
  const deleteTrigger = useDeleteRecord('triggers', t('common:historyStays'));
  const spans = [useCounts(7), useCounts(30)];
  if (triggers.length === 0)
    return (
      <EmptyState
        icon="zap"
        title={t('trigger.empty')}
        message={t('trigger.emptyMessage')}
        action={{ label: t('trigger.first'), onPress: onEdit }}
      />
    );
  return (
    <Stack>
      {triggers.map((trigger) => (
        <SwipeToDelete key={trigger.id} onDelete={() => deleteTrigger(trigger.id, trigger.name)}>
          <Row
            icon="zap"
            title={trigger.name}
            subtitle={trigger.response}
            onPress={() => onEdit(trigger)}
          >
            <Inline wrap gap="xs" style={styles.counts}>
              {spans.map(({ days, counts }) => (
                <Tag
                  key={days}
                  tone={counts.has(trigger.id) ? 'orange' : 'neutral'}
                  label={t('trigger.count', { count: counts.get(trigger.id) ?? 0, days })}
                />
              ))}
            </Inline>
          </Row>
        </SwipeToDelete>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ counts: { marginTop: space.xs } });
