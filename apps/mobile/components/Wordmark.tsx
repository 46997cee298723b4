import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '@/constants/tokens';
import { Text } from './Text';

/** The product's name, its last word in red. */
export function Wordmark({ large }: { large?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [first, last] = t('appName').split(' ');
  const variant = large ? 'display' : 'figure';
  return (
    <Text variant={variant} center={large}>
      {first}{' '}
      <Text variant={variant} color={colors.accent}>
        {last}
      </Text>
    </Text>
  );
}
