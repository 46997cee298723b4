import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useIsPro } from '@/data/member';
import { Benefits } from '@/features/pro/Benefits';
import { LegalLinks } from '@/features/pro/LegalLinks';
import { Offer } from '@/features/pro/Offer';
import { useExpiryDate } from '@/features/pro/use-expiry-date';
import { usePurchase } from '@/features/pro/use-purchase';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation('pro');
  const pro = useIsPro();
  const date = useExpiryDate();
  // Held here, as the offer leaves the screen the moment that Pro begins.
  const purchase = usePurchase();
  return (
    <Screen title={t('title')}>
      <Benefits />
      {pro && date ? (
        <Notice icon="check-circle" tone="green" message={t('status.active', { date })} />
      ) : (
        <Offer purchase={purchase} />
      )}
      <LegalLinks />
    </Screen>
  );
}
