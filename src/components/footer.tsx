import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/theme/theme';

import { Box, CONTENT_WIDTH_STYLE } from './primitives';

interface FooterProps {
  children: ReactNode;
  /** `tab` sits above the tab bar, which has the bottom inset. `raised` is a surface of its own. */
  variant?: 'plain' | 'tab' | 'raised';
}

/** Keeps the screen's primary actions below its scrolling content. */
export function Footer({ variant = 'plain', children }: FooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isRaised = variant === 'raised';
  const paddingBottom = variant === 'tab' ? SPACING.m : Math.max(insets.bottom, SPACING.m);
  return (
    <Box
      backgroundColor={isRaised ? 'surface' : 'background'}
      style={isRaised && styles.raisedFooter}
    >
      <Box
        paddingHorizontal="l"
        paddingTop="s"
        gap="s"
        style={[CONTENT_WIDTH_STYLE, { paddingBottom }]}
      >
        {children}
      </Box>
    </Box>
  );
}

/** The part of a footer's bottom padding that an open keyboard may cover. */
export function useFooterKeyboardOverlap(): number {
  return Math.max(0, useSafeAreaInsets().bottom - SPACING.m);
}

const styles = StyleSheet.create({
  raisedFooter: {
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
    boxShadow: '0 -2px 14px rgba(0, 0, 0, 0.08)',
  },
});
