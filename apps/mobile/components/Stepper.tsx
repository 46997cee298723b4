import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radius, scalable, size, typography } from '@/constants/tokens';
import { haptics } from '@/device/haptics';
import { useKeepInView } from './FieldScroll';
import { IconButton } from './IconButton';
import { Box } from './plain';
import { Text } from './Text';

interface StepperProps {
  label: string;
  /** The names of the field and of its two buttons. */
  spoken: { field: string; lower: string; raise: string };
  value: string;
  atMin: boolean;
  atMax: boolean;
  invalid?: boolean;
  disabled?: boolean;
  onStep: (direction: 1 | -1) => void;
  /** Lets a decimal be typed as well. */
  onType?: (typed: string) => void;
  ref?: Ref<TextInput>;
}

/** A labelled number between a minus and a plus. */
export function Stepper({
  label,
  spoken,
  value,
  atMin,
  atMax,
  invalid,
  disabled,
  onStep,
  onType,
  ref,
}: StepperProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const keepInView = useKeepInView();
  function step(direction: 1 | -1): void {
    haptics.select();
    onStep(direction);
  }
  return (
    <Box style={[styles.frame, focused && styles.focused, invalid && styles.invalid]}>
      <IconButton
        bare
        icon="minus"
        label={spoken.lower}
        disabled={disabled || atMin}
        onPress={() => step(-1)}
      />
      <Box style={styles.middle}>
        <Text aria-hidden variant="small" color={colors.textSoft} center style={styles.label}>
          {label}
        </Text>
        {onType ? (
          <TextInput
            ref={ref}
            aria-label={spoken.field}
            aria-invalid={invalid}
            value={value}
            inputMode="decimal"
            readOnly={disabled}
            selectTextOnFocus
            selectionColor={colors.accent}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={2}
            onChangeText={onType}
            onFocus={() => {
              setFocused(true);
              keepInView();
            }}
            onBlur={() => setFocused(false)}
            style={styles.value}
          />
        ) : (
          <Text role="status" aria-label={`${spoken.field}, ${value}`} style={styles.value}>
            {value}
          </Text>
        )}
      </Box>
      <IconButton
        bare
        icon="plus"
        label={spoken.raise}
        disabled={disabled || atMax}
        onPress={() => step(1)}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: scalable(136),
    flexDirection: 'row',
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  focused: { borderColor: colors.textSoft },
  invalid: { borderColor: colors.accent },
  middle: { flex: 1 },
  // The label lies over the field, so that a tap anywhere between the buttons starts typing.
  label: { position: 'absolute', top: 4, left: 0, right: 0, pointerEvents: 'none' },
  value: {
    ...typography.title,
    width: '100%',
    minHeight: size.touch,
    paddingHorizontal: 0,
    paddingTop: scalable(19),
    paddingBottom: 4,
    textAlign: 'center',
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
