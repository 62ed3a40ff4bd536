import type { ReactElement } from 'react';

import { Box, Text } from './primitives';
import { Spinner } from './spinner';

export function LoadingState({ message }: { message: string }): ReactElement {
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" gap="m">
      <Spinner />
      <Text role="status" variant="paragraph">
        {message}
      </Text>
    </Box>
  );
}
