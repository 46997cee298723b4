import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/tokens';
import { Chip } from './Chip';
import { Icon, type IconName } from './Icon';
import { Inline } from './Stack';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Where the label alone doesn't say enough to a screen reader. */
  spokenLabel?: string;
}

interface SegmentsProps<Value> {
  label: string;
  options: Segment<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice out of a few, across the full width. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  return (
    <Inline wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          aria-label={option.spokenLabel}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          {option.icon && <Icon name={option.icon} size={13} color={colors.textSoft} />}
        </Chip>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ segment: { flexGrow: 1 } });
