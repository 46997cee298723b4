import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/tokens';
import { useUser } from '@/data/member';
import { SignOutButton } from '@/features/account/SignOutButton';

/** For someone in the wrong account, who has no other screen yet. */
export function WayOut(): ReactElement {
  const { t } = useTranslation('areas');
  const { email } = useUser();
  return (
    <Stack style={styles.wayOut}>
      {email ? (
        <Text variant="caption" color={colors.textSoft} center>
          {t('onboarding.signedInAs', { email })}
        </Text>
      ) : null}
      <SignOutButton />
    </Stack>
  );
}

const styles = StyleSheet.create({
  wayOut: { alignSelf: 'center', maxWidth: '100%', marginTop: space.lg },
});
