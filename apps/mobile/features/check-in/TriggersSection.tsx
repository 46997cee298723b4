import type { LocalDate } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Chip } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { useRecords } from '@/data/records';
import { useAnswer, useChangeAnswers } from './use-draft';

export function TriggersSection({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation('checkIn');
  const triggers = useRecords('triggers');
  const marked = useAnswer(
    date,
    useShallow(({ triggerIds }) => triggerIds),
  );
  const change = useChangeAnswers(date);
  if (triggers.length === 0) return null;
  const toggle = (id: string): void =>
    change(() => ({
      triggerIds: marked.includes(id) ? marked.filter((other) => other !== id) : [...marked, id],
    }));
  return (
    <Section title={t('triggers')}>
      <Inline wrap>
        {triggers.map(({ id, name }) => (
          <Chip key={id} label={name} selected={marked.includes(id)} onPress={() => toggle(id)} />
        ))}
      </Inline>
      {triggers
        .filter(({ id, response }) => response && marked.includes(id))
        .map(({ id, name, response }) => (
          <Notice
            key={id}
            icon="life-buoy"
            tone="blue"
            message={t('response', { name, response })}
          />
        ))}
    </Section>
  );
}
