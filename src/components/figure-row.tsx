import { compact } from 'es-toolkit/array';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { formatScore } from '@/i18n/formatters';

import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { Box, Text } from './primitives';
import { ScoreText } from './score-text';
import { Touchable } from './touchable';

interface FigureRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'hasStrongTitle'
> {
  /** A score is signed and coloured. */
  figure: string | { score: number };
  onPress?: () => void;
  accessibilityHint?: string;
}

/** A labelled figure, which a screen reader reads as one element. */
export function FigureRow({
  figure,
  onPress,
  accessibilityHint,
  ...rowProps
}: FigureRowProps): ReactElement {
  const isText = typeof figure === 'string';
  const label = compact([
    rowProps.title,
    isText ? figure : formatScore(figure.score),
    rowProps.subtitle,
  ]).join(', ');
  const content = (
    <ListRow
      {...rowProps}
      trailing={
        <Box flexDirection="row" alignItems="center" gap="xs">
          {isText ? (
            <Text variant="score" maxFontSizeMultiplier={1.4}>
              {figure}
            </Text>
          ) : (
            <ScoreText score={figure.score} />
          )}
          {onPress && <Icon icon={ChevronRight} color="textMuted" size={16} />}
        </Box>
      }
    />
  );
  return onPress ? (
    <Touchable aria-label={label} accessibilityHint={accessibilityHint} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <Box accessible role="group" aria-label={label}>
      {content}
    </Box>
  );
}
