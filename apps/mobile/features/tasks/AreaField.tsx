import { inAreaOrder } from '@habit/core';
import type { TaskFields, TypedTask } from '@habit/core/task-form';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { Emoji } from '@/components/Emoji';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { useRecords } from '@/data/records';

export function AreaField({
  control,
}: {
  control: Control<TypedTask, unknown, TaskFields>;
}): ReactElement {
  const { t } = useTranslation('tasks');
  const {
    field: { value, onChange },
  } = useController({ control, name: 'areaId' });
  // A task keeps an area that was archived since, and so does its editor.
  const [first] = useState(value);
  const areas = useRecords('areas')
    .filter(({ id, archived }) => !archived || id === first)
    .sort(inAreaOrder);
  return (
    <Section title={t('area')} aside={t('optional')}>
      <Inline wrap role="radiogroup" aria-label={t('area')}>
        <Chip
          role="radio"
          label={t('noArea')}
          selected={!areas.some(({ id }) => id === value)}
          onPress={() => onChange(null)}
        />
        {areas.map(({ id, name, emoji }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            aria-label={name}
            selected={id === value}
            onPress={() => onChange(id)}
          >
            <Emoji size={15}>{emoji}</Emoji>
          </Chip>
        ))}
      </Inline>
    </Section>
  );
}
