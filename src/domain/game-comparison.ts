import { sortBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import type { Game } from './game';
import type { Round } from './round';

export interface GameMatch {
  localGame: Game;
  /**
   * `extension`: the incoming game has every local round, followed by more.
   * `csvOriginal`: the local game was imported from a CSV of the incoming one.
   */
  relation: 'identical' | 'extension' | 'csvOriginal' | 'different';
  /** The number of leading rounds that are equal. */
  commonRoundCount: number;
}

type AreRoundsEqual = (first: Round, second: Round | undefined) => boolean;

/** A transfer does not preserve these fields. */
const IGNORED_FIELDS = { id: '', createdAt: 0, ruleSetRevisionId: 0 };

const haveEqualContent: AreRoundsEqual = (first, second) =>
  isEqual({ ...first, ...IGNORED_FIELDS }, { ...second, ...IGNORED_FIELDS });

/** A missing delta equals 0, since a hand-made sheet may write either for a dead player. */
export const haveEqualDeltas: AreRoundsEqual = (first, second) =>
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
  const [closestMatch] = sortBy(matches, [
    ({ commonRoundCount }): number => -commonRoundCount,
    ({ relation }): number => (relation === 'different' ? 1 : 0),
  ]);
  return closestMatch ?? null;
}

/** `localCopies` are the local games with the original id of `incomingGame`. */
export function matchGameCopies(localCopies: Game[], incomingGame: Game): GameMatch | null {
  return findClosestMatch(localCopies, incomingGame, haveEqualContent);
}

/** Rounds in which every delta is 0 are excluded: they are equal in unrelated games too. */
function listScoringRounds({ rounds }: Game): Round[] {
  return rounds.filter(({ deltas }) => Object.values(deltas).some((delta) => delta !== 0));
}

/** Aligns the games on their first round and on their last, which tolerates one insertion. */
function haveMostlyEqualDeltas(firstGame: Game, secondGame: Game): boolean {
  const [shorter = [], longer = []] = sortBy([firstGame, secondGame].map(listScoringRounds), [
    'length',
  ]);
  const endOffset = longer.length - shorter.length;
  const equalRounds = shorter.filter(
    (round, index) =>
      haveEqualDeltas(round, longer[index]) || haveEqualDeltas(round, longer[index + endOffset]),
  );
  return equalRounds.length > shorter.length / 2;
}

/** A CSV has no id. It matches a game when most rounds of the shorter one have equal deltas. */
export function matchGameByDeltas(localGames: Game[], incomingGame: Game): GameMatch | null {
  const similarGames = localGames.filter((game) => haveMostlyEqualDeltas(game, incomingGame));
  return findClosestMatch(similarGames, incomingGame, haveEqualDeltas);
}

function countImportedRounds({ rounds }: Game): number {
  return rounds.filter(({ kind }) => kind === 'imported').length;
}

/** Recognises a game whose CSV was imported earlier, and which therefore has no local copy by id. */
export function matchCsvCopy(csvGames: Game[], incomingGame: Game): GameMatch | null {
  const candidates = csvGames.filter(({ rounds }) => rounds.length === incomingGame.rounds.length);
  const match = matchGameByDeltas(candidates, incomingGame);
  if (match?.relation !== 'identical') {
    return null;
  }
  const { localGame } = match;
  const addsDetails = countImportedRounds(incomingGame) < countImportedRounds(localGame);
  // A game with a sourceGameId is left as it is, so that it keeps matching that source.
  return addsDetails && localGame.sourceGameId === null
    ? { ...match, relation: 'csvOriginal' }
    : match;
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
  const pairings = incomingCopies.map((incomingGame): GamePairing => {
    const match = matchGameCopies(localCopies, incomingGame);
    return { incomingGame, match: match?.relation === 'identical' ? match : null };
  });
  // Extensions are paired first: inserted as new games, they would duplicate the local rounds.
  for (const acceptedRelations of [['extension'], ['extension', 'different']]) {
    for (const pairing of pairings.filter(({ match }) => match === null)) {
      const unpairedCopies = localCopies.filter((localGame) =>
        pairings.every(({ match }) => match?.localGame !== localGame),
      );
      const match = matchGameCopies(unpairedCopies, pairing.incomingGame);
      if (match && acceptedRelations.includes(match.relation)) {
        pairing.match = match;
      }
    }
  }
  return pairings;
}
