import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

interface EntranceProps extends ViewProps {
  isEnabled?: boolean;
  fromOffsetY?: number;
  fromScale?: number;
  durationMs?: number;
}

/** Animates its children into position on mount, unless the system asks for reduced motion. */
export function Entrance({
  isEnabled = true,
  fromOffsetY = 0,
  fromScale = 1,
  durationMs = 240,
  style,
  ...props
}: EntranceProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animation: CSSAnimationProperties = {
    animationName: {
      from: { transform: [{ translateY: fromOffsetY }, { scale: fromScale }] },
      to: { transform: [{ translateY: 0 }, { scale: 1 }] },
    },
    animationDuration: durationMs,
    animationTimingFunction: 'ease-out',
  };
  return <Animated.View {...props} style={[style, isEnabled && !isMotionReduced && animation]} />;
}
