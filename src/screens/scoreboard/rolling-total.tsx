import { type ReactElement, useState } from 'react';

import { Entrance } from '@/components/entrance';
import { Text } from '@/components/primitives';
import { formatScore } from '@/i18n/formatters';
import type { ThemeColor } from '@/theme/theme';

const ROLL_DISTANCE = 8;

interface RollingTotalProps {
  total: number;
  fontSize: number;
  color: ThemeColor;
}

/** Rolls up after a gain and down after a loss. Every frame shows the stored total. */
export function RollingTotal({ total, fontSize, color }: RollingTotalProps): ReactElement {
  const [lastChange, setLastChange] = useState({ total, direction: 0 });
  if (total !== lastChange.total) {
    setLastChange({ total, direction: Math.sign(total - lastChange.total) });
  }
  return (
    <Entrance replayKey={total} fromOffsetY={lastChange.direction * ROLL_DISTANCE} durationMs={450}>
      <Text variant="score" fontSize={fontSize} color={color} allowFontScaling={false}>
        {formatScore(total)}
      </Text>
    </Entrance>
  );
}
