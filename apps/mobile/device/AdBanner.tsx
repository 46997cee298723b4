import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radius, size, space } from '@/constants/tokens';
import { useIsPro } from '@/data/member';

/** The free tier's banner. No ad network is connected, so it draws a plain placeholder. */
export function AdBanner({ onRemove }: { onRemove: () => void }): ReactElement | null {
  const { t } = useTranslation('pro');
  if (useIsPro()) return null;
  return (
    <Inline wrap style={styles.banner}>
      <Text variant="caption" color={colors.textMuted}>
        {t('ad.label')}
      </Text>
      <Button compact variant="link" label={t('ad.remove')} onPress={onRemove} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.row,
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    padding: space.xs,
    borderRadius: radius.row,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
});
