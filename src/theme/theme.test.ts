import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import * as fc from 'fast-check';

import { PLAYER_COLORS } from '@/domain/player';

import { ACCENT_COLORS, getPlayerLineColor } from './accent-palette';
import { FIXED_COLORS, SCHEME_COLORS } from './palette';
import { createAppTheme, type Theme } from './theme';

extend([a11yPlugin]);

// WCAG 2.1, level AA.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** The centre of the gradient that `FeltBackground` draws over `header`. */
const FELT_HIGHLIGHT = colord(FIXED_COLORS.cardStock).alpha(0.1).toRgbString();

const BODY_TEXT_COLORS = ['text', 'textMuted', 'accent', 'highlightText', 'positive', 'negative'];
const HEADER_TEXT_COLORS = ['onHeader', 'onHeaderMuted', 'highlight'];

const TEXT_COLORS_BY_BACKGROUND = {
  background: BODY_TEXT_COLORS,
  surface: BODY_TEXT_COLORS,
  surfaceVariant: BODY_TEXT_COLORS,
  accent: ['onAccent'],
  accentContainer: ['accent', 'text', 'textMuted'],
  highlight: ['onHighlight'],
  highlightContainer: ['highlightText', 'accent'],
  positiveContainer: ['positive', 'accent'],
  negative: ['onNegative'],
  negativeContainer: ['negative', 'accent'],
  snackbar: ['onHeader', 'highlight'],
  cardStock: ['cardInk'],
  header: HEADER_TEXT_COLORS,
  felt: HEADER_TEXT_COLORS,
  feltWithOverlay: ['onHeader'],
};

function compositeColors(overlayColor: string, backgroundColor: string) {
  const overlay = colord(overlayColor).toRgb();
  const background = colord(backgroundColor).toRgb();
  const blendChannel = (channel: 'r' | 'g' | 'b') =>
    overlay[channel] * overlay.a + background[channel] * (1 - overlay.a);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}

function listLowContrastPairs(theme: Theme) {
  const felt = compositeColors(FELT_HIGHLIGHT, theme.colors.header);
  const feltWithOverlay = compositeColors(theme.colors.headerOverlay, felt);
  const colors = { ...theme.colors, felt, feltWithOverlay };
  return Object.entries(TEXT_COLORS_BY_BACKGROUND)
    .flatMap(([background, foregrounds]) =>
      foregrounds.map((foreground) => ({
        foreground,
        background,
        contrast: calculateContrast(colors[foreground], colors[background]),
      })),
    )
    .filter(({ contrast }) => contrast < MIN_TEXT_CONTRAST);
}

/** Throws for an invalid colour, which colord would read as black. */
function calculateContrast(foreground: string, background: string) {
  if (!colord(foreground).isValid() || !colord(background).isValid()) {
    throw new Error(`Invalid colour in foreground=${foreground}, background=${background}`);
  }
  return colord(foreground).contrast(background);
}

describe.each(['light', 'dark'])('%s scheme', (colorScheme) => {
  test.each(Object.entries(ACCENT_COLORS))(
    'text contrast is at least 4.5 with the %s accent',
    (_name, accentColor) => {
      expect(listLowContrastPairs(createAppTheme(accentColor, colorScheme))).toEqual([]);
    },
  );

  test('text contrast is at least 4.5 with any dynamic colour', () => {
    const channelArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(0, 255));
    const colorArbitrary = fc
      .record({ r: channelArbitrary, g: channelArbitrary, b: channelArbitrary })
      .map((channels) => colord(channels).toHex());

    fc.assert(
      fc.property(colorArbitrary, (dynamicColor) => {
        expect(listLowContrastPairs(createAppTheme(dynamicColor, colorScheme))).toEqual([]);
      }),
      { numRuns: 1000 },
    );
  });

  test.each(PLAYER_COLORS)(
    'the chart line of player colour %s has a contrast of at least 3',
    (playerColor) => {
      const lineColor = getPlayerLineColor(playerColor, colorScheme);

      const contrast = calculateContrast(lineColor, SCHEME_COLORS[colorScheme].surface);

      expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );
});

test.each(PLAYER_COLORS)('text contrast is at least 4.5 on player colour %s', (playerColor) => {
  const contrast = calculateContrast(FIXED_COLORS.onPlayerColor, playerColor);

  expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
