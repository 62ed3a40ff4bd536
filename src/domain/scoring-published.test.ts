import { getSamplePlayerIds } from '@dev/fixtures/sample-players';
import { buildRound } from '@test/builders';

import { DEFAULT_RULE_SET } from './rule-set';
import { calculateRoundDeltas } from './scoring';

// Rounds scored by other people. Where a source gives only the margin, oudlers and takerPoints are
// chosen to match it. Where it gives running totals, the deltas are their differences.
// Columns: contract, oudlers, takerPoints, overrides, expectedDeltas (taker, partner, defenders).

const PARTNER = { partnerId: 'hugo' };
const ATTACK_PETIT = { petitAuBout: 'attack' };
const DEFENSE_PETIT = { petitAuBout: 'defense' };
const ATTACK_POIGNEE = { poigneeAttack: 'simple' };
const DEFENSE_POIGNEE = { poigneeDefense: 'simple' };
const CHELEM = { chelem: 'announcedMade' };

const ROUNDS_BY_SOURCE = {
  'Fédération Française de Tarot, official rules (2012), as quoted in public test suites': [
    ['garde', 2, 49, { ...ATTACK_PETIT, ...ATTACK_POIGNEE }, [318, -106, -106, -106]],
    ['gardeSans', 2, 45, DEFENSE_PETIT, [228, -76, -76, -76]],
    ['petite', 2, 34, { ...ATTACK_PETIT, ...ATTACK_POIGNEE }, [-126, 42, 42, 42]],
    ['garde', 2, 52, DEFENSE_POIGNEE, [276, -92, -92, -92]],
    ['garde', 2, 87, { ...ATTACK_PETIT, ...ATTACK_POIGNEE, ...CHELEM }, [1746, -582, -582, -582]],
  ],
  'https://regles2jeux.fr/les-primes-au-tarot': [
    ['garde', 2, 54, ATTACK_PETIT, [288, -96, -96, -96]],
    ['garde', 2, 54, DEFENSE_PETIT, [168, -56, -56, -56]],
  ],
  'pwinckles/card-game-rules, FrenchTarot.md': [
    [
      'garde',
      1,
      60,
      { ...PARTNER, ...DEFENSE_PETIT, ...DEFENSE_POIGNEE },
      [136, 68, -68, -68, -68],
    ],
  ],
  'athimel/zoumtarot, ScoreTest.java': [
    ['garde', 2, 49, {}, [132, -66, -66]],
    ['garde', 2, 49, {}, [198, -66, -66, -66]],
    ['gardeSans', 1, 61, PARTNER, [280, 140, -140, -140, -140]],
    ['gardeSans', 1, 41, {}, [-560, 140, 140, 140, 140]],
    ['petite', 2, 41.5, PARTNER, [52, 26, -26, -26, -26]],
    ['petite', 1, 39, {}, [-111, 37, 37, 37]],
    ['gardeSans', 3, 37, {}, [312, -104, -104, -104]],
    ['gardeContre', 0, 45, {}, [-648, 216, 216, 216]],
    ['garde', 2, 31, PARTNER, [-140, -70, 70, 70, 70]],
    ['garde', 3, 26, PARTNER, [-140, -70, 70, 70, 70]],
    ['gardeSans', 0, 46, PARTNER, [-280, -140, 140, 140, 140]],
    ['gardeContre', 0, 46, PARTNER, [-420, -210, 210, 210, 210]],
    ['gardeContre', 3, 52, {}, [984, -246, -246, -246, -246]],
    ['petite', 2, 40.5, PARTNER, [-52, -26, 26, 26, 26]],
  ],
};

describe.each(Object.entries(ROUNDS_BY_SOURCE))('%s', (_source, rounds) => {
  test.each(rounds)(
    '%s, %d oudlers, %d points and %j scores %j',
    (contract, oudlers, takerPoints, overrides, expectedDeltas) => {
      const dealtPlayerIds = getSamplePlayerIds(expectedDeltas.length);
      const round = buildRound({ dealtPlayerIds, contract, oudlers, takerPoints, ...overrides });

      const deltas = calculateRoundDeltas(round, DEFAULT_RULE_SET);

      expect(dealtPlayerIds.map((playerId) => deltas[playerId])).toEqual(expectedDeltas);
    },
  );
});
