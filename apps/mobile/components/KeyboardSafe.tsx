import type { ReactElement } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';

/** Shrinks above the keyboard. Android needs this too, as it draws edge to edge. */
export function KeyboardSafe(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
