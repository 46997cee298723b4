import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(changed: () => void): () => void {
  const shown = Keyboard.addListener('keyboardDidShow', changed);
  const hidden = Keyboard.addListener('keyboardDidHide', changed);
  return () => {
    shown.remove();
    hidden.remove();
  };
}

/** Zero while the keyboard is down, and in a browser. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribe, () =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0,
  );
}
