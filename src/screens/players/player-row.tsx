import { useSetAtom } from 'jotai';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { IconButton } from '@/components/icon-button';
import { ButtonRow } from '@/components/list-row';
import { Box } from '@/components/primitives';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import type { PlayerWithInitials } from '@/domain/player-initials';
import { DEFAULT_STATISTICS_SELECTION, statisticsSelectionAtom } from '@/state/statistics';

interface PlayerRowProps {
  player: PlayerWithInitials;
  gameCount: number;
  onOpenMenu: () => void;
}

export function PlayerRow({ player, gameCount, onOpenMenu }: PlayerRowProps): ReactElement {
  const { t } = useTranslation();
  const { navigateToRoute } = useScreenNavigation();
  const updateStatisticsSelection = useSetAtom(statisticsSelectionAtom);
  const openStatistics = (): void => {
    updateStatisticsSelection({ ...DEFAULT_STATISTICS_SELECTION, playerId: player.id });
    navigateToRoute('/stats');
  };
  return (
    <Box flexDirection="row" alignItems="center" paddingRight="xs" paddingVertical="xxs">
      <Box flex={1}>
        <ButtonRow
          title={player.name}
          subtitle={
            gameCount === 0 ? t('players.noGames') : t('common.gameCount', { count: gameCount })
          }
          leading={
            <Avatar player={player} size={40} status={player.archived ? 'dead' : 'active'} />
          }
          hasStrongTitle
          hasChevron={false}
          onPress={gameCount === 0 ? onOpenMenu : openStatistics}
        />
      </Box>
      <IconButton
        icon={Ellipsis}
        color="textMuted"
        label={t('players.playerActions', { name: player.name })}
        onPress={onOpenMenu}
      />
    </Box>
  );
}
