import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING, useAppTheme } from '@/theme/theme';

import { Entrance } from './entrance';
import { useFooterKeyboardOverlap } from './footer';
import { IconButton } from './icon-button';
import { Box, CONTENT_WIDTH_STYLE, Text } from './primitives';
import { useScreenReaderFocus } from './use-screen-reader';

const ENTRANCE_DURATION_MS = 180;
const CLOSING_DRAG_DISTANCE = 80;
/** In points per second. */
const CLOSING_DRAG_VELOCITY = 800;

interface SheetHeaderProps {
  title: string;
  onRequestClose: () => void;
}

function SheetHeader({ title, onRequestClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const titleRef = useScreenReaderFocus(ENTRANCE_DURATION_MS);
  return (
    <Box flexDirection="row" alignItems="center" paddingLeft="l" paddingRight="s" paddingBottom="s">
      <Box flex={1} paddingLeft="xs" paddingVertical="xs">
        <Text
          ref={titleRef}
          role="heading"
          variant="title"
          fontSize={21}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
      </Box>
      <IconButton icon={X} label={t('common.close')} color="textMuted" onPress={onRequestClose} />
    </Box>
  );
}

/** The scrim and the surface of a sheet. Dragging the header down calls `onRequestClose`. */
export function SheetPanel({
  title,
  onRequestClose,
  children,
}: SheetHeaderProps & { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const keyboardOverlap = useFooterKeyboardOverlap();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.s)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > CLOSING_DRAG_DISTANCE || velocityY > CLOSING_DRAG_VELOCITY) {
        onRequestClose();
      }
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-keyboardOverlap}
      style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop: insets.top + SPACING.l }]}
    >
      <Entrance fromOpacity={0} durationMs={ENTRANCE_DURATION_MS} style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onRequestClose}
          style={{ flex: 1, backgroundColor: colors.scrim }}
        />
      </Entrance>
      <Animated.View style={[CONTENT_WIDTH_STYLE, styles.dragContainer, dragStyle]}>
        <Entrance
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onRequestClose}
          fromOffsetY={48}
          durationMs={ENTRANCE_DURATION_MS}
          style={[styles.panel, { backgroundColor: colors.background, borderColor: colors.border }]}
        >
          <GestureDetector gesture={dragGesture}>
            <Box collapsable={false}>
              <Box
                alignSelf="center"
                width={36}
                height={4}
                marginTop="s"
                marginBottom="xs"
                borderRadius="full"
                backgroundColor="border"
              />
              <SheetHeader title={title} onRequestClose={onRequestClose} />
            </Box>
          </GestureDetector>
          {children}
        </Entrance>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', overflow: 'hidden' },
  dragContainer: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
  },
});
