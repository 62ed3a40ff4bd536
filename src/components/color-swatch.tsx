import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING, useAppTheme } from '@/theme/theme';

import { playSelectionHaptic } from './haptics';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface ColorSwatchProps {
  color: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Shown while the swatch is not selected. */
  icon?: LucideIcon;
}

export function ColorSwatch({
  color,
  label,
  isSelected,
  onPress,
  icon,
}: ColorSwatchProps): ReactElement {
  const { colors } = useAppTheme();
  const visibleIcon = isSelected ? Check : icon;
  const selectColor = (): void => {
    playSelectionHaptic();
    onPress();
  };
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={selectColor}
      style={[styles.ring, { borderColor: isSelected ? colors.accent : colors.transparent }]}
    >
      <View style={[styles.disc, { backgroundColor: color, borderColor: colors.headerOverlay }]}>
        {visibleIcon && <Icon icon={visibleIcon} color="onPlayerColor" size={16} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: MIN_TOUCH_SIZE + SPACING.xs,
    height: MIN_TOUCH_SIZE + SPACING.xs,
    padding: SPACING.xxs,
    borderWidth: 2,
    borderRadius: RADII.full,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.full,
  },
});
