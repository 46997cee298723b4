import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { confirmDiscard } from '@/components/confirm-discard';
import { FieldError } from '@/components/FieldError';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors } from '@/constants/tokens';
import { useActiveAreas } from '@/data/records';
import { OfferList } from '@/features/onboarding/OfferList';
import { useOnboarding } from '@/features/onboarding/use-onboarding';
import { WayOut } from '@/features/onboarding/WayOut';
import { backToTabs, type ScreenProps } from '../routes';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation('areas');
  const onboarding = useOnboarding();
  const fromHome = navigation.canGoBack();
  const done = useActiveAreas().length > 0;

  usePreventRemove(fromHome && onboarding.changed && !done, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  // Whether the areas were saved here or have just synced. A new account moves on by itself.
  useEffect(() => {
    if (done && fromHome) backToTabs('Home');
  }, [done, fromHome]);

  const footer = (
    <>
      <FieldError message={onboarding.failure} />
      <Button label={t('onboarding.start')} busy={onboarding.saving} onPress={onboarding.save} />
    </>
  );
  return (
    <Screen wash title={t('onboarding.title')} leading={fromHome ? 'back' : 'none'} footer={footer}>
      <Stack gap="xs">
        <Text center>{t('onboarding.intro')}</Text>
        <Text variant="caption" color={colors.textSoft} center>
          {t('numbersHint')}
        </Text>
      </Stack>
      <OfferList onboarding={onboarding} />
      {!fromHome && <WayOut />}
    </Screen>
  );
}
