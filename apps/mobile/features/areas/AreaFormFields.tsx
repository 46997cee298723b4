import { shareOfScore, DEFAULT_AREA_EMOJI } from '@habit/core';
import { readWeight, type AreaFields, type TypedArea } from '@habit/core/area-form';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Bar } from '@/components/Bar';
import { Emoji } from '@/components/Emoji';
import { FormField } from '@/components/form';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, space } from '@/constants/tokens';
import { AreaNumbers } from './AreaNumbers';
import { EmojiChoices } from './EmojiChoices';
import { shareText } from './share-text';

function Share({
  weight,
  otherWeights,
}: {
  weight: number | undefined;
  otherWeights: number[];
}): ReactElement {
  const { t } = useTranslation(['areas', 'common']);
  const weights = [...otherWeights, weight ?? 0];
  const figure = (
    <Text role="status" variant="title">
      {weight ? shareText(weight, weights) : t('common:none')}
    </Text>
  );
  return (
    <Section title={t('shareTitle')} aside={figure}>
      <Bar share={weight ? shareOfScore(weight, weights) / 100 : 0} />
    </Section>
  );
}

interface AreaFormFieldsProps {
  control: Control<TypedArea, unknown, AreaFields>;
  /** Of the other active areas. Undefined for an area that has no share, being archived. */
  otherWeights: number[] | undefined;
  autoFocus: boolean;
  disabled?: boolean;
}

export function AreaFormFields({
  control,
  otherWeights,
  autoFocus,
  disabled,
}: AreaFormFieldsProps): ReactElement {
  const { t } = useTranslation('areas');
  const [picking, setPicking] = useState(false);
  const {
    field: { value: emoji, onChange: setEmoji },
    fieldState: { invalid },
  } = useController({ control, name: 'emoji' });
  const weight = readWeight(useWatch({ control, name: 'weight' }));

  function pick(picked: string): void {
    setEmoji(picked);
    setPicking(false);
  }

  const emojiButton = (
    <Touchable
      aria-label={t('emoji.change', { emoji })}
      aria-expanded={picking}
      disabled={disabled}
      onPress={() => setPicking(!picking)}
      style={styles.emojiButton}
    >
      <Emoji>{emoji.length > 0 && !invalid ? emoji : DEFAULT_AREA_EMOJI}</Emoji>
      <Icon name={picking ? 'chevron-up' : 'chevron-down'} size={15} color={colors.textSoft} />
    </Touchable>
  );
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('name')}
        placeholder={t('nameExample')}
        autoFocus={autoFocus}
        readOnly={disabled}
        trailing={emojiButton}
      />
      {(picking || invalid) && (
        <EmojiChoices value={emoji} invalid={invalid} onPick={pick} onType={setEmoji} />
      )}
      <Stack>
        <AreaNumbers
          control={control}
          paths={{ target: 'target', weight: 'weight' }}
          disabled={disabled}
        />
        <Text variant="caption" color={colors.textSoft}>
          {t('numbersHint')}
        </Text>
      </Stack>
      {otherWeights && <Share weight={weight} otherWeights={otherWeights} />}
    </>
  );
}

const styles = StyleSheet.create({
  emojiButton: {
    maxWidth: 72,
    overflow: 'hidden',
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
});
