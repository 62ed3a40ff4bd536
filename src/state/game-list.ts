import { atom, type Getter } from 'jotai';

import { type GameListItem, selectGameList } from '@/database/game-list-queries';
import type { Player, PlayerId } from '@/domain/player';
import { type PlayerWithInitials } from '@/domain/player-initials';
import { createPlayerLookup } from '@/domain/player-lookup';
import { getLeaderIds } from '@/domain/ranking';
import { getRemainingPlayerIds, type SeatState } from '@/domain/seating';
import { getSearchKey } from '@/domain/text';

import { databaseAtom } from './dependencies';
import { lastGameWriteAtom } from './games';
import { playerByIdAtom, playersAtom } from './players';

/** Carries its own profiles: Home keeps it while hidden, when a merge can delete one. */
export interface GameOverview extends GameListItem {
  players: (PlayerWithInitials & { state: SeatState; total: number; isLeader: boolean })[];
}

const GAME_PAGE_SIZE = 15;

const gameLimitAtom = atom(GAME_PAGE_SIZE);
const searchTextAtom = atom('');

function createGameOverview(
  game: GameListItem,
  profileById: Record<PlayerId, Player>,
): GameOverview {
  const getPlayer = createPlayerLookup(game.seats, profileById);
  const leaderIds = getLeaderIds(game.seats, game.roundCount + game.penaltyCount);
  const players = game.seats.map(({ playerId, state, total }) => ({
    ...getPlayer(playerId),
    state,
    total,
    isLeader: leaderIds.includes(playerId),
  }));
  return { ...game, players };
}

function readGameOverviews(get: Getter, searchKey: string, limit: number): GameOverview[] {
  get(lastGameWriteAtom);
  const matchingPlayers = get(playersAtom).filter(({ name }) =>
    getSearchKey(name).includes(searchKey),
  );
  const filter = {
    titleSearchKey: searchKey,
    playerIds: matchingPlayers.map(({ id }) => id),
    limit,
  };
  return selectGameList(get(databaseAtom), filter).map((game) =>
    createGameOverview(game, get(playerByIdAtom)),
  );
}

export const gameSearchAtom = atom(
  (get) => get(searchTextAtom),
  (_get, set, searchText: string): void => {
    set(searchTextAtom, searchText);
    set(gameLimitAtom, GAME_PAGE_SIZE);
  },
);

/** The loaded pages of the games that match the search text, newest first. */
export const gameListAtom = atom((get) => {
  const searchText = get(searchTextAtom);
  return {
    games: readGameOverviews(get, getSearchKey(searchText), get(gameLimitAtom)),
    isFiltered: searchText !== '',
  };
});

export const loadNextGamePageAtom = atom(null, (get, set): void => {
  const limit = get(gameLimitAtom);
  if (get(gameListAtom).games.length === limit) {
    // The query starts again from the first game, so doubling keeps the total work linear.
    set(gameLimitAtom, 2 * limit);
  }
});

/** The players who were still at the table of the newest game, in seat order. */
export const latestGamePlayersAtom = atom((get): Player[] => {
  const { players = [], seats = [] } = readGameOverviews(get, '', 1)[0] ?? {};
  const remainingPlayerIds = getRemainingPlayerIds(seats);
  return players.filter(({ id, archived }) => remainingPlayerIds.includes(id) && !archived);
});
