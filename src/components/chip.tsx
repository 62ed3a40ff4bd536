import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING, useAppTheme } from '@/theme/theme';

import { playSelectionHaptic } from './haptics';
import { Icon } from './icon';
import { FITTED_TEXT_PROPS, Text } from './primitives';
import { Touchable } from './touchable';
import { useSinglePress } from './use-single-press';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  leading?: ReactNode;
  /** Marks a chip that creates something, with a dashed outline. */
  actionIcon?: LucideIcon;
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  leading,
  actionIcon,
  isSelected,
}: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  const unselectedColor = actionIcon ? 'accent' : 'text';
  const handlePress = useSinglePress(() => {
    playSelectionHaptic();
    onPress();
  });
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[
        styles.chip,
        actionIcon
          ? { borderStyle: 'dashed', borderColor: colors.accent }
          : { backgroundColor: colors.surface, borderColor: colors.border },
        isSelected && { backgroundColor: colors.accent, borderColor: colors.accent },
      ]}
    >
      {leading}
      {actionIcon && <Icon icon={actionIcon} color="accent" size={16} />}
      <Text
        variant="label"
        color={isSelected ? 'onAccent' : unselectedColor}
        {...FITTED_TEXT_PROPS}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: 64,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.optionGap,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADII.option,
  },
});
