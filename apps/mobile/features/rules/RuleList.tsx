import type { Rule } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { Tag } from '@/components/Tag';
import { toastError } from '@/components/Toast';
import { useDeleteRecord } from '@/components/use-delete-record';
import { useRecords, useRecordStore } from '@/data/records';
import { useLimit } from '@/features/pro/use-limit';
import { KEPT_RATE_DAYS, KeptRate } from './KeptRate';
import { useLastCheckIns } from './use-last-check-ins';

export function RuleList({ onEdit }: { onEdit: (rule?: Rule) => void }): ReactElement {
  const { t } = useTranslation(['rules', 'common']);
  const store = useRecordStore();
  const rules = useRecords('rules');
  const deleteRule = useDeleteRecord('rules', t('common:historyStays'));
  const { usage, readOnly, ifRoom } = useLimit('rules');
  const checkIns = useLastCheckIns(KEPT_RATE_DAYS);
  if (rules.length === 0)
    return (
      <EmptyState
        icon="shield"
        title={t('rule.empty')}
        message={t('rule.emptyMessage')}
        action={{ label: t('rule.first'), onPress: onEdit }}
      />
    );

  const restore = (id: string): void =>
    ifRoom(() =>
      store
        .write({ kind: 'rules', id, fields: { active: true, archivedOverLimit: false } })
        .catch(toastError),
    );
  const rowOf = (rule: Rule): ReactElement => (
    <SwipeToDelete key={rule.id} onDelete={() => deleteRule(rule.id, rule.text)}>
      <Row
        icon="shield"
        title={rule.text}
        subtitle={rule.archivedOverLimit ? t('common:limits.archivedOverLimit') : undefined}
        dimmed={!rule.active}
        trailing={
          readOnly.has(rule.id) && <Tag tone="orange" label={t('common:limits.readOnly')} />
        }
        actions={
          !rule.active && (
            <Button
              compact
              variant="link"
              label={t('common:restore')}
              aria-label={t('common:restoreNamed', { name: rule.text })}
              onPress={() => restore(rule.id)}
            />
          )
        }
        onPress={() => onEdit(rule)}
      >
        {rule.active && <KeptRate ruleId={rule.id} checkIns={checkIns} />}
      </Row>
    </SwipeToDelete>
  );
  const active = rules.filter((rule) => rule.active);
  const archived = rules.filter((rule) => !rule.active);
  return (
    <>
      {active.length > 0 && (
        <Section title={t('rule.active')} aside={usage}>
          {active.map(rowOf)}
        </Section>
      )}
      {archived.length > 0 && <Section title={t('rule.archived')}>{archived.map(rowOf)}</Section>}
    </>
  );
}
