import { MAX_ACTIVE_PLAYER_COUNT, MIN_ACTIVE_PLAYER_COUNT } from './limits';
import type { PlayerId } from './player';
import { createFailure, createSuccess, type Result } from './result';
import type { Lineup, Round, RoundMetadata } from './round';
import type { RuleSet } from './rule-set';
import { createActiveSeats, createLineup, getActivePlayerIds, type Seat } from './seating';

export type GameId = string;

export const GAME_STATUSES = ['inProgress', 'finished'] as const;
export type GameStatus = (typeof GAME_STATUSES)[number];

export const END_CONDITION_KINDS = ['roundCount', 'targetScore'] as const;

export interface EndCondition {
  kind: (typeof END_CONDITION_KINDS)[number];
  value: number;
}

export interface GameDetails {
  title: string | null;
  endCondition: EndCondition | null;
}

/** Immutable. A transition keeps the reference of every part that it does not change. */
export interface Game extends GameDetails {
  id: GameId;
  /** The id on the phone that created the game; `null` on that phone. */
  sourceGameId: GameId | null;
  createdAt: number;
  updatedAt: number;
  status: GameStatus;
  /** The first dealer's seat index at creation. Later seating changes do not update it. */
  firstDealerSeat: number;
  /** The dealer of the next round. Always an active player. */
  dealerPlayerId: PlayerId;
  /** In dealing order. */
  seats: Seat[];
  /** Oldest first. The last one applies to new and edited rounds. */
  ruleSetRevisions: RuleSet[];
  rounds: Round[];
}

export interface GameSetup extends GameDetails {
  playerIds: PlayerId[];
  /** `null` only while `playerIds` is empty. */
  dealerPlayerId: PlayerId | null;
  rules: RuleSet;
}

export type PlayerCountError =
  { kind: 'tooFewPlayers'; limit: number } | { kind: 'tooManyPlayers'; limit: number };

export function validateActivePlayerCount(seats: Seat[]): Result<Seat[], PlayerCountError> {
  const activePlayerCount = getActivePlayerIds(seats).length;
  if (activePlayerCount < MIN_ACTIVE_PLAYER_COUNT) {
    return createFailure({ kind: 'tooFewPlayers', limit: MIN_ACTIVE_PLAYER_COUNT });
  }
  if (activePlayerCount > MAX_ACTIVE_PLAYER_COUNT) {
    return createFailure({ kind: 'tooManyPlayers', limit: MAX_ACTIVE_PLAYER_COUNT });
  }
  return createSuccess(seats);
}

export function createGame(
  setup: GameSetup,
  id: GameId,
  createdAt: number,
): Result<Game, PlayerCountError> {
  const seats = validateActivePlayerCount(createActiveSeats(setup.playerIds));
  if (!seats.ok) {
    return seats;
  }
  if (setup.dealerPlayerId === null || !setup.playerIds.includes(setup.dealerPlayerId)) {
    throw new Error(`playerIds must include dealerPlayerId=${setup.dealerPlayerId}`);
  }
  return createSuccess({
    id,
    sourceGameId: null,
    title: setup.title,
    endCondition: setup.endCondition,
    createdAt,
    updatedAt: createdAt,
    status: 'inProgress',
    firstDealerSeat: setup.playerIds.indexOf(setup.dealerPlayerId),
    dealerPlayerId: setup.dealerPlayerId,
    seats: seats.value,
    ruleSetRevisions: [setup.rules],
    rounds: [],
  });
}

export function getCurrentRevisionId(game: Pick<Game, 'ruleSetRevisions'>): number {
  return game.ruleSetRevisions.length - 1;
}

/** The rule set that scored `round`. */
export function getRoundRules(
  game: Pick<Game, 'ruleSetRevisions'>,
  { ruleSetRevisionId }: Pick<RoundMetadata, 'ruleSetRevisionId'>,
): RuleSet {
  const rules = game.ruleSetRevisions[ruleSetRevisionId];
  if (!rules) {
    throw new Error(
      `ruleSetRevisionId must be below ${game.ruleSetRevisions.length}, got ${ruleSetRevisionId}`,
    );
  }
  return rules;
}

export function getCurrentRules(game: Pick<Game, 'ruleSetRevisions'>): RuleSet {
  return getRoundRules(game, { ruleSetRevisionId: getCurrentRevisionId(game) });
}

export function getNextLineup(game: Game): Lineup {
  return createLineup(
    getActivePlayerIds(game.seats),
    game.dealerPlayerId,
    getCurrentRules(game).maxDealtPlayerCount,
  );
}
