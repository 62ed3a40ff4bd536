import type { ReactElement } from 'react';

import { formatScore } from '@/i18n/formatters';
import type { ThemeColor } from '@/theme/theme';

import { FITTED_TEXT_PROPS, Text } from './primitives';
import { getScoreTone, TONE_COLORS } from './tone';

interface ScoreTextProps {
  score: number;
  fontSize?: number;
  /** Defaults to the colour of the score's sign. */
  color?: ThemeColor;
  allowFontScaling?: boolean;
}

export function ScoreText({
  score,
  fontSize = 20,
  color,
  allowFontScaling,
}: ScoreTextProps): ReactElement {
  return (
    <Text
      variant="score"
      fontSize={fontSize}
      color={color ?? TONE_COLORS[getScoreTone(score)].foreground}
      {...FITTED_TEXT_PROPS}
      allowFontScaling={allowFontScaling}
      style={{ flexShrink: 0 }}
    >
      {formatScore(score)}
    </Text>
  );
}
