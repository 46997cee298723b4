import type { Rule, Trigger } from '@habit/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { useEditor } from '@/components/use-editor';
import { useLimit } from '@/features/pro/use-limit';
import { RuleList } from '@/features/rules/RuleList';
import { RuleSheet } from '@/features/rules/RuleSheet';
import { TriggerList } from '@/features/rules/TriggerList';
import { TriggerSheet } from '@/features/rules/TriggerSheet';

const SEGMENTS = ['rules', 'triggers'] as const;

export function RulesScreen(): ReactElement {
  const { t } = useTranslation(['rules', 'common']);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('rules');
  const ruleEditor = useEditor<Rule>();
  const triggerEditor = useEditor<Trigger>();
  const { ifRoom } = useLimit('rules');
  const add =
    segment === 'rules'
      ? { label: t('rule.add'), onPress: () => ifRoom(ruleEditor.open) }
      : { label: t('trigger.add'), onPress: triggerEditor.open };
  const segments = (
    <Segments
      label={t('segments')}
      options={SEGMENTS.map((value) => ({ value, label: t(value) }))}
      value={segment}
      onChange={setSegment}
    />
  );
  return (
    <Screen title={t('common:screens.Rules')} pinned={segments} add={add}>
      {segment === 'rules' ? (
        <RuleList onEdit={ruleEditor.open} />
      ) : (
        <TriggerList onEdit={triggerEditor.open} />
      )}
      <RuleSheet key={ruleEditor.key} {...ruleEditor.props} />
      <TriggerSheet key={triggerEditor.key} {...triggerEditor.props} />
    </Screen>
  );
}
