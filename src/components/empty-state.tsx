import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Icon } from './icon';
import { OudlerFan } from './oudler-fan';
import { Box, Text } from './primitives';
import { useHasLargeText } from './use-has-large-text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the oudler fan. */
  icon?: LucideIcon;
  /** Actions. */
  children?: ReactNode;
}

function Illustration({ icon }: Pick<EmptyStateProps, 'icon'>): ReactElement {
  const { height } = useWindowDimensions();
  return icon ? (
    <Box
      width={80}
      height={80}
      alignItems="center"
      justifyContent="center"
      borderRadius="full"
      backgroundColor="accentContainer"
    >
      <Icon icon={icon} color="accent" size={36} />
    </Box>
  ) : (
    <OudlerFan width={Math.min(290, height * 0.34)} />
  );
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" gap="s" padding="l">
      {!hasLargeText && <Illustration icon={icon} />}
      <Text
        role="heading"
        variant="title"
        textAlign="center"
        marginTop="l"
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="paragraph" textAlign="center">
          {message}
        </Text>
      )}
      <Box alignSelf="stretch" gap="s" marginTop="l">
        {children}
      </Box>
    </Box>
  );
}
