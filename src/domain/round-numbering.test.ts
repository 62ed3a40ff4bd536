import { buildGame } from '@test/builders';

import { countPlayedRounds, getRoundNumber, numberRounds } from './round-numbering';

const { rounds } = buildGame({ rounds: [{}, { kind: 'penalty' }, { kind: 'passed' }, {}] });

test('countPlayedRounds includes an all-passed round and excludes a penalty', () => {
  expect(countPlayedRounds(rounds)).toBe(3);
});

test.each([
  [0, 1],
  [2, 2],
  [4, 4],
])('getRoundNumber at roundIndex=%d returns %d', (roundIndex, expectedNumber) => {
  expect(getRoundNumber(rounds, roundIndex)).toBe(expectedNumber);
});

test('numberRounds gives a penalty the number of the following round', () => {
  expect(numberRounds(rounds).map(({ roundNumber }) => roundNumber)).toEqual([1, 2, 2, 3]);
});
