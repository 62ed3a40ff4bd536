import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPlayerLineColor } from '@/theme/accent-palette';
import { MIN_TOUCH_SIZE, RADII, SPACING, useAppTheme } from '@/theme/theme';

import { playSelectionHaptic } from './haptics';
import { FITTED_TEXT_PROPS, getFittedNameProps, Text } from './primitives';
import { Touchable } from './touchable';

export interface OptionContent {
  label: string;
  caption?: string;
  /** Fills the selected option in place of the accent, and marks an option with no caption. */
  playerColor?: string;
}

interface OptionButtonProps extends OptionContent {
  role: 'radio' | 'checkbox' | 'button';
  accessibilityLabel: string;
  fontSize: number;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionButton({
  role,
  accessibilityLabel,
  label,
  caption,
  playerColor,
  fontSize,
  isSelected,
  onPress,
}: OptionButtonProps): ReactElement {
  const { colors, colorScheme } = useAppTheme();
  const selectedBackground = playerColor ?? colors.accent;
  const selectedForeground = playerColor ? 'onPlayerColor' : 'onAccent';
  const colorStyle = isSelected
    ? { backgroundColor: selectedBackground, borderColor: selectedBackground }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  const handlePress = (): void => {
    playSelectionHaptic();
    onPress();
  };
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={[styles.option, colorStyle]}
    >
      {playerColor !== undefined && caption === undefined && (
        <View
          style={[
            styles.colorMark,
            {
              backgroundColor: isSelected
                ? colors.onPlayerColor
                : getPlayerLineColor(playerColor, colorScheme),
            },
          ]}
        />
      )}
      <Text
        variant="label"
        fontSize={fontSize}
        color={isSelected ? selectedForeground : 'text'}
        {...(playerColor ? getFittedNameProps(label) : FITTED_TEXT_PROPS)}
      >
        {label}
      </Text>
      {caption !== undefined && (
        <Text
          variant="small"
          color={isSelected ? selectedForeground : 'textMuted'}
          {...FITTED_TEXT_PROPS}
        >
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxs,
    borderWidth: 1,
    borderRadius: RADII.option,
  },
  colorMark: { width: 16, height: 4, marginBottom: SPACING.xs, borderRadius: 2 },
});
