import { set } from 'es-toolkit/compat';
import { cloneDeep } from 'es-toolkit/object';

import { DEFAULT_RULE_SET, listInvalidRulePaths } from './rule-set';

const SCORE_VALUES = { validValues: [-1000, 1000], invalidValues: [-1001, 1001, 0.5, NaN] };

function buildRulesWithValue(path: string, value: unknown) {
  return set(cloneDeep(DEFAULT_RULE_SET), path, value);
}

describe.each([
  { path: 'base', ...SCORE_VALUES },
  { path: 'petitBonus', ...SCORE_VALUES },
  { path: 'poignee.double', ...SCORE_VALUES },
  { path: 'chelem.announcedFailed', ...SCORE_VALUES },
  { path: 'miseryValue', ...SCORE_VALUES },
  { path: 'contractValues.garde', ...SCORE_VALUES },
  { path: 'multipliers.garde', validValues: [1, 20], invalidValues: [0, 21, 1.5] },
  { path: 'multipliers.pousse', validValues: [1, 2.5, 20], invalidValues: [0.5, 1.25, 20.5, NaN] },
  { path: 'thresholds.0', validValues: [0, 91], invalidValues: [-1, 92] },
  { path: 'pousseFactor', validValues: [2, 8], invalidValues: [1, 9, 2.5] },
  { path: 'maxDealtPlayerCount', validValues: [4, 5], invalidValues: [3, 6] },
  { path: 'marginRoundingStep', validValues: [1, 5, 10], invalidValues: [0, 2] },
])('listInvalidRulePaths for $path', ({ path, validValues, invalidValues }) => {
  test.each(validValues)('accepts %d', (value) => {
    expect(listInvalidRulePaths(buildRulesWithValue(path, value))).toEqual([]);
  });

  test.each(invalidValues)('rejects %d', (value) => {
    expect(listInvalidRulePaths(buildRulesWithValue(path, value))).toEqual([path]);
  });
});

test('listInvalidRulePaths lists every invalid value', () => {
  const rules = { ...DEFAULT_RULE_SET, base: 1001, pousseFactor: 1 };

  expect(listInvalidRulePaths(rules).sort()).toEqual(['base', 'pousseFactor']);
});
