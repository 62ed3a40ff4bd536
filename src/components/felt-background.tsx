import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { FIXED_COLORS } from '@/theme/palette';

const HIGHLIGHT_CIRCLES = { top: { cx: 50, cy: 0, r: 85 }, center: { cx: 50, cy: 55, r: 55 } };

interface FeltBackgroundProps {
  highlightPosition?: keyof typeof HIGHLIGHT_CIRCLES;
}

/** The radial highlight of a felt surface. Its parent sets the `header` colour and clips it. */
export function FeltBackground({ highlightPosition = 'top' }: FeltBackgroundProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            {...HIGHLIGHT_CIRCLES[highlightPosition]}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={FIXED_COLORS.cardStock} stopOpacity={0.1} />
            <Stop offset={1} stopColor={FIXED_COLORS.cardStock} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
