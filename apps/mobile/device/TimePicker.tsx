import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/Button';
import { colors } from '@/constants/tokens';

export interface TimePickerProps {
  label: string;
  /** `HH:mm` */
  value: string;
  onChange: (time: string) => void;
}

export function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  // In UTC, so that no zone or clock change can shift the time on its way through a Date.
  const picker = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2024-01-01T${value}:00Z`),
    onValueChange: (_: unknown, picked: Date) => onChange(picked.toISOString().slice(11, 16)),
  } as const;
  if (Platform.OS === 'ios')
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        themeVariant="dark"
        accentColor={colors.accentText}
      />
    );
  const shown = picker.value.toLocaleTimeString([], {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  return (
    <Button
      compact
      variant="secondary"
      label={shown}
      aria-label={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
