import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is a listener, Android's back button goes to it and not to the navigator. */
export function useBackButton(listener: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !listener) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  }, [listener]);
}
