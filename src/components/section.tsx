import type { ReactElement, ReactNode } from 'react';

import { Box, Text } from './primitives';

interface SectionProps {
  title: string;
  /** Removes the spacing that separates sections, for forms that must fit one screen. */
  isDense?: boolean;
  children?: ReactNode;
}

export function Section({ title, isDense = false, children }: SectionProps): ReactElement {
  return (
    <Box marginTop={isDense ? 'none' : 'xs'}>
      <Text
        role="heading"
        variant="sectionLabel"
        fontSize={isDense ? 12 : 13}
        paddingLeft="xs"
        marginBottom={isDense ? 'xs' : 's'}
      >
        {title}
      </Text>
      <Box gap="s">{children}</Box>
    </Box>
  );
}
