import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useUser } from '@/data/member';
import { ModerationQueue } from '@/features/community/ModerationQueue';

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation('community');
  return useUser().isModerator ? (
    <ModerationQueue />
  ) : (
    <Screen title={t('moderation.title')}>
      <EmptyState icon="lock" title={t('moderation.notAllowed')} />
    </Screen>
  );
}
