import { useTheme } from '@shopify/restyle';

import { type AccentPalette, createAccentPalette, createNeutralPalette } from './accent-palette';
import { FONT_FAMILIES } from './fonts';
import { type ColorScheme, FIXED_COLORS, type SCHEME_COLORS } from './palette';

const { serif, regular, semibold } = FONT_FAMILIES;

export const SPACING = {
  none: 0,
  xxs: 2,
  xs: 4,
  optionGap: 6,
  s: 8,
  m: 12,
  l: 16,
  xl: 24,
  xxl: 32,
};
export const RADII = { none: 0, badge: 8, option: 12, button: 16, card: 18, header: 24, full: 999 };
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

const TEXT_VARIANTS = {
  defaults: { fontFamily: regular, fontSize: 16, color: 'text', includeFontPadding: false },
  display: { fontFamily: serif, fontSize: 34 },
  title: { fontFamily: serif, fontSize: 25 },
  score: { fontFamily: serif, fontSize: 20 },
  heading: { fontFamily: semibold, fontSize: 17 },
  bodyStrong: { fontFamily: semibold, fontSize: 16 },
  paragraph: { fontSize: 15, lineHeight: 22, color: 'textMuted' },
  label: { fontFamily: semibold, fontSize: 14 },
  sectionLabel: { fontFamily: semibold, fontSize: 13, color: 'textMuted' },
  caption: { fontSize: 13, color: 'textMuted' },
  small: { fontSize: 11, color: 'textMuted' },
  smallStrong: { fontFamily: semibold, fontSize: 11 },
} as const;

export interface Theme {
  colorScheme: ColorScheme;
  colors: (typeof SCHEME_COLORS)['light'] & typeof FIXED_COLORS & AccentPalette;
  spacing: typeof SPACING;
  borderRadii: typeof RADII;
  textVariants: typeof TEXT_VARIANTS;
}

export type ThemeColor = keyof Theme['colors'];

export function createAppTheme(accentColor: string, colorScheme: ColorScheme): Theme {
  return {
    colorScheme,
    colors: {
      ...createNeutralPalette(accentColor, colorScheme),
      ...FIXED_COLORS,
      ...createAccentPalette(accentColor, colorScheme),
    },
    spacing: SPACING,
    borderRadii: RADII,
    textVariants: TEXT_VARIANTS,
  };
}

export function useAppTheme(): Theme {
  return useTheme<Theme>();
}
