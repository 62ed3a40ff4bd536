import { getSamplePlayerIds } from '@dev/fixtures/sample-players';

import {
  createLineup,
  getNextDealerId,
  getPlayerStatus,
  moveItem,
  resolveActiveDealerId,
  type Seat,
} from './seating';

const SEATS: Seat[] = [
  { playerId: 'camille', state: 'active' },
  { playerId: 'hugo', state: 'active' },
  { playerId: 'ines', state: 'paused' },
  { playerId: 'leo', state: 'removed' },
  { playerId: 'margot', state: 'active' },
];

describe('getNextDealerId', () => {
  test.each([
    ['returns the next seat', 'camille', 'hugo'],
    ['skips paused and removed seats', 'hugo', 'margot'],
    ['wraps around to the first seat', 'margot', 'camille'],
    ['starts from an inactive dealer', 'ines', 'margot'],
  ])('%s', (_title, dealerPlayerId, expectedDealerId) => {
    expect(getNextDealerId(SEATS, dealerPlayerId)).toBe(expectedDealerId);
  });

  test('throws when dealerPlayerId has no seat', () => {
    expect(() => getNextDealerId(SEATS, 'yann')).toThrow('dealerPlayerId=yann');
  });
});

describe('resolveActiveDealerId', () => {
  test('keeps an active dealer', () => {
    expect(resolveActiveDealerId(SEATS, 'hugo')).toBe('hugo');
  });

  test('replaces a paused dealer with the next active player', () => {
    expect(resolveActiveDealerId(SEATS, 'ines')).toBe('margot');
  });
});

describe('createLineup', () => {
  test.each([
    [3, 5, []],
    [4, 5, []],
    [5, 5, []],
    [6, 5, ['hugo']],
    [7, 5, ['hugo', 'ines']],
    [8, 5, ['hugo', 'ines', 'leo']],
    [4, 4, []],
    [5, 4, ['hugo']],
    [8, 4, ['hugo', 'ines', 'leo', 'margot']],
  ])(
    '%d players with maxDealtPlayerCount=%d and dealer hugo have deadPlayerIds=%j',
    (playerCount, maxDealtPlayerCount, expectedIds) => {
      const lineup = createLineup(getSamplePlayerIds(playerCount), 'hugo', maxDealtPlayerCount);

      expect(lineup.deadPlayerIds).toEqual(expectedIds);
    },
  );

  test('wraps the dead seats around to the first seat', () => {
    expect(createLineup(getSamplePlayerIds(8), 'yann', 5)).toEqual({
      dealerPlayerId: 'yann',
      dealtPlayerIds: ['ines', 'leo', 'margot', 'noe', 'rose'],
      deadPlayerIds: ['camille', 'hugo', 'yann'],
    });
  });
});

test('getPlayerStatus returns dead for a dead player, otherwise the seat state', () => {
  const lineup = {
    dealerPlayerId: 'camille',
    dealtPlayerIds: ['hugo', 'margot'],
    deadPlayerIds: ['camille'],
  };

  const statuses = SEATS.map((seat) => getPlayerStatus(seat, lineup));

  expect(statuses).toEqual(['dead', 'active', 'paused', 'removed', 'active']);
});

test.each([
  [0, 2, ['b', 'c', 'a']],
  [2, 0, ['c', 'a', 'b']],
  [1, 1, ['a', 'b', 'c']],
])('moveItem from index %d to %d gives %j', (fromIndex, toIndex, expectedItems) => {
  expect(moveItem(Object.freeze(['a', 'b', 'c']), fromIndex, toIndex)).toEqual(expectedItems);
});
