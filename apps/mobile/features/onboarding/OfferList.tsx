import { readWeight } from '@habit/core/area-form';
import type { Offer } from '@habit/core/onboarding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Inline, Stack } from '@/components/Stack';
import { useEditor } from '@/components/use-editor';
import { OfferCard } from './OfferCard';
import { OfferSheet } from './OfferSheet';
import type { Onboarding } from './use-onboarding';

export function OfferList({ onboarding }: { onboarding: Onboarding }): ReactElement {
  const { t } = useTranslation('areas');
  const { control, offers, chosen, ifRoom, put } = onboarding;
  const editor = useEditor<Offer>();
  const weights = chosen.map(({ weight }) => readWeight(weight) ?? 0);

  function setChosen(offer: Offer, on: boolean): void {
    const change = (): void => put(offer.areaId, { ...offer, chosen: on });
    if (on) ifRoom(change);
    else change();
  }

  return (
    <Stack>
      <Inline wrap style={styles.cards}>
        {offers.map((offer, index) => (
          <OfferCard
            key={offer.areaId}
            {...{ control, index, offer, weights }}
            onSwitch={(on) => setChosen(offer, on)}
            onEdit={() => editor.open(offer)}
          />
        ))}
      </Inline>
      <Button
        variant="secondary"
        icon="plus"
        label={t('onboarding.add')}
        onPress={() => ifRoom(editor.open)}
      />
      <OfferSheet
        key={editor.key}
        {...editor.props}
        chosen={chosen}
        onDone={(values) => put(editor.props.item?.areaId, values)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ cards: { alignItems: 'flex-start' } });
