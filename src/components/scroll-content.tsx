import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/theme';

import { FeltBackground } from './felt-background';
import { FELT_CORNERS_STYLE } from './felt-header';
import { Box, CONTENT_WIDTH_STYLE } from './primitives';

/** The margins of a screen's scrolling content. */
export const SCREEN_CONTENT_STYLE = {
  ...CONTENT_WIDTH_STYLE,
  paddingHorizontal: SPACING.l,
  paddingTop: SPACING.xs,
  paddingBottom: SPACING.l,
};

interface ScrollContentProps {
  children: ReactNode;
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
        <Box backgroundColor="header" marginBottom="s" style={FELT_CORNERS_STYLE}>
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

const styles = StyleSheet.create({
  scrollContainer: { flexGrow: 1 },
  stackedContent: { flexGrow: 1, gap: SPACING.m },
  denseContent: { gap: SPACING.s, paddingBottom: SPACING.s },
});
