import type { ReactElement } from 'react';

import { Box, Text } from './primitives';
import { type Tone, TONE_COLORS } from './tone';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <Box
      paddingHorizontal="s"
      paddingVertical="xs"
      borderRadius="badge"
      backgroundColor={background}
    >
      <Text variant="smallStrong" color={foreground} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Box>
  );
}
