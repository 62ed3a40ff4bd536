import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';

import type { ThemeColor } from '@/theme/theme';

import { Icon } from './icon';
import { Box, Text } from './primitives';
import { Touchable } from './touchable';
import { useHasLargeText } from './use-has-large-text';
import { useSinglePress } from './use-single-press';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  value?: string;
  valueColor?: ThemeColor;
  trailing?: ReactNode;
  hasStrongTitle?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  valueColor = 'textMuted',
  trailing,
  hasStrongTitle,
  isDestructive,
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Box
      minHeight={52}
      flexDirection="row"
      alignItems="center"
      gap="m"
      paddingHorizontal="l"
      paddingVertical="s"
    >
      {icon && !hasLargeText && (
        <Box
          width={36}
          height={36}
          alignItems="center"
          justifyContent="center"
          borderRadius="option"
          backgroundColor={isDestructive ? 'negativeContainer' : 'accentContainer'}
        >
          <Icon icon={icon} color={isDestructive ? 'negative' : 'accent'} />
        </Box>
      )}
      {leading}
      <Box
        flex={1}
        flexDirection="row"
        flexWrap="wrap"
        alignItems="center"
        justifyContent="space-between"
        columnGap="s"
        rowGap="xs"
      >
        <Box flexShrink={1} gap="xxs">
          <Text
            variant={hasStrongTitle ? 'bodyStrong' : undefined}
            color={isDestructive ? 'negative' : 'text'}
          >
            {title}
          </Text>
          {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
        </Box>
        {value !== undefined && (
          <Text color={valueColor} fontSize={15}>
            {value}
          </Text>
        )}
      </Box>
      {trailing}
    </Box>
  );
}

interface ButtonRowProps extends ListRowProps {
  onPress: () => void;
  hasChevron?: boolean;
  accessibilityLabel?: string;
}

export function ButtonRow({
  onPress,
  hasChevron = true,
  accessibilityLabel,
  trailing,
  ...rowProps
}: ButtonRowProps): ReactElement {
  const handlePress = useSinglePress(onPress);
  const label = [rowProps.title, rowProps.value, rowProps.subtitle].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={accessibilityLabel ?? label} onPress={handlePress}>
      <ListRow
        {...rowProps}
        trailing={
          <>
            {trailing}
            {hasChevron && <Icon icon={ChevronRight} color="textMuted" />}
          </>
        }
      />
    </Touchable>
  );
}
