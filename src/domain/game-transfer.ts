import type { Game, GameId } from './game';
import type { Player, PlayerId } from './player';
import type { Settings } from './settings';

/** A player as a code or a file describes them. Without a profile id, `id` is a placeholder. */
export interface IncomingPlayer extends Partial<Player> {
  id: PlayerId;
  name: string;
}

/** A decoded game. `game.id` is its original id, and its player ids are those of `players`. */
export interface GameTransfer {
  game: Game;
  players: IncomingPlayer[];
}

export interface Backup {
  createdAt: number;
  settings: Settings;
  players: Player[];
  games: Game[];
}

/** The id that identifies a game on every phone. */
export function getOriginalGameId(game: Pick<Game, 'id' | 'sourceGameId'>): GameId {
  return game.sourceGameId ?? game.id;
}

export function createPlaceholderPlayerId(seatIndex: number): PlayerId {
  return `seat-${seatIndex}`;
}

export function isPlaceholderPlayerId(playerId: PlayerId): boolean {
  return /^seat-\d+$/.test(playerId);
}
