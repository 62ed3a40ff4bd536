import { buildRules } from '@test/builders';

import { calculatePousseMultiplier } from './pousse';

const POUSSE_RULES = buildRules({ pousseEnabled: true });

describe('calculatePousseMultiplier', () => {
  test.each([
    [2, 0, 1],
    [2, 1, 2],
    [2, 2, 4],
    [2, 3, 8],
    [2, 4, 8],
    [3, 1, 3],
    [3, 2, 8],
    [8, 400, 8],
  ])(
    'pousseFactor=%d after %d all-passed rounds gives %d',
    (pousseFactor, passedRoundCount, expectedMultiplier) => {
      const rounds = Array(passedRoundCount).fill({ kind: 'passed' });
      const rules = { ...POUSSE_RULES, pousseFactor };

      expect(calculatePousseMultiplier(rounds, rounds.length, rules)).toBe(expectedMultiplier);
    },
  );

  test.each([
    ['contract', 2],
    ['imported', 2],
    ['penalty', 4],
  ])('a round of kind %s between two all-passed rounds gives %d', (kind, expectedMultiplier) => {
    const rounds = [{ kind: 'passed' }, { kind }, { kind: 'passed' }];

    expect(calculatePousseMultiplier(rounds, 3, POUSSE_RULES)).toBe(expectedMultiplier);
  });

  test('ignores the rounds from roundIndex on', () => {
    expect(calculatePousseMultiplier(Array(3).fill({ kind: 'passed' }), 1, POUSSE_RULES)).toBe(2);
  });

  test('returns 1 when pousseEnabled is false', () => {
    expect(calculatePousseMultiplier([{ kind: 'passed' }], 1, buildRules())).toBe(1);
  });
});
