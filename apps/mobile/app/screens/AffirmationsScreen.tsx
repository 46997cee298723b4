import type { Affirmation } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { useEditor } from '@/components/use-editor';
import { useIsPro } from '@/data/member';
import { AffirmationList } from '@/features/affirmations/AffirmationList';
import { AffirmationSheet } from '@/features/affirmations/AffirmationSheet';
import { AffirmationsLocked } from '@/features/affirmations/AffirmationsLocked';

export function AffirmationsScreen(): ReactElement {
  const { t } = useTranslation(['affirmations', 'common']);
  const pro = useIsPro();
  const editor = useEditor<Affirmation>();
  return (
    <Screen
      title={t('common:screens.Affirmations')}
      add={pro ? { label: t('add'), onPress: editor.open } : undefined}
    >
      {pro ? <AffirmationList onEdit={editor.open} /> : <AffirmationsLocked />}
      <AffirmationSheet key={editor.key} {...editor.props} />
    </Screen>
  );
}
