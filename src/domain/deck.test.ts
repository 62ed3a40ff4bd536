import { calculatePilePoints, EMPTY_CARD_PILE, getDealFormat, setCardCount } from './deck';

describe('calculatePilePoints', () => {
  test.each([
    ['king', 4.5],
    ['queen', 3.5],
    ['knight', 2.5],
    ['jack', 1.5],
    ['other', 0.5],
  ])('counts one card of rank %s as %d', (rank, expectedPoints) => {
    expect(calculatePilePoints(setCardCount(EMPTY_CARD_PILE, rank, 1))).toBe(expectedPoints);
  });

  test('counts one oudler as 4.5', () => {
    expect(calculatePilePoints({ ...EMPTY_CARD_PILE, oudlers: ['petit'] })).toBe(4.5);
  });

  test('counts all 78 cards as 91', () => {
    const pile = {
      oudlers: ['petit', 'twentyOne', 'excuse'],
      cardCounts: { king: 4, queen: 4, knight: 4, jack: 4, other: 59 },
    };

    expect(calculatePilePoints(pile)).toBe(91);
  });
});

test.each([
  ['king', 5, 4],
  ['other', 60, 59],
  ['jack', -1, 0],
])('setCardCount clamps %s from %d to %d', (rank, count, expectedCount) => {
  expect(setCardCount(EMPTY_CARD_PILE, rank, count).cardCounts[rank]).toBe(expectedCount);
});

describe('getDealFormat', () => {
  test.each([
    [3, 24, 6, { simple: 13, double: 15, triple: 18 }],
    [4, 18, 6, { simple: 10, double: 13, triple: 15 }],
    [5, 15, 3, { simple: 8, double: 10, triple: 13 }],
  ])(
    'returns the format for %d players',
    (playerCount, handSize, chienSize, poigneeTrumpCounts) => {
      expect(getDealFormat(playerCount)).toEqual({ handSize, chienSize, poigneeTrumpCounts });
    },
  );

  test('throws when dealtPlayerCount is 6', () => {
    expect(() => getDealFormat(6)).toThrow('got 6');
  });
});
