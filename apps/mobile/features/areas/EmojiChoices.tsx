import { DEFAULT_AREA_EMOJI, DEFAULT_AREAS } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Emoji } from '@/components/Emoji';
import { Inline, Stack } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { colors, radius } from '@/constants/tokens';
import { haptics } from '@/device/haptics';

const CHOICES: string[] = [
  DEFAULT_AREA_EMOJI,
  ...'💪 🏃 🧘 💧 ❤️ 🏡 👥 📚 ✍️ 🎨 🎸 💼 🌱 🙏 ☀️ 📵 🧹 🌍 🐾 🎉 🔥'.split(' '),
  ...DEFAULT_AREAS.map(({ emoji }) => emoji),
];

interface EmojiChoicesProps {
  value: string;
  invalid: boolean;
  onPick: (emoji: string) => void;
  onType: (typed: string) => void;
}

export function EmojiChoices({ value, invalid, onPick, onType }: EmojiChoicesProps): ReactElement {
  const { t } = useTranslation('areas');
  function pick(emoji: string): void {
    haptics.select();
    onPick(emoji);
  }
  return (
    <Stack>
      <Inline wrap gap="xs" role="radiogroup" aria-label={t('emoji.title')}>
        {CHOICES.map((emoji) => (
          <Touchable
            key={emoji}
            role="radio"
            aria-label={emoji}
            aria-checked={emoji === value}
            onPress={() => pick(emoji)}
            style={[styles.choice, emoji === value && styles.selected]}
          >
            <Emoji>{emoji}</Emoji>
          </Touchable>
        ))}
      </Inline>
      <TextField
        label={t('emoji.other')}
        labelHidden
        placeholder={t('emoji.otherExample')}
        value={CHOICES.includes(value) ? '' : value}
        error={invalid ? t('emoji.one') : undefined}
        selectTextOnFocus
        onChangeText={onType}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  choice: {
    width: 47,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
});
