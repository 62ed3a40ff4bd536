import { getSamplePlayerIds } from '@dev/fixtures/sample-players';
import { buildRound, buildRules, type RoundOverrides } from '@test/builders';
import { sum } from 'es-toolkit/math';
import * as fc from 'fast-check';

import {
  CHELEM_VALUES,
  CONTRACTS,
  OUDLER_COUNTS,
  PETIT_AU_BOUT_VALUES,
  POIGNEE_VALUES,
} from './round';
import { DEFAULT_RULE_SET, type RuleSet } from './rule-set';
import { calculateRoundDeltas, calculateScoreBreakdown, findContractOutcome } from './scoring';

const FIVE_PLAYER_IDS = getSamplePlayerIds(5);

/** The default round is Camille's Garde with 2 oudlers and 41 points, against 3 defenders. */
function calculateBreakdown(round: RoundOverrides, rules?: Partial<RuleSet>) {
  return calculateScoreBreakdown(buildRound(round), buildRules(rules));
}

describe('contract value', () => {
  const THRESHOLDS = [
    [0, 56],
    [1, 51],
    [2, 41],
    [3, 36],
  ];

  test.each(THRESHOLDS)('%d oudlers and %d points win by 0', (oudlers, takerPoints) => {
    expect(calculateBreakdown({ oudlers, takerPoints })).toMatchObject({
      isWon: true,
      announcedMargin: 0,
      signedScore: 50,
    });
  });

  test.each(THRESHOLDS)('%d oudlers and a half point below %d lose by 1', (oudlers, threshold) => {
    expect(calculateBreakdown({ oudlers, takerPoints: threshold - 0.5 })).toMatchObject({
      isWon: false,
      announcedMargin: 1,
      signedScore: -52,
    });
  });

  test('a half point above the threshold goes to the attack', () => {
    const round = {
      dealtPlayerIds: FIVE_PLAYER_IDS,
      partnerId: 'hugo',
      oudlers: 1,
      takerPoints: 53.5,
    };

    expect(calculateBreakdown(round).deltas.camille).toBe(112);
  });

  test.each([
    ['petite', 35],
    ['garde', 70],
    ['gardeSans', 140],
    ['gardeContre', 210],
  ])('%s won by 10 scores %d', (contract, expectedScore) => {
    expect(calculateBreakdown({ contract, takerPoints: 51 }).signedScore).toBe(expectedScore);
  });

  test('custom values replace the base, multiplier and threshold', () => {
    const rules = {
      base: 20,
      multipliers: { ...DEFAULT_RULE_SET.multipliers, garde: 3 },
      thresholds: { ...DEFAULT_RULE_SET.thresholds, 2: 45 },
    };

    expect(calculateBreakdown({}, rules).signedScore).toBe(-72);
  });
});

describe('bonuses', () => {
  // Without a bonus, 51 points score +70 and 31 points score -70.
  test.each([
    [{ petitAuBout: 'attack' }, 51, 90],
    [{ petitAuBout: 'attack' }, 31, -50],
    [{ petitAuBout: 'defense' }, 51, 50],
    [{ petitAuBout: 'defense' }, 31, -90],
    [{ poigneeAttack: 'simple' }, 51, 90],
    [{ poigneeAttack: 'double' }, 31, -100],
    [{ poigneeDefense: 'triple' }, 51, 110],
    [{ poigneeDefense: 'simple' }, 31, -90],
    [{ poigneeAttack: 'double', poigneeDefense: 'simple' }, 51, 120],
    [{ chelem: 'announcedMade' }, 51, 470],
    [{ chelem: 'unannouncedMade' }, 51, 270],
    [{ chelem: 'announcedFailed' }, 31, -270],
  ])('a Garde with %j and %d points scores %d', (bonuses, takerPoints, expectedScore) => {
    expect(calculateBreakdown({ ...bonuses, takerPoints }).signedScore).toBe(expectedScore);
  });

  test('a failed chelem gives a won contract a negative score', () => {
    const breakdown = calculateBreakdown({
      oudlers: 3,
      takerPoints: 50,
      chelem: 'announcedFailed',
    });

    expect(breakdown).toMatchObject({ isWon: true, signedScore: -122 });
  });

  test('a chelem by the defence subtracts 200', () => {
    const round = { contract: 'petite', oudlers: 0, takerPoints: 0, chelem: 'defense' };

    expect(calculateBreakdown(round).signedScore).toBe(-281);
  });

  test('two poignées on one side are summed', () => {
    const round = {
      dealtPlayerIds: FIVE_PLAYER_IDS,
      poigneeAttack: 'simple',
      secondPoignee: 'simple',
    };

    expect(calculateBreakdown(round).signedScore).toBe(90);
  });

  test('the breakdown signs each term from the side of the attack', () => {
    const round = {
      takerPoints: 31,
      petitAuBout: 'attack',
      poigneeAttack: 'double',
      chelem: 'announcedFailed',
    };

    expect(calculateBreakdown(round)).toMatchObject({
      contractScore: -70,
      petitScore: 20,
      poigneeScores: [{ poignee: 'double', score: -30 }],
      chelemScore: -200,
      signedScore: -280,
    });
  });
});

describe('deltas', () => {
  test.each([
    [3, null, { camille: 100, hugo: -50, ines: -50 }],
    [4, null, { camille: 150, hugo: -50, ines: -50, leo: -50 }],
    [5, null, { camille: 200, hugo: -50, ines: -50, leo: -50, margot: -50 }],
    [5, 'leo', { camille: 100, hugo: -50, ines: -50, leo: 50, margot: -50 }],
  ])(
    '%d players with partnerId=%s share a score of 50',
    (playerCount, partnerId, expectedDeltas) => {
      const round = { dealtPlayerIds: getSamplePlayerIds(playerCount), partnerId };

      expect(calculateBreakdown(round).deltas).toEqual(expectedDeltas);
    },
  );

  test('an all-passed round scores 0 for every dealt player', () => {
    const deltas = calculateRoundDeltas(buildRound({ kind: 'passed' }), DEFAULT_RULE_SET);

    expect(deltas).toEqual({ camille: 0, hugo: 0, ines: 0, leo: 0 });
  });

  test('a penalised player pays penaltyAmount to each other dealt player', () => {
    const round = buildRound({ kind: 'penalty', penalizedPlayerId: 'hugo', penaltyAmount: 10 });

    expect(calculateRoundDeltas(round, DEFAULT_RULE_SET)).toEqual({
      camille: 10,
      hugo: -30,
      ines: 10,
      leo: 10,
    });
  });

  test('an imported round keeps its deltas', () => {
    const round = buildRound({
      kind: 'imported',
      deltas: { camille: 7, hugo: -7 },
      pousseMultiplier: 2,
    });

    expect(calculateRoundDeltas(round, DEFAULT_RULE_SET)).toEqual({ camille: 7, hugo: -7 });
  });
});

describe('deltas of any contract and rule set', () => {
  const lineupArbitrary = fc.constantFrom(
    { dealtPlayerIds: getSamplePlayerIds(3) },
    { dealtPlayerIds: getSamplePlayerIds(4) },
    { dealtPlayerIds: FIVE_PLAYER_IDS },
    { dealtPlayerIds: FIVE_PLAYER_IDS, partnerId: 'hugo' },
  );
  const roundArbitrary = fc.record({
    contract: fc.constantFrom(...CONTRACTS),
    oudlers: fc.constantFrom(...OUDLER_COUNTS),
    takerPoints: fc.nat(182).map((halfPointCount) => halfPointCount / 2),
    petitAuBout: fc.constantFrom(...PETIT_AU_BOUT_VALUES),
    poigneeAttack: fc.constantFrom(...POIGNEE_VALUES),
    poigneeDefense: fc.constantFrom(...POIGNEE_VALUES),
    chelem: fc.constantFrom(...CHELEM_VALUES),
    miseres: fc.subarray(['camille', 'camille', 'hugo', 'ines']),
    pousseMultiplier: fc.integer({ min: 1, max: 8 }),
  });
  const scoreValueArbitrary = fc.integer({ min: -1000, max: 1000 });
  const rulesArbitrary = fc.record({
    base: scoreValueArbitrary,
    petitBonus: scoreValueArbitrary,
    miseryValue: scoreValueArbitrary,
    miseryEnabled: fc.boolean(),
    marginRoundingStep: fc.constantFrom(1, 5, 10),
    scoringMethod: fc.constantFrom('multiplier', 'fixedValue'),
  });

  test('are integers', () => {
    fc.assert(
      fc.property(lineupArbitrary, roundArbitrary, rulesArbitrary, (lineup, round, rules) => {
        const { deltas } = calculateBreakdown({ ...lineup, ...round }, rules);

        expect(Object.values(deltas).every(Number.isInteger)).toBe(true);
      }),
      { numRuns: 1000 },
    );
  });

  test('sum to 0', () => {
    fc.assert(
      fc.property(lineupArbitrary, roundArbitrary, rulesArbitrary, (lineup, round, rules) => {
        const { deltas } = calculateBreakdown({ ...lineup, ...round }, rules);

        expect(sum(Object.values(deltas))).toBe(0);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('Misère', () => {
  // Without a Misère the deltas are +150, -50, -50, -50.
  test.each([
    [['hugo'], { camille: 140, hugo: -20, ines: -60, leo: -60 }],
    [['hugo', 'hugo'], { camille: 130, hugo: 10, ines: -70, leo: -70 }],
    [['camille', 'hugo'], { camille: 170, hugo: -30, ines: -70, leo: -70 }],
  ])('each declaration of %j collects 10 from every other player', (miseres, expectedDeltas) => {
    expect(calculateBreakdown({ miseres }, { miseryEnabled: true }).deltas).toEqual(expectedDeltas);
  });

  test('a declaration scores nothing when miseryEnabled is false', () => {
    expect(calculateBreakdown({ miseres: ['hugo'] }).deltas.hugo).toBe(-50);
  });

  test('pousseMultiplier applies to the Misère too', () => {
    const { deltas } = calculateBreakdown(
      { miseres: ['hugo'], pousseMultiplier: 2 },
      { miseryEnabled: true },
    );

    expect(deltas).toEqual({ camille: 280, hugo: -40, ines: -120, leo: -120 });
  });
});

describe('variants', () => {
  test.each([
    [47, 47],
    [35, -47],
  ])(
    'the Pousse contract with %d points rounds half away from zero to %d',
    (takerPoints, expectedScore) => {
      expect(calculateBreakdown({ contract: 'pousse', takerPoints }).signedScore).toBe(
        expectedScore,
      );
    },
  );

  test('the Pousse contract rounds the contract and the petit separately', () => {
    const round = { contract: 'pousse', takerPoints: 47, petitAuBout: 'attack' };

    // 46.5 rounds to 47 and 7.5 rounds to 8.
    expect(calculateBreakdown(round, { petitBonus: 5 }).signedScore).toBe(55);
  });

  test.each([
    [5, 39, -50],
    [5, 49, 70],
    [5, 43.5, 60],
    [10, 45, 50],
    [10, 46, 70],
    [10, 36, -70],
  ])(
    'marginRoundingStep=%d scores a Garde with %d points as %d',
    (marginRoundingStep, takerPoints, expectedScore) => {
      expect(calculateBreakdown({ takerPoints }, { marginRoundingStep }).signedScore).toBe(
        expectedScore,
      );
    },
  );

  test.each([
    [{ takerPoints: 47, petitAuBout: 'attack' }, 56],
    [{ takerPoints: 35 }, -46],
    [{ contract: 'petite' }, 10],
    [{ contract: 'pousse' }, 20],
    [{ contract: 'gardeSans' }, 80],
    [{ contract: 'gardeContre' }, 160],
  ])('fixed contract values score %j as %d', (round, expectedScore) => {
    expect(calculateBreakdown(round, { scoringMethod: 'fixedValue' }).signedScore).toBe(
      expectedScore,
    );
  });
});

describe('findContractOutcome', () => {
  test.each([
    { kind: 'passed' },
    { kind: 'penalty' },
    { kind: 'imported', oudlers: 2 },
    { kind: 'imported', takerPoints: 41 },
  ])('returns null for %j', (round) => {
    expect(findContractOutcome(buildRound(round), DEFAULT_RULE_SET)).toBeNull();
  });

  test('treats 0 oudlers and 0 points of an imported round as present', () => {
    const round = buildRound({ kind: 'imported', oudlers: 0, takerPoints: 0 });

    expect(findContractOutcome(round, DEFAULT_RULE_SET)).toEqual({
      isWon: false,
      pointMargin: -56,
      announcedMargin: 56,
    });
  });
});
