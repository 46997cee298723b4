import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius } from '@/constants/tokens';
import { haptics } from '@/device/haptics';
import type { CheckedProps } from './CheckRow';
import { Box } from './plain';
import { Row, type RowProps } from './Row';

export function SwitchMark({ checked }: { checked: boolean }): ReactElement {
  return (
    <Box style={[styles.track, checked && styles.on]}>
      <Box style={styles.knob} />
    </Box>
  );
}

/** A setting that is on or off. The whole row is the switch. */
export function SwitchRow({
  checked,
  onChange,
  ...row
}: Omit<RowProps, 'onPress' | 'trailing'> & CheckedProps): ReactElement {
  function toggle(): void {
    haptics.select();
    onChange(!checked);
  }
  const knob = <SwitchMark checked={checked} />;
  return <Row role="switch" aria-checked={checked} onPress={toggle} trailing={knob} {...row} />;
}

const styles = StyleSheet.create({
  track: {
    width: 44,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
    alignItems: 'flex-start',
  },
  on: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  knob: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.text },
});
