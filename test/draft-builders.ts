import { createDraftContext } from '@/domain/game-draft';
import { createCardPointsInput } from '@/domain/points-input';
import { createEmptyDraft, type DraftContext, type RoundDraft } from '@/domain/round-draft';

import { buildGame } from './builders';

/** By default Camille's Garde with 2 oudlers and 41 points. The partner step is unanswered. */
export function buildDraft(overrides: Partial<RoundDraft> = {}): RoundDraft {
  return {
    ...createEmptyDraft('points'),
    takerId: 'camille',
    contract: 'garde',
    oudlers: 2,
    points: createCardPointsInput('attack', 41),
    ...overrides,
  };
}

/** The context of the first round of `buildGame`, which Camille deals. */
export function buildDraftContext(playerCount = 4): DraftContext {
  return createDraftContext(buildGame({ playerCount }));
}
