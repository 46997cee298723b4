import { defaultAreaOf } from '@habit/core';
import { readWeight } from '@habit/core/area-form';
import type { Offer, OnboardingChoices } from '@habit/core/onboarding';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { Box } from '@/components/plain';
import { Stack } from '@/components/Stack';
import { SwitchRow } from '@/components/SwitchRow';
import { colors, radius, scalable, space } from '@/constants/tokens';
import { AreaNumbers } from '@/features/areas/AreaNumbers';
import { shareText } from '@/features/areas/share-text';

interface OfferCardProps {
  control: Control<{ offers: Offer[] }, unknown, OnboardingChoices>;
  index: number;
  offer: Offer;
  /** Of all the areas that are switched on. */
  weights: number[];
  onSwitch: (chosen: boolean) => void;
  onEdit: () => void;
}

export function OfferCard({
  control,
  index,
  offer,
  weights,
  onSwitch,
  onEdit,
}: OfferCardProps): ReactElement {
  const { t } = useTranslation('areas');
  const { areaId, name, emoji, chosen } = offer;
  const { fieldState } = useController({ control, name: `offers.${index}.name` });
  const weight = chosen ? readWeight(offer.weight) : undefined;
  return (
    <Card style={styles.card}>
      <Box style={styles.heading}>
        <SwitchRow
          title={name}
          aria-label={name}
          subtitle={weight ? t('share', { share: shareText(weight, weights) }) : undefined}
          emoji={emoji}
          dimmed={!chosen}
          checked={chosen}
          onChange={onSwitch}
          actions={
            !defaultAreaOf(areaId) && (
              <IconButton icon="edit-2" label={t('onboarding.edit', { name })} onPress={onEdit} />
            )
          }
        />
      </Box>
      {chosen && (
        <Stack style={styles.numbers}>
          <AreaNumbers
            control={control}
            paths={{ target: `offers.${index}.target`, weight: `offers.${index}.weight` }}
            areaName={name}
          />
          <FieldError message={fieldState.error?.message} />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Two to a line where they fit, as on a tablet.
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: scalable(330),
    gap: 0,
    padding: 0,
    borderRadius: radius.row,
  },
  // Tucks the row's own border out of sight, so that it reads as the top of the card.
  heading: { margin: -1 },
  numbers: { marginTop: -space.sm, padding: space.sm, backgroundColor: colors.card },
});
