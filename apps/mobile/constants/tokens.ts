import { Platform, type TextStyle } from 'react-native';

export const colors = {
  page: '#0b0b0c',
  card: '#0f0f0f',
  sheet: '#141414',
  sunken: '#1A1A1A',
  raised: '#222222',
  border: '#2A2A2A',
  /** For the edges of controls, which need a contrast of 3:1. */
  outline: '#6E6E6E',
  scrim: 'rgba(0,0,0,0.72)',
  clear: 'transparent',
  /** A groove that shows on the wash and on the page alike. */
  groove: 'rgba(255,255,255,0.09)',

  accent: '#E03131',
  accentPressed: '#C92A2A',
  accentFill: 'rgba(224,49,49,0.14)',
  accentGlow: 'rgba(224,49,49,0.45)',
  accentText: '#FF6B6B',

  green: '#40C057',
  greenFill: 'rgba(64,192,87,0.12)',
  orange: '#FD7E14',
  orangeFill: 'rgba(253,126,20,0.12)',
  blue: '#339AF0',
  blueFill: 'rgba(51,154,240,0.12)',

  text: '#FFFFFF',
  textSoft: '#A0A0A0',
  textMuted: '#8C8C8C',
} as const;

/** The main header's wash, from the top down into the page. */
export const washColors = [
  'rgba(224,49,49,0.9)',
  'rgba(186,30,30,0.6)',
  'rgba(128,16,16,0.3)',
  'rgba(70,8,8,0.12)',
  'rgba(11,11,12,0)',
] as const;

/** A colour for text with the tint that goes behind it. */
export const tones = {
  accent: { color: colors.accentText, fill: colors.accentFill },
  green: { color: colors.green, fill: colors.greenFill },
  orange: { color: colors.orange, fill: colors.orangeFill },
  blue: { color: colors.blue, fill: colors.blueFill },
  neutral: { color: colors.textSoft, fill: colors.sunken },
} as const;

export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tag: 6, row: 10, button: 13, card: 14, sheet: 24, round: 999 } as const;

export const size = {
  touch: 44,
  row: 52,
  button: 48,
  sidebar: 272,
  content: 720,
  sheet: 520,
  wideFrom: 768,
} as const;

export const motion = { open: 280, close: 240, useNativeDriver: Platform.OS !== 'web' } as const;

function family(name: string): string {
  return Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;
}

export const fonts = {
  regular: family('Inter_400Regular'),
  medium: family('Inter_500Medium'),
  semibold: family('Inter_600SemiBold'),
  bold: family('Inter_700Bold'),
  display: family('BebasNeue_400Regular'),
} as const;

/** Phones scale text by themselves; a browser follows its text setting only for sizes in rem. */
export function scalable(points: number, maxScale = 2): number {
  return Platform.OS === 'web'
    ? (`min(${points / 16}rem, ${points * maxScale}px)` as unknown as number)
    : points;
}

/** Text in the header and the tab bar grows less than the rest, or they would fill the screen. */
export const BAR_TEXT_SCALE = 1.3;

function face(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  maxScale?: number,
): TextStyle {
  return {
    fontFamily,
    fontSize: scalable(fontSize, maxScale),
    lineHeight: scalable(lineHeight, maxScale),
  };
}

export const typography = {
  display: { ...face(fonts.display, 44, 46), letterSpacing: 1 },
  figure: { ...face(fonts.display, 30, 34), letterSpacing: 0.5 },
  heading: face(fonts.bold, 20, 26),
  title: face(fonts.bold, 17, 22),
  row: face(fonts.semibold, 15, 20),
  body: face(fonts.regular, 15, 22),
  // Below 16, Safari on iOS zooms in on a focused field.
  input: face(fonts.medium, 16, 22),
  control: face(fonts.semibold, 13, 18),
  caption: face(fonts.regular, 13, 18),
  small: face(fonts.semibold, 11, 15),
  label: { ...face(fonts.bold, 11, 15), letterSpacing: 1.1, textTransform: 'uppercase' },
  washTitle: face(fonts.bold, 20, 26, BAR_TEXT_SCALE),
  barTitle: face(fonts.bold, 17, 22, BAR_TEXT_SCALE),
  tab: face(fonts.semibold, 11, 15, BAR_TEXT_SCALE),
} satisfies Record<string, TextStyle>;

export const titleGlow: TextStyle =
  Platform.OS === 'web'
    ? ({ textShadow: `0 0 24px ${colors.accentGlow}` } as TextStyle)
    : { textShadowColor: colors.accentGlow, textShadowRadius: 24 };
