import { buildRound } from '@test/builders';
import { buildDraft, buildDraftContext } from '@test/draft-builders';
import { omit } from 'es-toolkit/object';

import { resolveDraft } from './draft-resolution';
import { createCardPointsInput, createPointsInput } from './points-input';
import { getResultError, unwrapResult } from './result';
import { createDraftFromRound } from './round-draft';

describe('resolveDraft', () => {
  test.each([
    ['missingTaker', { takerId: null, contract: null }],
    ['missingContract', { contract: null, oudlers: null }],
    ['missingOudlers', { oudlers: null }],
    ['missingPoints', { points: createPointsInput('points', null, null) }],
    ['missingMargin', { points: createPointsInput('margin', null, null) }],
    ['missingCards', { points: createPointsInput('cards', null, null), oudlers: null }],
    ['pointsOutOfRange', { points: createCardPointsInput('attack', 92) }],
  ])('returns %s for the first incomplete step', (expectedKind, overrides) => {
    const result = resolveDraft(buildDraft(overrides), buildDraftContext());

    expect(getResultError(result)?.kind).toBe(expectedKind);
  });

  test.each([5, 6, 8])(
    'returns missingPartner for an unanswered call with %d active players',
    (playerCount) => {
      const result = resolveDraft(
        buildDraft({ takerId: 'margot' }),
        buildDraftContext(playerCount),
      );

      expect(getResultError(result)).toEqual({ kind: 'missingPartner' });
    },
  );

  test('omits the contract and bonuses from an all-passed round', () => {
    const context = buildDraftContext();

    const result = resolveDraft(buildDraft({ isPassed: true }), context);

    expect(unwrapResult(result)).toEqual({ kind: 'passed', ...context.defaultLineup });
  });

  test('uses the corrected lineup', () => {
    const context = buildDraftContext();
    const original = context.defaultLineup;
    const lineupCorrection = { original, corrected: { ...original, dealerPlayerId: 'leo' } };

    const result = resolveDraft(buildDraft({ lineupCorrection }), context);

    expect(unwrapResult(result).dealerPlayerId).toBe('leo');
  });

  test.each([
    { kind: 'passed' },
    { partnerId: null },
    { partnerId: 'hugo', takerPoints: 40.5 },
    { oudlers: 0, takerPoints: 0, chelem: 'defense' },
    { poigneeAttack: 'double', secondPoignee: 'simple' },
    { petitAuBout: 'defense', poigneeDefense: 'triple', miseres: ['leo', 'leo'] },
  ])('inverts createDraftFromRound for %j', (overrides) => {
    const context = buildDraftContext(5);
    const round = omit(buildRound(overrides, context.defaultLineup), ['pousseMultiplier']);

    expect(unwrapResult(resolveDraft(createDraftFromRound(round), context))).toEqual(round);
  });
});
