import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Inline } from '@/components/Stack';
import { toastError } from '@/components/Toast';
import { serverUrl } from '@/device/server-url';

const PAGES = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation('pro');
  return (
    <Inline wrap style={styles.links}>
      {PAGES.map((page) => (
        <Button
          key={page}
          compact
          variant="link"
          label={t(`legal.${page}`)}
          onPress={() => Linking.openURL(`${serverUrl}/${page}`).catch(toastError)}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
