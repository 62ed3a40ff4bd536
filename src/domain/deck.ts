import { clamp, sumBy } from 'es-toolkit/math';

import type { OudlerCount, Poignee } from './round';

export const TOTAL_CARD_POINTS = 91;

export const OUDLERS = ['petit', 'twentyOne', 'excuse'] as const;
export const OUDLER_POINTS = 4.5;
export type Oudler = (typeof OUDLERS)[number];

export const CARD_RANKS = ['king', 'queen', 'knight', 'jack', 'other'] as const;
export type CardRank = (typeof CARD_RANKS)[number];

export const CARD_RANK_DETAILS: Record<CardRank, { points: number; deckCount: number }> = {
  king: { points: 4.5, deckCount: 4 },
  queen: { points: 3.5, deckCount: 4 },
  knight: { points: 2.5, deckCount: 4 },
  jack: { points: 1.5, deckCount: 4 },
  other: { points: 0.5, deckCount: 59 },
};

/** The cards that one side has won. */
export interface CardPile {
  oudlers: Oudler[];
  cardCounts: Record<CardRank, number>;
}

export const EMPTY_CARD_PILE: CardPile = {
  oudlers: [],
  cardCounts: { king: 0, queen: 0, knight: 0, jack: 0, other: 0 },
};

interface DealFormat {
  handSize: number;
  chienSize: number;
  poigneeTrumpCounts: Record<Exclude<Poignee, 'none'>, number>;
}

const DEAL_FORMATS: Record<number, DealFormat> = {
  3: { handSize: 24, chienSize: 6, poigneeTrumpCounts: { simple: 13, double: 15, triple: 18 } },
  4: { handSize: 18, chienSize: 6, poigneeTrumpCounts: { simple: 10, double: 13, triple: 15 } },
  5: { handSize: 15, chienSize: 3, poigneeTrumpCounts: { simple: 8, double: 10, triple: 13 } },
};

export function getDealFormat(dealtPlayerCount: number): DealFormat {
  const dealFormat = DEAL_FORMATS[dealtPlayerCount];
  if (!dealFormat) {
    throw new Error(`dealtPlayerCount must be 3, 4 or 5, got ${dealtPlayerCount}`);
  }
  return dealFormat;
}

/** `count` is clamped to the number of such cards in the deck. */
export function setCardCount(pile: CardPile, rank: CardRank, count: number): CardPile {
  return {
    ...pile,
    cardCounts: { ...pile.cardCounts, [rank]: clamp(count, 0, CARD_RANK_DETAILS[rank].deckCount) },
  };
}

export function calculatePilePoints(pile: CardPile): number {
  const rankPoints = sumBy(
    CARD_RANKS,
    (rank) => pile.cardCounts[rank] * CARD_RANK_DETAILS[rank].points,
  );
  return pile.oudlers.length * OUDLER_POINTS + rankPoints;
}

export function getOpposingOudlerCount(oudlerCount: OudlerCount): OudlerCount {
  return (OUDLERS.length - oudlerCount) as OudlerCount;
}
