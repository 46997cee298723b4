import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { colors } from '@/constants/tokens';
import { useIsPro } from '@/data/member';
import { useExpiryDate } from './use-expiry-date';
import { usePaywall } from './use-paywall';

export function SubscriptionSettings(): ReactElement {
  const { t } = useTranslation('pro');
  const pro = useIsPro();
  const date = useExpiryDate();
  const openPaywall = usePaywall();
  return (
    <Section title={t('subscription')}>
      <Row
        icon="star"
        title={t(pro ? 'title' : 'status.free')}
        subtitle={
          date ? t(pro ? 'status.until' : 'status.ended', { date }) : t('status.invitation')
        }
        trailing={<Icon name="chevron-right" color={colors.textMuted} />}
        onPress={openPaywall}
      />
    </Section>
  );
}
