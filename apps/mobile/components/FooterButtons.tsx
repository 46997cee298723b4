import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { scalable, space } from '@/constants/tokens';
import { Button } from './Button';
import { useShake } from './motion';

interface FooterButtonsProps {
  onCancel: () => void;
  onSave: () => void;
  cancelLabel?: string;
  saveLabel?: string;
  busy?: boolean;
  disabled?: boolean;
  /** The number of refused tries; each new one shakes the buttons. */
  failures?: number;
}

export function FooterButtons({
  onCancel,
  onSave,
  cancelLabel,
  saveLabel,
  busy,
  disabled,
  failures = 0,
}: FooterButtonsProps): ReactElement {
  const { t } = useTranslation();
  const translateX = useShake(failures);
  return (
    <Animated.View style={[styles.buttons, { transform: [{ translateX }] }]}>
      <Button
        label={cancelLabel ?? t('cancel')}
        variant="secondary"
        onPress={onCancel}
        style={styles.cancel}
      />
      <Button
        label={saveLabel ?? t('save')}
        busy={busy}
        disabled={disabled}
        onPress={onSave}
        style={styles.save}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  cancel: { flex: 1, minWidth: scalable(68) },
  save: { flex: 2 },
});
