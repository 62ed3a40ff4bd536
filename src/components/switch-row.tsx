import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { RADII, useAppTheme } from '@/theme/theme';

import { playSelectionHaptic } from './haptics';
import { ListRow, type ListRowProps } from './list-row';
import { Box } from './primitives';
import { Touchable } from './touchable';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors, colorScheme } = useAppTheme();
  const offThumbColor = colorScheme === 'dark' ? colors.textMuted : colors.cardStock;
  const isMotionReduced = useReducedMotion();
  return (
    <Box
      width={48}
      height={30}
      justifyContent="center"
      borderRadius="full"
      backgroundColor={isOn ? 'accent' : 'surfaceVariant'}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? colors.onAccent : offThumbColor,
            transform: [{ translateX: isOn ? 21 : 3 }],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? 0 : 140,
          },
        ]}
      />
    </Box>
  );
}

/** The whole row is the touch target and the one accessible element. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const toggleValue = (): void => {
    playSelectionHaptic();
    onChange(!isOn);
  };
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      onPress={toggleValue}
    >
      <ListRow {...rowProps} trailing={<SwitchIndicator isOn={isOn} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADII.full,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
  },
});
