import { atom, type Getter } from 'jotai';

import { type GameListItem, selectGameList } from '@/database/game-list-queries';
import { MAX_ACTIVE_PLAYER_COUNT } from '@/domain/limits';
import type { Player, PlayerId } from '@/domain/player';
import { createPlayerLookup, type PlayerWithInitials } from '@/domain/player-initials';
import { getLeaderIds } from '@/domain/ranking';
import type { SeatState } from '@/domain/seating';
import { getSearchKey } from '@/domain/text';

import { databaseAtom } from './dependencies';
import { lastGameWriteAtom } from './games';
import { playerByIdAtom, playersAtom } from './players';

/** Carries its own profiles: Home keeps it while hidden, when a profile can be merged away. */
export interface GameOverview extends GameListItem {
  players: (PlayerWithInitials & { state: SeatState; total: number; isLeader: boolean })[];
}

export const GAME_PAGE_SIZE = 15;

const gameLimitAtom = atom(GAME_PAGE_SIZE);
const searchTextAtom = atom('');

function createGameOverview(
  game: GameListItem,
  profileById: Record<PlayerId, Player>,
): GameOverview {
  const getPlayer = createPlayerLookup(game.seats, profileById);
  const leaderIds = getLeaderIds(game.seats, game.roundCount);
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
    set(gameLimitAtom, limit + GAME_PAGE_SIZE);
  }
});

/** The players who were still at the table of the newest game, in seat order. */
export const lastTablePlayersAtom = atom((get): Player[] => {
  const players = readGameOverviews(get, '', 1).flatMap((game) => game.players);
  const remainingPlayers = players.filter(
    ({ state, archived }) => state !== 'removed' && !archived,
  );
  return remainingPlayers.length > MAX_ACTIVE_PLAYER_COUNT
    ? remainingPlayers.filter(({ state }) => state === 'active')
    : remainingPlayers;
});
