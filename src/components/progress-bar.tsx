import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';

import type { ThemeColor } from '@/theme/theme';

import { Box } from './primitives';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  ratio: number;
  color?: ThemeColor;
  trackColor?: ThemeColor;
  height?: number;
}

/** Decorative: the figure that it illustrates is always shown as text too. */
export function ProgressBar({
  ratio,
  color = 'accent',
  trackColor = 'surfaceVariant',
  height = 8,
}: ProgressBarProps): ReactElement {
  return (
    <Box height={height} borderRadius="full" backgroundColor={trackColor} overflow="hidden">
      <Box
        height={height}
        width={`${clamp(ratio, 0, 1) * 100}%`}
        borderRadius="full"
        backgroundColor={color}
      />
    </Box>
  );
}
