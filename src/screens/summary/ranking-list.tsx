import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { RowGroup } from '@/components/card';
import { Box, Text } from '@/components/primitives';
import { ScoreText } from '@/components/score-text';
import { formatScore } from '@/i18n/formatters';

import type { RankingProps } from './podium';

export function RankingList({ ranking, getPlayer, isImage }: RankingProps): ReactElement | null {
  const { t } = useTranslation();
  if (ranking.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {ranking.map(({ playerId, rank, total }) => {
        const player = getPlayer(playerId);
        const rankText = t('common.rank', { count: rank, ordinal: true });
        return (
          <Box
            key={playerId}
            accessible
            role="group"
            aria-label={`${rankText}, ${player.name}, ${formatScore(total)}`}
            flexDirection="row"
            alignItems="center"
            gap="m"
            paddingHorizontal="l"
            paddingVertical="s"
          >
            <Box minWidth={26}>
              <Text variant="caption" allowFontScaling={!isImage}>
                {rankText}
              </Text>
            </Box>
            <Avatar player={player} size={28} isLeader={rank === 1} />
            <Box flex={1}>
              <Text variant="bodyStrong" fontSize={15} allowFontScaling={!isImage}>
                {player.name}
              </Text>
            </Box>
            <ScoreText score={total} fontSize={19} allowFontScaling={!isImage} />
          </Box>
        );
      })}
    </RowGroup>
  );
}
