import type { EndCondition, Game } from './game';
import { MAX_GAME_TITLE_LENGTH, MAX_ROUND_COUNT, MAX_TARGET_SCORE } from './limits';
import { calculateTotals } from './ranking';
import { createFailure, createSuccess, type Result } from './result';
import { countPlayedRounds } from './round-numbering';
import { countCodePoints, normalizeText } from './text';

type GameDetailsError =
  { kind: 'titleTooLong'; limit: number } | { kind: 'invalidEndCondition'; limit: number };

export interface EndConditionProgress extends EndCondition {
  /** The number of rounds other than penalties, or the leader's total. */
  currentValue: number;
  isReached: boolean;
}

const END_CONDITION_LIMITS: Record<EndCondition['kind'], number> = {
  roundCount: MAX_ROUND_COUNT,
  targetScore: MAX_TARGET_SCORE,
};

/** Returns the normalised title, or `null` when `rawTitle` is blank. */
export function validateGameTitle(rawTitle: string): Result<string | null, GameDetailsError> {
  const title = normalizeText(rawTitle);
  return countCodePoints(title) > MAX_GAME_TITLE_LENGTH
    ? createFailure({ kind: 'titleTooLong', limit: MAX_GAME_TITLE_LENGTH })
    : createSuccess(title === '' ? null : title);
}

export function validateEndCondition(
  endCondition: EndCondition,
): Result<EndCondition, GameDetailsError> {
  const { kind, value } = endCondition;
  const limit = END_CONDITION_LIMITS[kind];
  return Number.isInteger(value) && value >= 1 && value <= limit
    ? createSuccess(endCondition)
    : createFailure({ kind: 'invalidEndCondition', limit });
}

export function getEndConditionProgress(game: Game): EndConditionProgress | null {
  if (!game.endCondition) {
    return null;
  }
  const currentValue =
    game.endCondition.kind === 'roundCount'
      ? countPlayedRounds(game.rounds)
      : Math.max(...calculateTotals(game).map(({ total }) => total));
  return { ...game.endCondition, currentValue, isReached: currentValue >= game.endCondition.value };
}
