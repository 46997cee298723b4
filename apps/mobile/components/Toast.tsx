import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, radius, size, space } from '@/constants/tokens';
import { Button } from './Button';
import { describeError } from './describe-error';
import { Box } from './plain';
import { Text } from './Text';
import { useKeyboardHeight } from './use-keyboard-height';

const SHOWN_MS = 5000;
/** Clear of the tab bar, a footer and the add button. */
const LIFT = 132;

interface Message {
  text: string;
  action?: { label: string; onPress: () => void };
}

const useMessage = create<{ message?: Message }>(() => ({}));
const dismiss = (): void => useMessage.setState({}, true);

export function toast(text: string, action?: Message['action']): void {
  AccessibilityInfo.announceForAccessibility(text);
  useMessage.setState({ message: { text, action } });
}

/** For work that no form is waiting on: `store.write(edit).catch(toastError)`. */
export function toastError(error: unknown): void {
  toast(describeError(error));
}

export function Toast(): ReactElement | null {
  const { message } = useMessage();
  const { bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  useEffect(() => {
    const timer = message && setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);
  if (!message) return null;
  const { text, action } = message;
  function act(): void {
    dismiss();
    action?.onPress();
  }
  return (
    <Box style={[styles.place, { bottom: bottom + keyboard + LIFT }]}>
      <Box role="alert" style={[styles.toast, !action && styles.untouchable]}>
        <Text variant="control" style={styles.text}>
          {text}
        </Text>
        {action && <Button compact variant="link" label={action.label} onPress={act} />}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  untouchable: { pointerEvents: 'none' },
  text: { flexShrink: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
});
