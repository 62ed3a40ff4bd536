import type { ReactElement } from 'react';

import { Box, Text } from './primitives';

export function TitleBlock({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  return (
    <Box alignItems="center" paddingVertical="xs">
      <Text role="heading" variant="title" textAlign="center" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <Text variant="paragraph" textAlign="center">
        {subtitle}
      </Text>
    </Box>
  );
}
