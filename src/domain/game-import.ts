import type { Game } from './game';
import type { GameMatch } from './game-comparison';
import { getOriginalGameId } from './game-transfer';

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

/** `incomingGame` under the identity of the local game. */
export function replaceLocalGame({ localGame }: GameMatch, incomingGame: Game): Game {
  return { ...incomingGame, id: localGame.id, sourceGameId: localGame.sourceGameId };
}

/** For a CSV, which lacks bonuses, rules and seat states: only the differing rounds are taken. */
export function replaceDifferingRounds(
  { localGame, commonRoundCount }: GameMatch,
  incomingGame: Game,
): Game {
  const keptRounds = localGame.rounds.slice(0, commonRoundCount);
  const { createdAt } = keptRounds.at(-1) ?? localGame;
  const addedRounds = incomingGame.rounds
    .slice(commonRoundCount)
    .map((round) => ({ ...round, createdAt }));
  return { ...localGame, rounds: [...keptRounds, ...addedRounds] };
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
