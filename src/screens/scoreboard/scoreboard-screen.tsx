import { useKeepAwake } from 'expo-keep-awake';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { FeltHeader } from '@/components/felt-header';
import { IconButton } from '@/components/icon-button';
import { Box, CONTENT_WIDTH_STYLE } from '@/components/primitives';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import type { GameId } from '@/domain/game';
import { useFormatters } from '@/i18n/formatters';

import { type GameProps, GameRoute } from '../shared/game-route';
import { EmptyScoreboard } from './empty-scoreboard';
import { PlayerHeaders } from './player-headers';
import { RoundList } from './round-list';
import { ScoreboardFooter } from './scoreboard-footer';
import { ScoreboardMenu } from './scoreboard-menu';
import { useScoreboardGrid } from './use-scoreboard-grid';

interface TitleBarProps {
  gameId: GameId;
  title: string;
  onOpenMenu: () => void;
}

function TitleBar({ gameId, title, onOpenMenu }: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const { navigateToRoute } = useScreenNavigation();
  return (
    <ScreenHeader title={title} isOnFelt>
      <IconButton
        icon={ChartLine}
        label={t('summary.standings.title')}
        color="onHeader"
        onPress={() => navigateToRoute(`/game/${gameId}/standings`)}
      />
      <IconButton
        icon={Users}
        label={t('seating.manageTitle')}
        color="onHeader"
        onPress={() => navigateToRoute(`/game/${gameId}/players`)}
      />
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        color="onHeader"
        onPress={onOpenMenu}
      />
    </ScreenHeader>
  );
}

function Scoreboard({ game }: GameProps): ReactElement {
  const { formatGameName } = useFormatters();
  const grid = useScoreboardGrid(game.seats);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // Deactivation rejects on Android once the activity is destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { headerHeight, scrollsHorizontally, gridWidth } = grid.layout;
  return (
    <Screen variant="felt">
      <FeltHeader isRounded={!scrollsHorizontally}>
        <TitleBar
          gameId={game.id}
          title={formatGameName(game)}
          onOpenMenu={() => setIsMenuOpen(true)}
        />
        <Box height={headerHeight} />
      </FeltHeader>
      {/* The player headers overlap the felt, and scroll horizontally with their columns. */}
      <ScrollView
        horizontal
        scrollEnabled={scrollsHorizontally}
        bounces={false}
        style={[CONTENT_WIDTH_STYLE, { flex: 1, marginTop: -headerHeight }]}
      >
        <Box width={gridWidth}>
          <PlayerHeaders game={game} grid={grid} />
          {game.rounds.length > 0 ? (
            <RoundList game={game} grid={grid} />
          ) : (
            <EmptyScoreboard status={game.status} />
          )}
        </Box>
      </ScrollView>
      <ScoreboardFooter game={game} getPlayer={grid.getPlayer} />
      {isMenuOpen && <ScoreboardMenu game={game} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}

export function ScoreboardScreen(): ReactElement {
  return <GameRoute component={Scoreboard} />;
}
