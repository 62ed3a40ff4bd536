import type { ReactElement } from 'react';

import { Text } from './primitives';
import { useAnnouncement } from './use-screen-reader';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="sectionLabel" fontSize={12} color="negative" paddingLeft="xs">
      {message}
    </Text>
  );
}
