import { useState, type CSSProperties, type ReactElement } from 'react';
import { colors, radius, size, space, typography } from '@/constants/tokens';
import type { TimePickerProps } from './TimePicker';

export function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  // While it is being typed, the field may hold half a time, which reads as empty.
  const [typed, setTyped] = useState<string>();
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.value) onChange(target.value);
      }}
      onBlur={() => setTyped(undefined)}
      style={style}
    />
  );
}

const style: CSSProperties = {
  boxSizing: 'border-box',
  maxWidth: '100%',
  minHeight: size.touch,
  paddingInline: space.md,
  border: 0,
  borderRadius: radius.row,
  backgroundColor: colors.raised,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: typography.input.fontFamily,
  fontSize: typography.input.fontSize,
};
