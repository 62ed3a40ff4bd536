import { colord, extend } from 'colord';
import lchPlugin from 'colord/plugins/lch';
import { mapValues, pick } from 'es-toolkit/object';

import type { AccentName } from '@/domain/settings';

import { type ColorScheme, SCHEME_COLORS } from './palette';

extend([lchPlugin]);

export type AccentPalette = Record<
  'accent' | 'onAccent' | 'accentContainer' | 'header' | 'onHeaderMuted',
  string
>;

export const ACCENT_COLORS: Record<AccentName, string> = {
  green: '#14573F',
  blue: '#24507F',
  burgundy: '#7A2236',
  violet: '#533A82',
  copper: '#8A4A1C',
  slate: '#343B45',
};

const GREEN_PALETTES: Record<ColorScheme, AccentPalette> = {
  light: {
    accent: '#14573F',
    onAccent: '#FFFFFF',
    accentContainer: '#DDEBE2',
    header: '#0F4634',
    onHeaderMuted: '#B5CFC1',
  },
  dark: {
    accent: '#7FD1A8',
    onAccent: '#08231A',
    accentContainer: '#1C3A2E',
    header: '#12332A',
    onHeaderMuted: '#B5CFC1',
  },
};

/** Keeps the hue of `color`. Contrast depends on CIE `lightness` alone, so it holds for any hue. */
function createTone(color: string, lightness: number, maxChroma: number): string {
  const { c: chroma, h: hue } = colord(color).toLch();
  return colord({ l: lightness, c: Math.min(chroma, maxChroma), h: hue }).toHex();
}

/** Any colour other than green is given the lightness and chroma of the green palettes. */
export function createAccentPalette(color: string, colorScheme: ColorScheme): AccentPalette {
  if (color === ACCENT_COLORS.green) {
    return GREEN_PALETTES[colorScheme];
  }
  const onHeaderMuted = createTone(color, 82, 12);
  if (colorScheme === 'dark') {
    return {
      accent: createTone(color, 78, 30),
      onAccent: createTone(color, 11, 14),
      accentContainer: createTone(color, 22, 16),
      header: createTone(color, 19, 18),
      onHeaderMuted,
    };
  }
  const accentLightness = Math.min(colord(color).toLch().l, 39);
  return {
    accent: createTone(color, accentLightness, 50),
    onAccent: '#FFFFFF',
    accentContainer: createTone(color, 91, 8),
    header: createTone(color, Math.min(accentLightness - 4, 26), 34),
    onHeaderMuted,
  };
}

/** Player colours are lightened in the dark scheme, where a thin line of them is hard to see. */
export function getPlayerLineColor(playerColor: string, colorScheme: ColorScheme): string {
  return colorScheme === 'dark' ? createTone(playerColor, 68, 48) : playerColor;
}

const TINTED_COLOR_NAMES = [
  'background',
  'surface',
  'surfaceVariant',
  'border',
  'textMuted',
  'snackbar',
] as const;

/** The dark scheme's neutral colours have a green tint, which follows the accent's hue. */
export function createNeutralPalette(
  color: string,
  colorScheme: ColorScheme,
): (typeof SCHEME_COLORS)[ColorScheme] {
  const colors = SCHEME_COLORS[colorScheme];
  if (colorScheme === 'light' || color === ACCENT_COLORS.green) {
    return colors;
  }
  const tintedColors = mapValues(pick(colors, TINTED_COLOR_NAMES), (neutralColor) => {
    const { l: lightness, c: chroma } = colord(neutralColor).toLch();
    return createTone(color, lightness, chroma);
  });
  return { ...colors, ...tintedColors };
}
