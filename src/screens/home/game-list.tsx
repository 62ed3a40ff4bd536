import { isSameMonth } from 'date-fns/isSameMonth';
import { useSetAtom } from 'jotai';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { RowGroupCell } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Box } from '@/components/primitives';
import { SCREEN_CONTENT_STYLE } from '@/components/scroll-content';
import { Section } from '@/components/section';
import { capitalizeFirstLetter, useFormatters } from '@/i18n/formatters';
import { type GameOverview, loadNextGamePageAtom } from '@/state/game-list';

import { CurrentGameCard } from './current-game-card';
import { GameMenu } from './game-menu';
import { GameRow } from './game-row';
import { GameSearchField } from './game-search-field';

const MIN_SEARCHABLE_GAME_COUNT = 8;

function areInSameMonth(game: GameOverview, otherGame: GameOverview | undefined): boolean {
  return otherGame !== undefined && isSameMonth(game.createdAt, otherGame.createdAt);
}

export function GameList({
  games,
  isFiltered,
}: {
  games: GameOverview[];
  isFiltered: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const loadNextPage = useSetAtom(loadNextGamePageAtom);
  const [menuGame, setMenuGame] = useState<GameOverview | null>(null);
  const currentGame = !isFiltered && games[0]?.status === 'inProgress' ? games[0] : null;
  const listedGames = currentGame ? games.slice(1) : games;

  const renderGame = ({
    item: game,
    index,
  }: {
    item: GameOverview;
    index: number;
  }): ReactElement => {
    const startsMonth = !areInSameMonth(game, listedGames[index - 1]);
    return (
      <Box paddingTop={startsMonth ? 'm' : 'none'}>
        {startsMonth && (
          <Section title={capitalizeFirstLetter(formatDate(game.createdAt, 'month'))} />
        )}
        <RowGroupCell isFirst={startsMonth} isLast={!areInSameMonth(game, listedGames[index + 1])}>
          <GameRow game={game} onOpenMenu={setMenuGame} />
        </RowGroupCell>
      </Box>
    );
  };

  return (
    <>
      <FlatList
        data={listedGames}
        renderItem={renderGame}
        onEndReached={loadNextPage}
        initialNumToRender={8}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponent={
          <Box gap="m">
            {(isFiltered || games.length >= MIN_SEARCHABLE_GAME_COUNT) && <GameSearchField />}
            {currentGame && <CurrentGameCard game={currentGame} onOpenMenu={setMenuGame} />}
            {games.length === 0 && (
              <EmptyState
                icon={Search}
                title={t('home.noMatchTitle')}
                message={t('home.noMatchMessage')}
              />
            )}
          </Box>
        }
      />
      {menuGame && <GameMenu game={menuGame} onClose={() => setMenuGame(null)} />}
    </>
  );
}
