import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { toastError } from '@/components/Toast';
import { colors } from '@/constants/tokens';
import { serverUrl } from '@/device/server-url';

const PAGES = [
  { page: 'privacy', icon: 'eye-off' },
  { page: 'terms', icon: 'file-text' },
] as const;

export function AboutSettings(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Section title={t('about')} aside={t('version', { version: Constants.expoConfig!.version! })}>
      {PAGES.map(({ page, icon }) => (
        <Row
          key={page}
          role="link"
          icon={icon}
          title={t(page)}
          trailing={<Icon name="external-link" color={colors.textMuted} />}
          onPress={() => Linking.openURL(`${serverUrl}/${page}`).catch(toastError)}
        />
      ))}
    </Section>
  );
}
