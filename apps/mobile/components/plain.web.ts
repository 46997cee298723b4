// react-native-web gives every View and Text a dozen hooks for touches and measuring, and a Text
// three providers too. Most of a screen needs none of them.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import type { BoxProps, PlainTextProps } from './plain-props';

export function Box({ style, accessible: _, ...rest }: BoxProps): ReactElement {
  return createElement('div', { ...rest, style: [styles.box$raw, style] });
}

export function PlainText({
  style,
  numberOfLines,
  selectable,
  allowFontScaling: _scales,
  maxFontSizeMultiplier: _limit,
  ...rest
}: PlainTextProps): ReactElement {
  return createElement('div', {
    ...rest,
    style: [
      styles.text$raw,
      numberOfLines === 1 && styles.oneLine,
      numberOfLines && numberOfLines > 1 && [styles.fewLines, { WebkitLineClamp: numberOfLines }],
      selectable === false && styles.unselectable,
      style,
    ],
  });
}

const RESET = {
  position: 'relative',
  boxSizing: 'border-box',
  margin: 0,
  padding: 0,
  border: '0 solid black',
  listStyle: 'none',
};

// A `$raw` style becomes one class, which any other style overrides.
const styles = StyleSheet.create({
  box$raw: {
    ...RESET,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    minWidth: 0,
    minHeight: 0,
    zIndex: 0,
  },
  text$raw: {
    ...RESET,
    display: 'inline',
    fontWeight: 'normal',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
    // Each paragraph runs in the direction of its own script.
    unicodeBidi: 'plaintext',
  },
  oneLine: { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
  fewLines: { display: '-webkit-box', overflow: 'clip', WebkitBoxOrient: 'vertical' },
  unselectable: { userSelect: 'none' },
} as Record<string, object>);
