import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Box, Text } from '@/components/primitives';
import { ProgressBar } from '@/components/progress-bar';
import type { Game } from '@/domain/game';
import { tallyContracts } from '@/domain/game-summary';
import type { GetPlayer } from '@/domain/player-lookup';

export function ContractsCard({
  game,
  getPlayer,
}: {
  game: Game;
  getPlayer: GetPlayer;
}): ReactElement | null {
  const { t } = useTranslation();
  const tallies = tallyContracts(game);
  const totalWonCount = sumBy(tallies, ({ wonCount }) => wonCount);
  const totalLostCount = sumBy(tallies, ({ lostCount }) => lostCount);
  if (totalWonCount + totalLostCount === 0) {
    return null;
  }
  return (
    <Card>
      <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between" columnGap="s">
        <Text variant="label" color="positive">
          {t('summary.wonCount', { count: totalWonCount })}
        </Text>
        <Text variant="label" color="negative">
          {t('summary.lostCount', { count: totalLostCount })}
        </Text>
      </Box>
      <ProgressBar
        ratio={totalWonCount / (totalWonCount + totalLostCount)}
        color="positive"
        trackColor="negative"
      />
      {tallies.map(({ playerId, wonCount, lostCount }) => {
        const player = getPlayer(playerId);
        const tallyText =
          wonCount + lostCount === 0
            ? t('summary.neverTook')
            : `${t('summary.playerWonCount', { count: wonCount })} · ${t('summary.lostCount', { count: lostCount })}`;
        return (
          <Box
            key={playerId}
            accessible
            role="group"
            aria-label={`${player.name}, ${tallyText}`}
            flexDirection="row"
            alignItems="center"
            gap="s"
            marginTop="xs"
          >
            <Avatar player={player} size={26} />
            <Box
              flex={1}
              flexDirection="row"
              flexWrap="wrap"
              justifyContent="space-between"
              columnGap="s"
            >
              <Text fontSize={14}>{player.name}</Text>
              <Text variant="caption">{tallyText}</Text>
            </Box>
          </Box>
        );
      })}
    </Card>
  );
}
