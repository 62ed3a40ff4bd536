import { buildDefaultRounds, buildGame } from '@test/builders';

import { getEndConditionProgress, validateEndCondition, validateGameTitle } from './game-details';
import { getResultError, unwrapResult } from './result';

describe('validateGameTitle', () => {
  test('normalises whitespace', () => {
    expect(unwrapResult(validateGameTitle(' Chez\n Léo '))).toBe('Chez Léo');
  });

  test('returns null for a blank title', () => {
    expect(unwrapResult(validateGameTitle('  '))).toBeNull();
  });

  test('accepts 40 code points', () => {
    expect(validateGameTitle('🃏'.repeat(40)).ok).toBe(true);
  });

  test('returns titleTooLong for 41 code points', () => {
    expect(getResultError(validateGameTitle('a'.repeat(41)))).toEqual({
      kind: 'titleTooLong',
      limit: 40,
    });
  });
});

describe.each([
  ['roundCount', 5000],
  ['targetScore', 99_999],
])('validateEndCondition of kind %s', (kind, limit) => {
  test.each([1, limit])('accepts %d', (value) => {
    expect(validateEndCondition({ kind, value }).ok).toBe(true);
  });

  test.each([0, 1.5, NaN, limit + 1])('returns invalidEndCondition for %d', (value) => {
    expect(getResultError(validateEndCondition({ kind, value }))).toEqual({
      kind: 'invalidEndCondition',
      limit,
    });
  });
});

describe('getEndConditionProgress', () => {
  test('returns null without an end condition', () => {
    expect(getEndConditionProgress(buildGame())).toBeNull();
  });

  test('counts all-passed rounds but not penalties', () => {
    const game = buildGame({
      endCondition: { kind: 'roundCount', value: 3 },
      rounds: [{ kind: 'contract' }, { kind: 'passed' }, { kind: 'penalty' }],
    });

    expect(getEndConditionProgress(game)).toMatchObject({ currentValue: 2, isReached: false });
  });

  test.each([
    [149, true],
    [150, true],
    [151, false],
  ])('a total of 150 with a target score of %d has isReached=%s', (value, isReached) => {
    const game = buildGame({
      endCondition: { kind: 'targetScore', value },
      rounds: buildDefaultRounds(1),
    });

    expect(getEndConditionProgress(game)).toMatchObject({ currentValue: 150, isReached });
  });
});
