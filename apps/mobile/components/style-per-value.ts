import { StyleSheet, type TextStyle } from 'react-native';

/** For a style that takes one of a few values. A browser gets a class for each, not a style to parse per element. */
export function stylePerValue<Value, Style extends TextStyle>(
  styleOf: (value: Value) => Style,
): (value: Value) => Style {
  const known = new Map<Value, Style>();
  return (value) => {
    if (!known.has(value)) known.set(value, StyleSheet.create({ style: styleOf(value) }).style);
    return known.get(value)!;
  };
}
