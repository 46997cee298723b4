import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, radius, size, space, typography } from '@/constants/tokens';
import { FieldError } from './FieldError';
import { useKeepInView } from './FieldScroll';
import { Box } from './plain';
import { Stack } from './Stack';
import { Text } from './Text';

/** There is no `maxLength`: text is never cut silently, so too much of it gets an error instead. */
export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  /** The label is for screen readers alone, where a heading already says what the field is. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  /** A control inside the field's frame, at the right. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelHidden,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const keepInView = useKeepInView();
  return (
    <Stack>
      {!labelHidden && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <Box style={[styles.frame, focused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setFocused(true);
            keepInView();
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          onLayout={() => focused && keepInView()}
          style={[styles.input, input.multiline && styles.multiline, style]}
          {...input}
        />
        {trailing}
      </Box>
      {error ? (
        <FieldError message={error} />
      ) : (
        hint !== undefined && (
          <Text variant="caption" color={colors.textSoft}>
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  focused: { borderColor: colors.textSoft },
  invalid: { borderColor: colors.accent },
  // The frame shows the focus, so the browser's own ring is turned off.
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.button,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // A phone's field grows with its text by itself.
  multiline: {
    minHeight: 96,
    textAlignVertical: 'top',
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  },
});
