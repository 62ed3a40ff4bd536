import { getSamplePlayerIds } from '@dev/fixtures/sample-players';
import { buildRound } from '@test/builders';

import { getResultError } from './result';
import { validateRoundInput } from './round-validation';

// The default round deals in camille (the taker), hugo, ines and leo.
const SEATED_PLAYER_IDS = getSamplePlayerIds(6);
const FIVE_PLAYER_IDS = getSamplePlayerIds(5);
const IMPORTED = { kind: 'imported', dealtPlayerIds: ['camille', 'hugo'] };

describe('validateRoundInput', () => {
  test.each([
    { takerPoints: 0 },
    { takerPoints: 40.5 },
    { takerPoints: 91, oudlers: 0 },
    { dealtPlayerIds: FIVE_PLAYER_IDS, partnerId: 'hugo' },
    { dealtPlayerIds: FIVE_PLAYER_IDS, partnerId: null },
    { dealerPlayerId: 'noe', deadPlayerIds: ['noe'] },
    { poigneeDefense: 'simple', secondPoignee: 'simple' },
    { miseres: ['hugo', 'hugo'] },
    { kind: 'passed' },
    { kind: 'penalty', penaltyAmount: 1000 },
    { ...IMPORTED, deltas: { camille: 5, hugo: -5 } },
  ])('accepts %j', (overrides) => {
    expect(getResultError(validateRoundInput(buildRound(overrides), SEATED_PLAYER_IDS))).toBeNull();
  });

  test.each([
    ['takerPoints', { takerPoints: -0.5 }],
    ['takerPoints', { takerPoints: 91.5 }],
    ['takerPoints', { takerPoints: 40.25 }],
    ['takerPoints', { takerPoints: NaN }],
    ['oudlers', { oudlers: 4 }],
    ['contract', { contract: 'prise' }],
    ['takerId', { takerId: 'noe', deadPlayerIds: ['noe'] }],
    ['partnerId', { partnerId: 'hugo' }],
    ['partnerId', { dealtPlayerIds: FIVE_PLAYER_IDS, partnerId: 'camille' }],
    ['partnerId', { dealtPlayerIds: FIVE_PLAYER_IDS, partnerId: 'noe' }],
    ['dealerPlayerId', { dealerPlayerId: 'noe' }],
    ['dealtPlayerIds', { dealtPlayerIds: ['camille', 'hugo'] }],
    ['dealtPlayerIds', { dealtPlayerIds: SEATED_PLAYER_IDS }],
    ['dealtPlayerIds', { dealtPlayerIds: ['camille', 'hugo', 'hugo'] }],
    ['dealtPlayerIds', { dealtPlayerIds: ['camille', 'hugo', 'unseated'] }],
    ['dealtPlayerIds', { deadPlayerIds: ['hugo'] }],
    ['secondPoignee', { secondPoignee: 'simple' }],
    [
      'secondPoignee',
      { poigneeAttack: 'simple', poigneeDefense: 'simple', secondPoignee: 'simple' },
    ],
    ['miseres', { miseres: ['noe'] }],
    ['miseres', { miseres: ['hugo', 'hugo', 'hugo'] }],
    ['penaltyAmount', { kind: 'penalty', penaltyAmount: 0 }],
    ['penaltyAmount', { kind: 'penalty', penaltyAmount: 1001 }],
    ['penaltyAmount', { kind: 'penalty', penaltyAmount: 1.5 }],
    ['penalizedPlayerId', { kind: 'penalty', penalizedPlayerId: 'noe' }],
    ['deltas', { ...IMPORTED, deltas: { camille: 5, hugo: -4 } }],
    ['deltas', { ...IMPORTED, deltas: { camille: 5, ines: -5 } }],
    ['deltas', { ...IMPORTED, deltas: { camille: 0.5, hugo: -0.5 } }],
    ['deltas', { ...IMPORTED, deltas: { camille: 10_000_000, hugo: -10_000_000 } }],
  ])('rejects the field %s of %j', (field, overrides) => {
    const result = validateRoundInput(buildRound(overrides), SEATED_PLAYER_IDS);

    expect(getResultError(result)).toEqual({ kind: 'invalidRound', field });
  });
});
