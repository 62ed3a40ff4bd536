import { createBox, createText } from '@shopify/restyle';
import type { TextProps, TextStyle, ViewStyle } from 'react-native';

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

/** For text in a cell of fixed width: one line, which shrinks to fit. */
export const FITTED_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.4,
} as const;

const MAX_FITTED_NAME_LENGTH = 10;

/** A long name is truncated instead: Fabric ignores `minimumFontScale` and shrinks to 4 points. */
export function getFittedNameProps(name: string): TextProps {
  return { ...FITTED_TEXT_PROPS, adjustsFontSizeToFit: name.length <= MAX_FITTED_NAME_LENGTH };
}

/** A name may take two lines only if it has a space or a hyphen to break at. */
export function getWrappedNameProps(name: string): TextProps {
  return { ...FITTED_TEXT_PROPS, numberOfLines: /[ -]/.test(name) ? 2 : 1 };
}
