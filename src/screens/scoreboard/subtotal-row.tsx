import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box, TABULAR_STYLE, Text } from '@/components/primitives';
import { formatScore, useFormatters } from '@/i18n/formatters';

import { getCellFontSize } from './score-cell';
import type { RowScores } from './scoreboard-rows';
import type { ScoreboardGrid } from './use-scoreboard-grid';

interface SubtotalRowProps {
  timestamp: number;
  scores: RowScores;
  grid: ScoreboardGrid;
}

export function SubtotalRow({ timestamp, scores, grid }: SubtotalRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { columnSeats, getPlayer, layout } = grid;
  const title = `${t('scoreboard.subtotal')} · ${formatDate(timestamp, 'weekdayDate')}`;
  const cells = columnSeats.map(({ playerId }) => ({
    ...getPlayer(playerId),
    score: formatScore(scores[playerId] ?? 0),
  }));
  const fontSize = getCellFontSize(scores, layout);
  return (
    <Box
      accessible
      role="group"
      aria-label={[title, ...cells.map(({ name, score }) => `${name} ${score}`)].join(', ')}
      height={layout.rowHeight}
      justifyContent="center"
      backgroundColor="surfaceVariant"
    >
      <Text
        variant="small"
        fontSize={11 * layout.textScale}
        paddingLeft="s"
        allowFontScaling={false}
      >
        {title}
      </Text>
      <Box flexDirection="row" style={{ paddingLeft: layout.labelWidth }}>
        {cells.map(({ id, score }) => (
          <Text
            key={id}
            variant="label"
            fontSize={fontSize}
            textAlign="center"
            allowFontScaling={false}
            style={[TABULAR_STYLE, { width: layout.columnWidth }]}
          >
            {score}
          </Text>
        ))}
      </Box>
    </Box>
  );
}
