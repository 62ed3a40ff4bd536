import { type ReactElement, useLayoutEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface EntranceProps extends ViewProps {
  fromOffsetY?: number;
  fromScale?: number;
  fromOpacity?: number;
  durationMs?: number;
  /** The animation plays again whenever this changes. */
  replayKey?: number;
}

/** Animates its children into position. `withTiming` follows the reduced-motion setting. */
export function Entrance({
  fromOffsetY = 0,
  fromScale = 1,
  fromOpacity = 1,
  durationMs = 240,
  replayKey,
  style,
  ...props
}: EntranceProps): ReactElement {
  const remainingRatio = useSharedValue(1);
  useLayoutEffect(() => {
    remainingRatio.set(1);
    remainingRatio.set(withTiming(0, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [remainingRatio, durationMs, replayKey]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 + (fromOpacity - 1) * remainingRatio.get(),
    transform: [
      { translateY: fromOffsetY * remainingRatio.get() },
      { scale: 1 + (fromScale - 1) * remainingRatio.get() },
    ],
  }));
  return <Animated.View {...props} style={[style, animatedStyle]} />;
}
