import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './icon-button';
import { Box, CONTENT_WIDTH_STYLE, Text } from './primitives';
import { useScreenNavigation } from './use-screen-navigation';

interface ScreenHeaderProps {
  /** A string is shown as the screen's heading. */
  title?: ReactNode;
  navigationKind?: 'back' | 'close';
  /** Defaults to leaving the screen. */
  onNavigate?: () => void;
  isOnFelt?: boolean;
  /** Trailing actions. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  navigationKind = 'back',
  onNavigate,
  isOnFelt,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useScreenNavigation();
  const color = isOnFelt ? 'onHeader' : 'text';
  return (
    <Box
      minHeight={52}
      flexDirection="row"
      alignItems="center"
      paddingHorizontal="optionGap"
      style={CONTENT_WIDTH_STYLE}
    >
      <IconButton
        icon={navigationKind === 'back' ? ChevronLeft : X}
        label={t(`common.${navigationKind}`)}
        color={color}
        onPress={onNavigate ?? goBack}
      />
      <Box flex={1} paddingHorizontal="xs">
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant="heading"
            color={color}
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </Box>
      {children}
    </Box>
  );
}

export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Box
      minHeight={60}
      flexDirection="row"
      alignItems="center"
      justifyContent="space-between"
      gap="m"
      paddingHorizontal="l"
      style={CONTENT_WIDTH_STYLE}
    >
      <Text role="heading" variant="display" paddingLeft="xs" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Box flexShrink={1} flexDirection="row" gap="optionGap">
        {children}
      </Box>
    </Box>
  );
}
