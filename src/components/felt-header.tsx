import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII } from '@/theme/theme';

import { FeltBackground } from './felt-background';
import { Box, CONTENT_WIDTH_STYLE } from './primitives';

export const FELT_CORNERS_STYLE = {
  overflow: 'hidden',
  borderBottomLeftRadius: RADII.header,
  borderBottomRightRadius: RADII.header,
} as const;

interface FeltHeaderProps {
  isRounded?: boolean;
  children: ReactNode;
}

/** Extends under the status bar. */
export function FeltHeader({ children, isRounded = true }: FeltHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Box
      backgroundColor="header"
      style={[isRounded && FELT_CORNERS_STYLE, { paddingTop: insets.top }]}
    >
      {isRounded && <FeltBackground />}
      <View style={CONTENT_WIDTH_STYLE}>{children}</View>
    </Box>
  );
}
