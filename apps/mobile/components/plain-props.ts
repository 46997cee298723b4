import type { TextProps, ViewProps } from 'react-native';

type Shared = 'children' | 'style' | 'role' | 'aria-hidden' | 'aria-label';

/** A view that takes no touches and is never measured. */
export type BoxProps = Pick<ViewProps, Shared | 'accessible'>;

export type PlainTextProps = Pick<
  TextProps,
  | Shared
  | 'numberOfLines'
  | 'selectable'
  | 'allowFontScaling'
  | 'maxFontSizeMultiplier'
  | 'aria-live'
> & { 'aria-level'?: number };
