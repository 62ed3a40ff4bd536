import { createBox, createText } from '@shopify/restyle';
import type { TextStyle, ViewStyle } from 'react-native';

import { MAX_CONTENT_WIDTH, type Theme } from '@/theme/theme';

export const Box = createBox<Theme>();
export const Text = createText<Theme>();

/** Centres content at a readable width on a tablet. */
export const CONTENT_WIDTH_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
};

export const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

/** For text in a cell of fixed width: one line, which shrinks before it is truncated. */
export const FITTED_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  minimumFontScale: 0.7,
  maxFontSizeMultiplier: 1.4,
} as const;
