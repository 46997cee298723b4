import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldScroll } from '@/components/FieldScroll';
import { Wash } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { KeyboardSafe } from '@/components/KeyboardSafe';
import { ScoreRing } from '@/components/ScoreRing';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Wordmark } from '@/components/Wordmark';
import { colors, space } from '@/constants/tokens';

const EMBLEM = { side: 104, filled: 78 };
/** On a narrower screen, doubled text would break a word of the large name. */
const LARGE_NAME_FROM = 375;

/** The frame of the screens that lead into the app. */
export function Doorway({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('account');
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <KeyboardSafe style={styles.screen}>
      <Wash />
      <FieldScroll
        style={{ marginTop: top }}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}
      >
        <Stack style={styles.brand}>
          <ScoreRing score={EMBLEM.filled} side={EMBLEM.side}>
            <Icon name="check" size={40} />
          </ScoreRing>
          <Text role="heading" variant="figure" center style={styles.name}>
            <Wordmark large={width >= LARGE_NAME_FROM} />
          </Text>
          <Text color={colors.textSoft} center style={styles.tagline}>
            {t('tagline')}
          </Text>
        </Stack>
        <Stack gap="md">{children}</Stack>
      </FieldScroll>
    </KeyboardSafe>
  );
}

export function StepHeading({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <Stack gap="xs" style={styles.step}>
      <Text role="heading" aria-level={2} variant="title">
        {title}
      </Text>
      {message !== undefined && <Text color={colors.textSoft}>{message}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    gap: space.xxl,
    paddingHorizontal: space.xl,
    paddingTop: 72,
  },
  brand: { alignItems: 'center' },
  name: { marginTop: space.lg },
  tagline: { maxWidth: 320 },
  step: { marginBottom: space.xs },
});
