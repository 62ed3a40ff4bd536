import { appendRounds, buildGame, buildRules } from '@test/builders';
import { CONTRACT, IMPORTED, listCamilleDeltas, PASSED, PENALTY } from '@test/sample-rounds';

import type { Game } from './game';
import { changeGameRules, countOutdatedRounds, recomputeRounds } from './game-rules';
import { DEFAULT_RULE_SET, type RuleSet } from './rule-set';

const BASE_50_RULES = buildRules({ base: 50 });

function recomputeGame(game: Game, rules: RuleSet) {
  return recomputeRounds(changeGameRules(game, rules));
}

describe('changeGameRules', () => {
  const changedGame = changeGameRules(buildGame({ rounds: [CONTRACT] }), BASE_50_RULES);

  test('applies to later rounds only', () => {
    expect(listCamilleDeltas(appendRounds(changedGame, [CONTRACT]))).toEqual([150, 300]);
  });

  test('overwrites a revision that scored no round', () => {
    const { ruleSetRevisions } = changeGameRules(changedGame, buildRules({ base: 60 }));

    expect(ruleSetRevisions.map(({ base }) => base)).toEqual([25, 60]);
  });

  test('drops the unused revision when the change is reverted', () => {
    expect(changeGameRules(changedGame, buildRules()).ruleSetRevisions).toEqual([DEFAULT_RULE_SET]);
  });
});

describe('countOutdatedRounds', () => {
  const game = buildGame({ rounds: [CONTRACT, PASSED, PENALTY, IMPORTED] });

  test('counts contracts only', () => {
    expect(countOutdatedRounds(changeGameRules(game, BASE_50_RULES))).toBe(1);
  });

  test('excludes an earlier revision that equals the current rules', () => {
    const changedGame = appendRounds(changeGameRules(game, BASE_50_RULES), [CONTRACT, CONTRACT]);

    expect(countOutdatedRounds(changeGameRules(changedGame, buildRules()))).toBe(2);
  });

  test('returns 0 after recomputeRounds', () => {
    expect(countOutdatedRounds(recomputeGame(game, BASE_50_RULES))).toBe(0);
  });
});

describe('recomputeRounds', () => {
  test('rescores contracts, but not penalties or imported rounds', () => {
    const game = buildGame({ rounds: [CONTRACT, PENALTY, IMPORTED] });

    expect(listCamilleDeltas(recomputeGame(game, BASE_50_RULES))).toEqual([300, -30, 3]);
  });

  test('applies a Pousse that was enabled after the all-passed round', () => {
    const game = buildGame({ rounds: [PASSED, CONTRACT] });

    const recomputedGame = recomputeGame(game, buildRules({ pousseEnabled: true }));

    expect(listCamilleDeltas(recomputedGame)).toEqual([0, 300]);
  });

  test('scores a Pousse contract after pousseContractEnabled is switched off', () => {
    const game = buildGame({
      rules: { pousseContractEnabled: true },
      rounds: [{ contract: 'pousse', takerPoints: 47 }],
    });

    expect(listCamilleDeltas(recomputeGame(game, DEFAULT_RULE_SET))).toEqual([141]);
  });

  test('keeps the recorded players after maxDealtPlayerCount changes', () => {
    const game = buildGame({ playerCount: 5, rounds: [{ partnerId: 'hugo' }] });

    const { rounds } = recomputeGame(game, buildRules({ maxDealtPlayerCount: 4 }));

    expect(rounds[0].deltas).toEqual({ camille: 100, hugo: 50, ines: -50, leo: -50, margot: -50 });
  });

  test('scores a Misère again after miseryEnabled is switched off and on', () => {
    const rules = buildRules({ miseryEnabled: true });
    const game = buildGame({ rules, rounds: [{ miseres: ['camille'] }] });
    const gameWithoutMisere = recomputeGame(game, DEFAULT_RULE_SET);

    expect(listCamilleDeltas(recomputeGame(gameWithoutMisere, rules))).toEqual([180]);
  });
});
