import { useEffect, type ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { colors, radius } from '@/constants/tokens';
import { haptics } from '@/device/haptics';
import { Icon } from './Icon';
import { spring, useAnimatedNumber } from './motion';
import { Box } from './plain';
import { Row, type RowProps } from './Row';

export interface CheckedProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** The box alone; what holds it gives it a role and a name. */
export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  const scale = useAnimatedNumber(Number(checked));
  useEffect(() => spring(scale, Number(checked)).start(), [checked, scale]);
  return (
    <Box style={[styles.box, checked && styles.checked]}>
      {checked && (
        <Animated.View style={{ transform: [{ scale }] }}>
          <Icon name="check" size={15} />
        </Animated.View>
      )}
    </Box>
  );
}

/** A row that is ticked by a tap anywhere on it. */
export function CheckRow({
  checked,
  onChange,
  trailing,
  ...row
}: Omit<RowProps, 'onPress'> & CheckedProps): ReactElement {
  function toggle(): void {
    haptics.tick();
    onChange(!checked);
  }
  return (
    <Row
      role="checkbox"
      aria-checked={checked}
      onPress={toggle}
      trailing={
        <>
          {trailing}
          <CheckMark checked={checked} />
        </>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tag,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
});
