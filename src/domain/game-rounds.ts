import { type Game, getCurrentRevisionId, getNextLineup } from './game';
import { dropUnusedRemovedSeats } from './game-seats';
import { MAX_ROUND_COUNT } from './limits';
import type { PlayerId } from './player';
import { resetsPousse } from './pousse';
import { createFailure, createSuccess, type Result } from './result';
import {
  getParticipantIds,
  hasValidDealtPlayerCount,
  type Lineup,
  type Round,
  type RoundId,
  type RoundInput,
  type RoundMetadata,
} from './round';
import { isPlayedRound } from './round-numbering';
import { scoreRound } from './round-scoring';
import { type InvalidRoundError, validateRoundInput } from './round-validation';
import {
  createActiveSeats,
  createLineup,
  getNextDealerId,
  getSeatedPlayerIds,
  resolveActiveDealerId,
} from './seating';

export type RoundError =
  InvalidRoundError | { kind: 'roundNotFound' } | { kind: 'tooManyRounds'; limit: number };

type IdentifiedRoundInput = RoundInput & Pick<RoundMetadata, 'id' | 'createdAt'>;

/** Rescores the first contract at or after `startIndex` if its Pousse multiplier has changed. */
function rederiveNextPousse(game: Game, startIndex: number): Game {
  const roundIndex = game.rounds.findIndex(
    (round, index) => index >= startIndex && resetsPousse(round),
  );
  const round = game.rounds[roundIndex];
  if (!round) {
    return game;
  }
  const rescoredRound = scoreRound(round, roundIndex, game);
  return rescoredRound.pousseMultiplier === round.pousseMultiplier
    ? game
    : { ...game, rounds: game.rounds.map((other) => (other === round ? rescoredRound : other)) };
}

/** Validates `input`, scores it with the current rules, and splices it in at `roundIndex`. */
function spliceRound(
  game: Game,
  roundIndex: number,
  deleteCount: 0 | 1,
  input: IdentifiedRoundInput,
): Result<Game, RoundError> {
  if (game.rounds.length - deleteCount >= MAX_ROUND_COUNT) {
    return createFailure({ kind: 'tooManyRounds', limit: MAX_ROUND_COUNT });
  }
  const validation = validateRoundInput(input, getSeatedPlayerIds(game.seats));
  if (!validation.ok) {
    return validation;
  }
  const round = scoreRound(
    { ...input, ruleSetRevisionId: getCurrentRevisionId(game) },
    roundIndex,
    game,
  );
  const rounds = [...game.rounds];
  rounds.splice(roundIndex, deleteCount, round);
  return createSuccess(rederiveNextPousse({ ...game, rounds }, roundIndex + 1));
}

export function findRound(
  game: Game,
  roundId: RoundId,
): { round: Round; roundIndex: number } | null {
  const roundIndex = game.rounds.findIndex((round) => round.id === roundId);
  const round = game.rounds[roundIndex];
  return round ? { round, roundIndex } : null;
}

/** The deal moves to the seat after the round's dealer, except after a penalty. */
export function appendRound(game: Game, input: IdentifiedRoundInput): Result<Game, RoundError> {
  const result = spliceRound(game, game.rounds.length, 0, input);
  if (!result.ok || input.kind === 'penalty') {
    return result;
  }
  const dealerPlayerId = getNextDealerId(game.seats, input.dealerPlayerId ?? game.dealerPlayerId);
  return createSuccess({ ...result.value, dealerPlayerId });
}

/** The inserted round takes the timestamp of `followingRoundId`. The current dealer is unchanged. */
export function insertRound(
  game: Game,
  followingRoundId: RoundId,
  input: RoundInput & Pick<RoundMetadata, 'id'>,
): Result<Game, RoundError> {
  const match = findRound(game, followingRoundId);
  if (!match) {
    return createFailure({ kind: 'roundNotFound' });
  }
  return spliceRound(game, match.roundIndex, 0, { ...input, createdAt: match.round.createdAt });
}

/** The round keeps its id and timestamp. The current dealer is unchanged. */
export function replaceRound(
  game: Game,
  roundId: RoundId,
  input: RoundInput,
): Result<Game, RoundError> {
  const match = findRound(game, roundId);
  if (!match) {
    return createFailure({ kind: 'roundNotFound' });
  }
  return spliceRound(game, match.roundIndex, 1, {
    ...input,
    id: roundId,
    createdAt: match.round.createdAt,
  });
}

/** Deleting the last played round returns the deal to its dealer, or to the next active seat. */
export function deleteRound(game: Game, roundId: RoundId): Result<Game, RoundError> {
  const match = findRound(game, roundId);
  if (!match) {
    return createFailure({ kind: 'roundNotFound' });
  }
  const { round, roundIndex } = match;
  const dealerPlayerId =
    round === game.rounds.findLast(isPlayedRound) && round.dealerPlayerId !== null
      ? resolveActiveDealerId(game.seats, round.dealerPlayerId)
      : game.dealerPlayerId;
  const rounds = game.rounds.filter((other) => other !== round);
  return createSuccess(
    dropUnusedRemovedSeats(rederiveNextPousse({ ...game, dealerPlayerId, rounds }, roundIndex)),
  );
}

/** The contract at or after `startIndex` of `gameAfter` whose Pousse multiplier was derived again. */
export function findRescoredRound(
  gameBefore: Game,
  gameAfter: Game,
  startIndex: number,
): Round | undefined {
  const roundsBefore = new Set(gameBefore.rounds);
  return gameAfter.rounds.slice(startIndex).find((round) => !roundsBefore.has(round));
}

/** The dealt and dead players of `lineup`, in the game's current seat order. */
export function getOrderedParticipantIds(
  game: Game,
  lineup: Pick<Lineup, 'dealtPlayerIds' | 'deadPlayerIds'>,
): PlayerId[] {
  const participantIds = getParticipantIds(lineup);
  return getSeatedPlayerIds(game.seats).filter((playerId) => participantIds.includes(playerId));
}

/**
 * The default lineup of a round inserted at `roundIndex`: the players of the round now at that
 * index, with the dealer who follows the preceding round's.
 */
export function getInsertionLineup(game: Game, roundIndex: number): Lineup {
  const followingRound = game.rounds[roundIndex];
  // An imported round can have no dealer, and any number of dealt players.
  if (!followingRound?.dealerPlayerId || !hasValidDealtPlayerCount(followingRound)) {
    return getNextLineup(game);
  }
  const participantIds = getOrderedParticipantIds(game, followingRound);
  const previousDealerId = game.rounds
    .slice(0, roundIndex)
    .findLast((round) => round.kind !== 'penalty')?.dealerPlayerId;
  const dealerPlayerId =
    previousDealerId && participantIds.includes(previousDealerId)
      ? getNextDealerId(createActiveSeats(participantIds), previousDealerId)
      : followingRound.dealerPlayerId;
  return createLineup(participantIds, dealerPlayerId, followingRound.dealtPlayerIds.length);
}
