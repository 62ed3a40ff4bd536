import { maxBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import type { Game } from './game';
import type { Round } from './round';

export interface GameMatch {
  localGame: Game;
  /** `extension`: the incoming game has every local round, followed by more. */
  relation: 'identical' | 'extension' | 'different';
  /** The number of leading rounds that are equal. */
  commonRoundCount: number;
}

type AreRoundsEqual = (first: Round, second: Round | undefined) => boolean;

/** A transfer does not preserve these fields. */
const IGNORED_FIELDS = { id: '', createdAt: 0, ruleSetRevisionId: 0 };

const haveEqualContent: AreRoundsEqual = (first, second) =>
  isEqual({ ...first, ...IGNORED_FIELDS }, { ...second, ...IGNORED_FIELDS });

/** A missing delta equals 0, since a hand-made sheet may write either for a dead player. */
const haveEqualDeltas: AreRoundsEqual = (first, second) =>
  second !== undefined &&
  [...first.dealtPlayerIds, ...second.dealtPlayerIds].every(
    (playerId) => (first.deltas[playerId] ?? 0) === (second.deltas[playerId] ?? 0),
  );

function compareGames(
  localGame: Game,
  incomingGame: Game,
  areRoundsEqual: AreRoundsEqual,
): GameMatch {
  const differenceIndex = localGame.rounds.findIndex(
    (round, index) => !areRoundsEqual(round, incomingGame.rounds[index]),
  );
  if (differenceIndex !== -1) {
    return { localGame, relation: 'different', commonRoundCount: differenceIndex };
  }
  const commonRoundCount = localGame.rounds.length;
  return {
    localGame,
    relation: incomingGame.rounds.length > commonRoundCount ? 'extension' : 'identical',
    commonRoundCount,
  };
}

function findClosestMatch(
  localGames: Game[],
  incomingGame: Game,
  areRoundsEqual: AreRoundsEqual,
): GameMatch | null {
  const matches = localGames.map((localGame) =>
    compareGames(localGame, incomingGame, areRoundsEqual),
  );
  return (
    matches.find(({ relation }) => relation === 'identical') ??
    maxBy(matches, (match) => match.commonRoundCount) ??
    null
  );
}

/** `localCopies` are the local games with the original id of `incomingGame`. */
export function matchGameCopies(localCopies: Game[], incomingGame: Game): GameMatch | null {
  return findClosestMatch(localCopies, incomingGame, haveEqualContent);
}

/** A CSV has no id. It matches a game when most rounds of the shorter one have equal deltas. */
export function matchGameByDeltas(localGames: Game[], incomingGame: Game): GameMatch | null {
  const similarGames = localGames.filter(({ rounds }) => {
    const equalRounds = rounds.filter((round, index) =>
      haveEqualDeltas(round, incomingGame.rounds[index]),
    );
    return equalRounds.length > Math.min(rounds.length, incomingGame.rounds.length) / 2;
  });
  return findClosestMatch(similarGames, incomingGame, haveEqualDeltas);
}

export interface GamePairing {
  incomingGame: Game;
  match: GameMatch | null;
}

/**
 * Pairs copies of one original game, of which each side can hold several after "keep both".
 * A local game is the match of one changed copy at most, and of none if an identical copy exists.
 */
export function pairGameCopies(localCopies: Game[], incomingCopies: Game[]): GamePairing[] {
  const pairings = incomingCopies.map((incomingGame) => ({
    incomingGame,
    match: matchGameCopies(localCopies, incomingGame),
  }));
  const pairedGames = pairings
    .filter(({ match }) => match?.relation === 'identical')
    .map(({ match }) => match?.localGame);
  for (const pairing of pairings.filter(({ match }) => match?.relation !== 'identical')) {
    pairing.match = matchGameCopies(
      localCopies.filter((localGame) => !pairedGames.includes(localGame)),
      pairing.incomingGame,
    );
    pairedGames.push(pairing.match?.localGame);
  }
  return pairings;
}
