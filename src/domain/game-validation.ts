import { uniq } from 'es-toolkit/array';

import { type Game, validateActivePlayerCount } from './game';
import { validateEndCondition, validateGameTitle } from './game-details';
import type { UnscoredRound } from './round';
import { validateRoundInput } from './round-validation';
import { getActivePlayerIds, getSeatedPlayerIds } from './seating';

export type UnscoredGame = Omit<Game, 'rounds'> & { rounds: UnscoredRound[] };

/** Whether a game from outside the app has every invariant that the transitions maintain. */
export function isValidGame(game: UnscoredGame): boolean {
  const seatedPlayerIds = getSeatedPlayerIds(game.seats);
  const title = validateGameTitle(game.title ?? '');
  return (
    title.ok &&
    title.value === game.title &&
    (game.endCondition === null || validateEndCondition(game.endCondition).ok) &&
    uniq(seatedPlayerIds).length === seatedPlayerIds.length &&
    validateActivePlayerCount(game.seats).ok &&
    getActivePlayerIds(game.seats).includes(game.dealerPlayerId) &&
    game.rounds.every(
      (round) =>
        round.ruleSetRevisionId < game.ruleSetRevisions.length &&
        validateRoundInput(round, seatedPlayerIds).ok,
    )
  );
}
