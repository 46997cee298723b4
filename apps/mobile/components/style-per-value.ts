import { remembered } from '@habit/core/remembered';
import { StyleSheet, type TextStyle } from 'react-native';

/** For a style that takes one of a few values. A browser gets a class for each, not a style to parse per element. */
export function stylePerValue<Value, Style extends TextStyle>(
  styleOf: (value: Value) => Style,
): (value: Value) => Style {
  return remembered(
    (value: Value) => StyleSheet.create({ style: styleOf(value) }).style,
    new Map(),
  );
}

export const inColor = stylePerValue((color: string) => ({ color }));
