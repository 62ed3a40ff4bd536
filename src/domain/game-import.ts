import { compact, unionBy } from 'es-toolkit/array';

import type { Game } from './game';
import { type GameMatch, haveEqualDeltas } from './game-comparison';
import { dropUnusedRemovedSeats } from './game-seats';
import { getOriginalGameId } from './game-transfer';
import type { PlayerId } from './player';
import type { Round, RoundId } from './round';
import { isPlayedRound } from './round-numbering';
import { scoreRound } from './round-scoring';
import { getNextDealerId, type Seat } from './seating';

export const CONFLICT_RESOLUTIONS = ['keepLocal', 'replace', 'keepBoth'] as const;
export type ConflictResolution = (typeof CONFLICT_RESOLUTIONS)[number];

/** Decoded rounds have placeholder ids. */
export function assignRoundIds(game: Game, createId: () => string): Game {
  return { ...game, rounds: game.rounds.map((round) => ({ ...round, id: createId() })) };
}

/** A new local game that remembers the original id of `game`. */
export function copyGame(game: Game, id: Game['id']): Game {
  return { ...game, id, sourceGameId: getOriginalGameId(game) };
}

/** `incomingGame` under the id of the local game. */
export function replaceLocalGame(localGame: Game, incomingGame: Game): Game {
  const { id } = localGame;
  const originalId = getOriginalGameId(incomingGame);
  const sourceGameId = originalId === id ? localGame.sourceGameId : originalId;
  return { ...incomingGame, id, sourceGameId, title: incomingGame.title ?? localGame.title };
}

/** The deal follows the last played round when the count has changed and it names its dealer. */
function findDealerAfterImport(localGame: Game, rounds: Round[]): PlayerId {
  const lastDealerId = rounds.findLast(isPlayedRound)?.dealerPlayerId;
  return lastDealerId && rounds.length !== localGame.rounds.length
    ? getNextDealerId(localGame.seats, lastDealerId)
    : localGame.dealerPlayerId;
}

/** For a CSV, which lacks bonuses, rules and seat states: only the differing rounds are taken. */
export function replaceDifferingRounds(localGame: Game, incomingGame: Game): Game {
  const rounds: Round[] = [];
  const keptRoundIds = new Set<RoundId | undefined>();
  const endOffset = localGame.rounds.length - incomingGame.rounds.length;
  for (const [roundIndex, incomingRound] of incomingGame.rounds.entries()) {
    const localRound = localGame.rounds[roundIndex];
    // The second candidate aligns the rounds that follow an inserted or deleted row. Rescoring is
    // needed because replacing an earlier all-passed round changes a Pousse multiplier.
    const keptRound = compact([localRound, localGame.rounds[roundIndex + endOffset]])
      .filter(({ id }) => !keptRoundIds.has(id))
      .map((round) => scoreRound(round, roundIndex, { ...localGame, rounds }))
      .find((round) => haveEqualDeltas(round, incomingRound));
    const { createdAt } = localRound ?? rounds.at(-1) ?? localGame;
    rounds.push(keptRound ?? { ...incomingRound, createdAt });
    keptRoundIds.add(keptRound?.id);
  }
  // New seats are paused, so that the game cannot exceed MAX_ACTIVE_PLAYER_COUNT.
  const pausedSeats = incomingGame.seats.map((seat): Seat => ({ ...seat, state: 'paused' }));
  const game = {
    ...localGame,
    seats: unionBy(localGame.seats, pausedSeats, (seat) => seat.playerId),
  };
  return dropUnusedRemovedSeats({
    ...game,
    dealerPlayerId: findDealerAfterImport(game, rounds),
    rounds,
  });
}

export type ImportAction =
  { kind: 'insert' } | { kind: 'skip'; match: GameMatch } | { kind: 'overwrite'; match: GameMatch };

/** `resolution` is the user's answer, which only a `different` match needs. */
export function resolveImportAction(
  match: GameMatch | null,
  resolution: ConflictResolution,
): ImportAction {
  if (!match) {
    return { kind: 'insert' };
  }
  if (match.relation !== 'different') {
    return { kind: match.relation === 'identical' ? 'skip' : 'overwrite', match };
  }
  return resolution === 'keepBoth'
    ? { kind: 'insert' }
    : { kind: resolution === 'replace' ? 'overwrite' : 'skip', match };
}
