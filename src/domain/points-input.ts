import {
  calculatePilePoints,
  type CardPile,
  getOpposingOudlerCount,
  TOTAL_CARD_POINTS,
} from './deck';
import { createKeypadValue, type KeypadValue, parseKeypadValue } from './keypad-value';
import { createFailure, createSuccess, type Result } from './result';
import type { OudlerCount, Side } from './round';
import { takerPointsSchema } from './round-validation';
import type { PointsMode } from './settings';

export interface CardPointsInput {
  mode: 'points';
  side: Side;
  value: KeypadValue;
}

export interface MarginInput {
  mode: 'margin';
  isWon: boolean;
  value: KeypadValue;
}

export interface CardCounterInput {
  mode: 'cards';
  side: Side;
  /** `null` until the first card is counted. An empty pile is a valid 0 points. */
  pile: CardPile | null;
}

/** The three ways to state the card points of a round. */
export type PointsInput = CardPointsInput | MarginInput | CardCounterInput;

export type PointsError =
  | { kind: 'pointsOutOfRange'; limit: number }
  | { kind: 'wonMarginOutOfRange'; limit: number }
  | { kind: 'lostMarginOutOfRange'; limit: number };

/** Converts the attack's points to those of `side`, and back. */
export function convertSidePoints(points: number, side: Side): number {
  return side === 'attack' ? points : TOTAL_CARD_POINTS - points;
}

export function createCardPointsInput(side: Side, takerPoints: number | null): CardPointsInput {
  return {
    mode: 'points',
    side,
    value: createKeypadValue(takerPoints === null ? null : convertSidePoints(takerPoints, side)),
  };
}

/** Expresses `takerPoints` in `mode`. The card counter always starts empty. */
export function createPointsInput(
  mode: PointsMode,
  takerPoints: number | null,
  threshold: number | null,
): PointsInput {
  switch (mode) {
    case 'points':
      return createCardPointsInput('attack', takerPoints);
    case 'margin':
      return takerPoints === null || threshold === null
        ? { mode, isWon: true, value: createKeypadValue(null) }
        : {
            mode,
            isWon: takerPoints >= threshold,
            value: createKeypadValue(Math.abs(takerPoints - threshold)),
          };
    case 'cards':
      return { mode, side: 'attack', pile: null };
  }
}

export function isPointsInputEmpty(input: PointsInput): boolean {
  return input.mode === 'cards' ? input.pile === null : parseKeypadValue(input.value) === null;
}

/** The attack's oudler count according to the card counter. */
export function countAttackOudlers({ side, pile }: CardCounterInput): OudlerCount | null {
  if (!pile) {
    return null;
  }
  const oudlerCount = pile.oudlers.length as OudlerCount;
  return side === 'attack' ? oudlerCount : getOpposingOudlerCount(oudlerCount);
}

function resolveCardPoints({ side, value }: CardPointsInput): Result<number | null, PointsError> {
  const points = parseKeypadValue(value);
  if (points === null) {
    return createSuccess(null);
  }
  return takerPointsSchema.allows(points)
    ? createSuccess(convertSidePoints(points, side))
    : createFailure({ kind: 'pointsOutOfRange', limit: TOTAL_CARD_POINTS });
}

function resolveMargin(
  { isWon, value }: MarginInput,
  threshold: number | null,
): Result<number | null, PointsError> {
  const margin = parseKeypadValue(value);
  if (margin === null || threshold === null) {
    return createSuccess(null);
  }
  if (isWon) {
    return takerPointsSchema.allows(threshold + margin)
      ? createSuccess(threshold + margin)
      : createFailure({ kind: 'wonMarginOutOfRange', limit: TOTAL_CARD_POINTS - threshold });
  }
  return margin > 0 && takerPointsSchema.allows(threshold - margin)
    ? createSuccess(threshold - margin)
    : createFailure({ kind: 'lostMarginOutOfRange', limit: threshold });
}

/** The attack's card points, or `null` while `input` or a margin's `threshold` is missing. */
export function resolveTakerPoints(
  input: PointsInput,
  threshold: number | null,
): Result<number | null, PointsError> {
  switch (input.mode) {
    case 'points':
      return resolveCardPoints(input);
    case 'margin':
      return resolveMargin(input, threshold);
    case 'cards':
      return createSuccess(
        input.pile && convertSidePoints(calculatePilePoints(input.pile), input.side),
      );
  }
}
