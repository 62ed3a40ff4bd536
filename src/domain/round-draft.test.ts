import { buildRules } from '@test/builders';
import { buildDraft, buildDraftContext } from '@test/draft-builders';

import { EMPTY_CARD_PILE } from './deck';
import { createCardPointsInput } from './points-input';
import { NO_BONUSES } from './round';
import {
  createEmptyDraft,
  getSelectableContracts,
  isDraftEmpty,
  reconcileDraft,
  setDraftPoints,
  setDraftTaker,
} from './round-draft';

const ALONE = { partnerId: null };
const WITH_HUGO = { partnerId: 'hugo' };

describe('isDraftEmpty', () => {
  test.each(['points', 'margin', 'cards'])('returns true for a new draft in %s mode', (mode) => {
    expect(isDraftEmpty(createEmptyDraft(mode))).toBe(true);
  });

  test('returns true when only the side of the points is selected', () => {
    const points = createCardPointsInput('defense', null);

    expect(isDraftEmpty({ ...createEmptyDraft('points'), points })).toBe(true);
  });

  test.each([
    ['takerId', 'hugo'],
    ['isPassed', true],
    ['oudlers', 0],
    ['points', createCardPointsInput('attack', 0)],
    ['bonuses', { ...NO_BONUSES, petitAuBout: 'attack' }],
  ])('returns false when %s is set', (field, value) => {
    expect(isDraftEmpty({ ...createEmptyDraft('points'), [field]: value })).toBe(false);
  });
});

describe('getSelectableContracts', () => {
  test('returns the four official contracts by default', () => {
    expect(getSelectableContracts(buildDraftContext())).toEqual([
      'petite',
      'garde',
      'gardeSans',
      'gardeContre',
    ]);
  });

  test('lists pousse between petite and garde when pousseContractEnabled is true', () => {
    const context = { rules: buildRules({ pousseContractEnabled: true }), recordedContract: null };

    expect(getSelectableContracts(context).slice(0, 3)).toEqual(['petite', 'pousse', 'garde']);
  });

  test('lists a recorded pousse when pousseContractEnabled is false', () => {
    expect(getSelectableContracts({ rules: buildRules(), recordedContract: 'pousse' })).toContain(
      'pousse',
    );
  });
});

describe('setDraftTaker', () => {
  test('clears isPassed', () => {
    expect(setDraftTaker(buildDraft({ isPassed: true }), 'leo')).toMatchObject({
      takerId: 'leo',
      isPassed: false,
    });
  });

  test('clears the answer "alone" when the taker changes', () => {
    expect(setDraftTaker(buildDraft({ call: ALONE }), 'leo').call).toBeNull();
  });

  test('keeps the answer "alone" for the same taker', () => {
    expect(setDraftTaker(buildDraft({ call: ALONE }), 'camille').call).toEqual(ALONE);
  });

  test('keeps the partner when the taker changes', () => {
    expect(setDraftTaker(buildDraft({ call: WITH_HUGO }), 'leo').call).toEqual(WITH_HUGO);
  });
});

describe('setDraftPoints', () => {
  test.each([
    ['attack', 0],
    ['defense', 3],
  ])('an empty pile on the %s side sets oudlers to %d', (side, expectedOudlers) => {
    const draft = setDraftPoints(buildDraft(), { mode: 'cards', side, pile: EMPTY_CARD_PILE });

    expect(draft.oudlers).toBe(expectedOudlers);
  });

  test('keeps oudlers until a card is counted', () => {
    expect(
      setDraftPoints(buildDraft(), { mode: 'cards', side: 'attack', pile: null }).oudlers,
    ).toBe(2);
  });
});

describe('reconcileDraft', () => {
  test.each([ALONE, WITH_HUGO])('keeps a valid draft with call=%j', (call) => {
    const draft = buildDraft({ call });

    expect(reconcileDraft(draft, buildDraftContext(5))).toEqual(draft);
  });

  test('clears a taker who is no longer dealt in', () => {
    expect(reconcileDraft(buildDraft({ takerId: 'margot' }), buildDraftContext(4))).toEqual(
      buildDraft({ takerId: null }),
    );
  });

  test.each([
    ['4 players are dealt in', 4, { call: WITH_HUGO }],
    ['the partner is the taker', 5, { takerId: 'hugo', call: WITH_HUGO }],
    ['the partner is dead', 6, { takerId: 'hugo', call: { partnerId: 'camille' } }],
    ['the taker who played alone is dead', 6, { takerId: 'camille', call: ALONE }],
  ])('clears the call when %s', (_title, playerCount, overrides) => {
    expect(reconcileDraft(buildDraft(overrides), buildDraftContext(playerCount)).call).toBeNull();
  });

  test('clears a contract that is no longer selectable', () => {
    expect(
      reconcileDraft(buildDraft({ contract: 'pousse' }), buildDraftContext()).contract,
    ).toBeNull();
  });

  test('clears a second poignée without a first', () => {
    const draft = buildDraft({ bonuses: { ...NO_BONUSES, secondPoignee: 'simple' } });

    expect(reconcileDraft(draft, buildDraftContext()).bonuses.secondPoignee).toBe('none');
  });

  test('drops the Misère of a player who is no longer dealt in', () => {
    const draft = buildDraft({ bonuses: { ...NO_BONUSES, miseres: ['hugo', 'margot'] } });

    expect(reconcileDraft(draft, buildDraftContext(4)).bonuses.miseres).toEqual(['hugo']);
  });

  describe('with a correction that deals in the dead dealer', () => {
    const context = buildDraftContext(6);
    const corrected = {
      dealerPlayerId: 'noe',
      dealtPlayerIds: ['camille', 'hugo', 'ines', 'leo', 'margot'],
      deadPlayerIds: ['noe'],
    };
    const draft = buildDraft({ lineupCorrection: { original: context.defaultLineup, corrected } });

    test('validates the taker against the corrected lineup', () => {
      expect(reconcileDraft(draft, context).takerId).toBe('camille');
    });

    test('drops the correction when one of its players has no seat', () => {
      const seatedPlayerIds = ['camille', 'hugo', 'ines', 'leo', 'margot'];

      expect(reconcileDraft(draft, { ...context, seatedPlayerIds }).lineupCorrection).toBeNull();
    });

    test('drops the correction when defaultLineup changes', () => {
      expect(reconcileDraft(draft, buildDraftContext(7)).lineupCorrection).toBeNull();
    });
  });
});
