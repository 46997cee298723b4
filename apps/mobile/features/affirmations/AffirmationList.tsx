import type { Affirmation } from '@habit/core';
import { affirmationFor } from '@habit/core/daily-affirmation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { SwitchMark } from '@/components/SwitchRow';
import { toastError } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useDeleteRecord } from '@/components/use-delete-record';
import { space } from '@/constants/tokens';
import { useRecords, useRecordStore } from '@/data/records';
import { useToday } from '@/data/today';
import { haptics } from '@/device/haptics';

export function AffirmationList({
  onEdit,
}: {
  onEdit: (affirmation?: Affirmation) => void;
}): ReactElement {
  const { t } = useTranslation('affirmations');
  const store = useRecordStore();
  const affirmations = useRecords('affirmations');
  const todays = affirmationFor(useToday(), affirmations);
  const deleteAffirmation = useDeleteRecord('affirmations');
  if (affirmations.length === 0)
    return (
      <EmptyState
        icon="sun"
        title={t('empty')}
        message={t('emptyMessage')}
        action={{ label: t('first'), onPress: onEdit }}
      />
    );

  function toggle({ id, active }: Affirmation): void {
    haptics.select();
    store.write({ kind: 'affirmations', id, fields: { active: !active } }).catch(toastError);
  }
  function noteOn({ id, active }: Affirmation): string | undefined {
    if (!active) return t('paused');
    return id === todays?.id ? t('daily') : undefined;
  }
  const count = affirmations.filter(({ active }) => active).length;
  return (
    <Section title={t('list')} aside={t('activeCount', { count })}>
      {affirmations.map((each) => (
        <SwipeToDelete key={each.id} onDelete={() => deleteAffirmation(each.id, each.text)}>
          <Row
            icon="sun"
            title={each.text}
            subtitle={noteOn(each)}
            dimmed={!each.active}
            onPress={() => onEdit(each)}
            actions={
              <Touchable
                role="switch"
                aria-checked={each.active}
                aria-label={t('activeNamed', { text: each.text })}
                onPress={() => toggle(each)}
                style={styles.toggle}
              >
                <SwitchMark checked={each.active} />
              </Touchable>
            }
          />
        </SwipeToDelete>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ toggle: { alignItems: 'center', paddingHorizontal: space.sm } });
