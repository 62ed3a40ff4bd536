import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING, type ThemeColor, useAppTheme } from '@/theme/theme';

import { Icon } from './icon';
import { Box, Text } from './primitives';
import { Spinner } from './spinner';
import { Touchable } from './touchable';
import { useHasLargeText } from './use-has-large-text';
import { useSinglePress } from './use-single-press';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentContainer', foreground: 'accent' },
  highlight: { background: 'highlight', foreground: 'onHighlight' },
  destructive: { background: 'negative', foreground: 'onNegative' },
  text: { background: 'transparent', foreground: 'accent' },
} satisfies Record<string, { background: ThemeColor; foreground: ThemeColor }>;

/** Up to this scale, two buttons with icons fit side by side in 360 pt. */
const MAX_FONT_SCALE_WITH_ICON = 1.1;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  accessibilityLabel?: string;
  /** Replaces `icon` with a lock, which stays at any text size. */
  isLocked?: boolean;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** The button's share of the free width of a row. */
  flexGrow?: number;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isLocked = false,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  flexGrow,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  const handlePress = useSinglePress(onPress);
  const decorativeIcon = useHasLargeText(MAX_FONT_SCALE_WITH_ICON) ? undefined : icon;
  const visibleIcon = isLocked ? Lock : decorativeIcon;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : handlePress}
      style={[
        styles.button,

        isCompact && styles.compact,
        { backgroundColor: colors[background], flexGrow },
      ]}
    >
      {isBusy && <Spinner color={foreground} />}
      {visibleIcon && !isBusy && (
        <Icon icon={visibleIcon} color={foreground} size={isCompact ? 16 : 20} />
      )}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={foreground}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, or on several lines when their labels do not fit. */
export function ButtonGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="s">
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  compact: {
    minHeight: MIN_TOUCH_SIZE,
    gap: SPACING.optionGap,
    borderRadius: 14,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
