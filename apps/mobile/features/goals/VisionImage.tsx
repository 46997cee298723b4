import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius } from '@/constants/tokens';

export function VisionImage({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation('goals');
  // A copy in the library's disk cache would outlive a sign-out.
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={t('image.label')}
      cachePolicy="memory"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: radius.tag,
    backgroundColor: colors.sunken,
  },
});
