import type { ReactElement } from 'react';

import { Box } from '@/components/primitives';
import { ProgressBar } from '@/components/progress-bar';
import { TOTAL_CARD_POINTS } from '@/domain/deck';

const MARKER_WIDTH = 7;

interface PointsGaugeProps {
  takerPoints: number | null;
  threshold: number | null;
}

export function PointsGauge({ takerPoints, threshold }: PointsGaugeProps): ReactElement {
  const points = takerPoints ?? 0;
  return (
    <Box justifyContent="center">
      <ProgressBar
        ratio={points / TOTAL_CARD_POINTS}
        color={threshold !== null && points < threshold ? 'negative' : 'accent'}
      />
      {threshold !== null && (
        <Box
          position="absolute"
          left={`${(threshold / TOTAL_CARD_POINTS) * 100}%`}
          width={MARKER_WIDTH}
          height={20}
          borderWidth={2}
          borderColor="background"
          borderRadius="badge"
          backgroundColor="cardTrim"
          style={{ marginLeft: -MARKER_WIDTH / 2 }}
        />
      )}
    </Box>
  );
}
