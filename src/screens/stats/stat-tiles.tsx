import type { ReactElement } from 'react';

import { CARD_PROPS } from '@/components/card';
import { fitFontSize } from '@/components/font-fitting';
import { Box, FITTED_TEXT_PROPS, Text } from '@/components/primitives';
import { useContentWidth } from '@/components/use-content-width';
import { SPACING } from '@/theme/theme';

export function StatTiles({ tiles }: { tiles: { value: string; label: string }[] }): ReactElement {
  const textWidth = (useContentWidth() - 2 * SPACING.l) / tiles.length - SPACING.s - 2 * SPACING.m;
  const valueFontSize = fitFontSize(
    tiles.map(({ value }) => value),
    textWidth,
    { min: 14, max: 30 },
  );
  const labelFontSize = fitFontSize(
    tiles.map(({ label }) => label),
    textWidth + SPACING.s,
    { min: 11, max: 13 },
  );
  return (
    <Box flexDirection="row" gap="s">
      {tiles.map(({ value, label }) => (
        <Box
          key={label}
          {...CARD_PROPS}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          flex={1}
          padding="m"
          paddingRight="xs"
        >
          <Text variant="score" fontSize={valueFontSize} {...FITTED_TEXT_PROPS}>
            {value}
          </Text>
          <Text variant="caption" fontSize={labelFontSize} {...FITTED_TEXT_PROPS}>
            {label}
          </Text>
        </Box>
      ))}
    </Box>
  );
}
