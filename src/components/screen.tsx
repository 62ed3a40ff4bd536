import { useFocusEffect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING, useAppTheme } from '@/theme/theme';

import { FeltBackground } from './felt-background';
import { Box, CONTENT_WIDTH_STYLE } from './primitives';

interface ContainerProps {
  children: ReactNode;
}

interface ScreenProps extends ContainerProps {
  /** `felt` starts with a `FeltHeader`. `modal` is for a route with modal presentation. */
  variant?: 'plain' | 'felt' | 'modal';
}

export function Screen({ variant = 'plain', children }: ScreenProps): ReactElement {
  const { colorScheme } = useAppTheme();
  const insets = useSafeAreaInsets();
  // iOS presents a modal as a sheet that starts below the status bar.
  const isIosSheet = variant === 'modal' && Platform.OS === 'ios';
  const coversStatusBar = variant !== 'felt' && !isIosSheet;
  const statusBarStyle = coversStatusBar && colorScheme === 'light' ? 'dark' : 'light';
  useFocusEffect(useCallback(() => StatusBar.setStyle(statusBarStyle), [statusBarStyle]));
  return (
    <Box
      role={variant === 'modal' ? 'dialog' : undefined}
      flex={1}
      backgroundColor="background"
      style={{
        paddingTop: coversStatusBar ? insets.top : 0,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {children}
    </Box>
  );
}

/** Extends under the status bar. */
export function FeltHeader({
  children,
  isRounded = true,
}: ContainerProps & { isRounded?: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Box
      backgroundColor="header"
      style={[isRounded && styles.feltCorners, { paddingTop: insets.top }]}
    >
      {isRounded && <FeltBackground />}
      <View style={CONTENT_WIDTH_STYLE}>{children}</View>
    </Box>
  );
}

interface ScrollContentProps extends ContainerProps {
  /** Scrolls with the content on a felt surface that continues a square `FeltHeader`. */
  feltContent?: ReactNode;
  /** Tighter spacing, for a form that must fit one screen. */
  isDense?: boolean;
  /** Adds the bottom inset, on a screen with neither a footer nor a tab bar. */
  reachesBottomEdge?: boolean;
  /** Scrolls to the end each time it becomes true. */
  revealsEnd?: boolean;
}

export function ScrollContent({
  feltContent,
  isDense,
  reachesBottomEdge,
  revealsEnd,
  children,
}: ScrollContentProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    // The native view knows its content size only after the next layout.
    const frameId = requestAnimationFrame(() => revealsEnd && scrollRef.current?.scrollToEnd());
    return () => cancelAnimationFrame(frameId);
  }, [revealsEnd]);
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      ref={scrollRef}
      bounces={!feltContent}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.scrollContainer,
        reachesBottomEdge && { paddingBottom: insets.bottom },
      ]}
      tabIndex={0}
    >
      {feltContent && (
        <Box backgroundColor="header" marginBottom="s" style={styles.feltCorners}>
          <FeltBackground highlightPosition="center" />
          <View style={CONTENT_WIDTH_STYLE}>{feltContent}</View>
        </Box>
      )}
      <View style={[SCREEN_CONTENT_STYLE, styles.stackedContent, isDense && styles.denseContent]}>
        {children}
      </View>
    </ScrollView>
  );
}

interface FooterProps extends ContainerProps {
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

/** The margins of a screen's scrolling content. */
export const SCREEN_CONTENT_STYLE = {
  ...CONTENT_WIDTH_STYLE,
  paddingHorizontal: SPACING.l,
  paddingTop: SPACING.xs,
  paddingBottom: SPACING.l,
};

const styles = StyleSheet.create({
  feltCorners: {
    overflow: 'hidden',
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
  scrollContainer: { flexGrow: 1 },
  stackedContent: { flexGrow: 1, gap: SPACING.m },
  denseContent: { gap: SPACING.s, paddingBottom: SPACING.s },
  raisedFooter: {
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
    boxShadow: '0 -2px 14px rgba(0, 0, 0, 0.08)',
  },
});
