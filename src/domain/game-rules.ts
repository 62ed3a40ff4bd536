import { isEqual } from 'es-toolkit/predicate';

import { type Game, getCurrentRevisionId, getCurrentRules } from './game';
import { scoreRounds } from './round-scoring';
import type { RuleSet } from './rule-set';

/** Recorded rounds keep their deltas. A latest revision that scored no round is overwritten. */
export function changeGameRules(game: Game, rules: RuleSet): Game {
  const currentRevisionId = getCurrentRevisionId(game);
  const isCurrentRevisionUsed = game.rounds.some(
    (round) => round.ruleSetRevisionId === currentRevisionId,
  );
  const keptRevisions = isCurrentRevisionUsed
    ? game.ruleSetRevisions
    : game.ruleSetRevisions.slice(0, -1);
  const ruleSetRevisions = isEqual(keptRevisions.at(-1), rules)
    ? keptRevisions
    : [...keptRevisions, rules];
  return { ...game, ruleSetRevisions };
}

/** The number of contracts scored with rules that differ from the current ones. */
export function countOutdatedRounds(game: Game): number {
  const currentRules = getCurrentRules(game);
  const isOutdatedByRevisionId = game.ruleSetRevisions.map(
    (rules) => !isEqual(rules, currentRules),
  );
  return game.rounds.filter(
    (round) => round.kind === 'contract' && isOutdatedByRevisionId[round.ruleSetRevisionId],
  ).length;
}

/** Rescores every round with the current rules. Imported rounds are unchanged. */
export function recomputeRounds(game: Game): Game {
  const ruleSetRevisionId = getCurrentRevisionId(game);
  const rounds = game.rounds.map((round) =>
    round.kind === 'imported' ? round : { ...round, ruleSetRevisionId },
  );
  return { ...game, rounds: scoreRounds({ rounds, ruleSetRevisions: game.ruleSetRevisions }) };
}
