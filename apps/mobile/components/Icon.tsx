import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import { colors } from '@/constants/tokens';
import { PlainText } from './plain';
import { inColor, stylePerValue } from './style-per-value';

export type IconName = ComponentProps<typeof Feather>['name'];

/** Feather's glyphs as plain text: the font is loaded at the start, so no icon has to wait for it. */
export function Icon({
  name,
  size = 18,
  color = colors.text,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactElement {
  return (
    <PlainText
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[ofSize(size), inColor(color)]}
    >
      {String.fromCodePoint(Feather.glyphMap[name] as number)}
    </PlainText>
  );
}

const ofSize = stylePerValue((fontSize: number) => ({
  fontFamily: Feather.getFontFamily(),
  fontSize,
}));
