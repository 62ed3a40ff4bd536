import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ThemeColor, useAppTheme } from '@/theme/theme';

export function Spinner({ color = 'accent' }: { color?: ThemeColor }): ReactElement {
  const { colors } = useAppTheme();
  return <ActivityIndicator aria-hidden color={colors[color]} />;
}
