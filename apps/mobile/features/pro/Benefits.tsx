import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';

const BENEFITS = [
  ['limits', 'sliders'],
  ['analytics', 'bar-chart-2'],
  ['reports', 'file-text'],
  ['images', 'image'],
  ['affirmations', 'sun'],
  ['ads', 'eye-off'],
] as const satisfies [string, IconName][];

export function Benefits(): ReactElement {
  const { t } = useTranslation('pro');
  return (
    <Stack>
      <Text role="heading" aria-level={2} variant="display">
        {t('headline')}
      </Text>
      {BENEFITS.map(([benefit, icon]) => (
        <Inline key={benefit} gap="md">
          <IconSquare name={icon} />
          <Text style={styles.benefit}>{t(`benefits.${benefit}`)}</Text>
        </Inline>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ benefit: { flex: 1 } });
