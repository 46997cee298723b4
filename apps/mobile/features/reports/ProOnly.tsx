import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { useIsPro } from '@/data/member';
import { usePaywall } from '@/features/pro/use-paywall';
import { ModelConsent } from './ModelConsent';

export function ProOnly({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation('reports');
  const openPaywall = usePaywall();
  if (useIsPro()) return children;
  return (
    <>
      <EmptyState
        icon="lock"
        title={t('locked')}
        message={t('lockedMessage')}
        action={{ label: t('seePro'), onPress: openPaywall }}
      />
      <ModelConsent />
    </>
  );
}
