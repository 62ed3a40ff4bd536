import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { type DisplayableError, getErrorMessage } from '@/i18n/error-message';

import { playErrorHaptic } from './haptics';
import { Icon } from './icon';
import { Box, Text } from './primitives';
import { type Tone, TONE_COLORS } from './tone';
import { useAnnouncement } from './use-screen-reader';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Banner({ message, tone = 'highlight', icon = Info }: BannerProps): ReactElement {
  const { background, foreground } = TONE_COLORS[tone];
  useAnnouncement(message);
  return (
    <Box
      accessible
      role={tone === 'negative' ? 'alert' : 'status'}
      flexDirection="row"
      alignItems="center"
      gap="s"
      padding="m"
      borderRadius="option"
      backgroundColor={background}
    >
      <Icon icon={icon} color={foreground} size={18} />
      <Box flex={1}>
        <Text variant="sectionLabel" color={foreground} maxFontSizeMultiplier={1.6}>
          {message}
        </Text>
      </Box>
    </Box>
  );
}

/** Renders nothing while `error` is `null`. */
export function ErrorBanner({
  error,
  icon = CircleAlert,
}: {
  error: DisplayableError | null;
  icon?: LucideIcon;
}): ReactElement | null {
  const { t } = useTranslation();
  useEffect(() => {
    if (error) {
      playErrorHaptic();
    }
  }, [error]);
  return error && <Banner tone="negative" icon={icon} message={getErrorMessage(t, error)} />;
}
