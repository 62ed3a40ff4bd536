import { buildRound, type RoundOverrides } from '@test/builders';

import { findRoundHint } from './round-hints';
import { DEFAULT_RULE_SET } from './rule-set';
import { calculateContractOutcome } from './scoring';

function findHint(overrides: RoundOverrides) {
  const round = buildRound(overrides);
  return findRoundHint(round, calculateContractOutcome(round, DEFAULT_RULE_SET).isWon);
}

describe('findRoundHint', () => {
  test.each([
    ['attackPetitWithoutOudler', { petitAuBout: 'attack', oudlers: 0 }],
    ['defensePetitWithoutOudler', { petitAuBout: 'defense', oudlers: 3 }],
    ['chelemOnLostContract', { chelem: 'announcedMade', takerPoints: 30 }],
    ['chelemOnLostContract', { chelem: 'unannouncedMade', takerPoints: 30 }],
    ['defenseChelemOnWonContract', { chelem: 'defense', takerPoints: 50 }],
    ['tooManyPointsForOudlers', { oudlers: 2, takerPoints: 91 }],
    ['tooManyPointsForOudlers', { oudlers: 2, takerPoints: 87.5 }],
    ['tooFewPointsForOudlers', { oudlers: 1, takerPoints: 3.5 }],
    ['tooFewPointsForOudlers', { oudlers: 3, takerPoints: 13 }],
  ])('returns %s for %j', (expectedHint, overrides) => {
    expect(findHint(overrides)).toBe(expectedHint);
  });

  test.each([
    { petitAuBout: 'attack', oudlers: 1 },
    { petitAuBout: 'defense', oudlers: 2 },
    { chelem: 'announcedFailed', takerPoints: 30 },
    { oudlers: 3, takerPoints: 91 },
    { oudlers: 0, takerPoints: 0 },
  ])('returns null for %j', (overrides) => {
    expect(findHint(overrides)).toBeNull();
  });

  test.each([
    { chelem: 'announcedMade', oudlers: 2, takerPoints: 87 },
    { chelem: 'defense', oudlers: 1, takerPoints: 4 },
  ])(
    'returns null when the side without a trick keeps the Excuse for 4 points: %j',
    (overrides) => {
      expect(findHint(overrides)).toBeNull();
    },
  );
});
