import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { type ThemeColor, useAppTheme } from '@/theme/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ThemeColor;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return <Glyph aria-hidden color={colors[color]} size={size} style={{ flexShrink: 0 }} />;
}
