import { isEqual } from 'es-toolkit/predicate';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { getCurrentRules, getRoundRules } from '@/domain/game';
import { createDraftContext } from '@/domain/game-draft';
import { getInsertionLineup } from '@/domain/game-rounds';
import { createPointsInput } from '@/domain/points-input';
import {
  type ContractRoundInput,
  getLineup,
  type PassedRoundInput,
  type RoundMetadata,
} from '@/domain/round';
import {
  createDraftFromRound,
  createEmptyDraft,
  isDraftEmpty,
  reconcileDraft,
} from '@/domain/round-draft';
import { getDraftAtom, getHasDraftAtom, updateDraftAtom } from '@/state/drafts';
import { settingsAtom } from '@/state/settings';

import { ResumedDraftNotice } from './resumed-draft-notice';
import type { RoundEntry } from './round-entry';
import { RoundForm } from './round-form';

/** Its draft is stored, so leaving the screen loses nothing and needs no confirmation. */
export function NextRoundForm({ entry }: { entry: RoundEntry }): ReactElement {
  const { game } = entry;
  const { pointsMode } = useAtomValue(settingsAtom);
  const storedDraft = useAtomValue(getDraftAtom(game.id));
  const updateDraft = useSetAtom(updateDraftAtom);
  const hasDraft = useAtomValue(getHasDraftAtom(game.id));
  const [isResumed, setIsResumed] = useState(hasDraft);
  const context = createDraftContext(game);
  const [hasLostAnswers] = useState(
    () => storedDraft !== null && !isEqual(reconcileDraft(storedDraft, context), storedDraft),
  );
  const clearDraft = (): void => {
    updateDraft(game.id, ({ takerId, lineupCorrection }) => ({
      ...createEmptyDraft(pointsMode),
      takerId,
      lineupCorrection,
    }));
    setIsResumed(false);
  };
  return (
    <RoundForm
      entry={entry}
      context={context}
      rawDraft={storedDraft ?? createEmptyDraft(pointsMode)}
      onUpdateRawDraft={(getNextDraft) => updateDraft(game.id, getNextDraft)}
      hasUnsavedChanges={false}
      notice={
        isResumed && <ResumedDraftNotice hasLostAnswers={hasLostAnswers} onClear={clearDraft} />
      }
    />
  );
}

export function InsertedRoundForm({ entry }: { entry: RoundEntry }): ReactElement {
  const { game, roundIndex } = entry;
  const { pointsMode } = useAtomValue(settingsAtom);
  const [draft, setDraft] = useState(() => createEmptyDraft(pointsMode));
  return (
    <RoundForm
      entry={entry}
      context={createDraftContext(game, getInsertionLineup(game, roundIndex))}
      rawDraft={draft}
      onUpdateRawDraft={setDraft}
      hasUnsavedChanges={!isDraftEmpty(draft)}
    />
  );
}

interface EditedRoundFormProps {
  entry: RoundEntry;
  round: (ContractRoundInput | PassedRoundInput) & RoundMetadata;
}

export function EditedRoundForm({ entry, round }: EditedRoundFormProps): ReactElement {
  const { t } = useTranslation();
  const { pointsMode } = useAtomValue(settingsAtom);
  const rules = getCurrentRules(entry.game);
  const [initialDraft] = useState(() => {
    const recordedDraft = createDraftFromRound(round);
    // The cards behind recorded points are unknown, so only a margin can be restored.
    return pointsMode === 'margin' && round.kind === 'contract'
      ? {
          ...recordedDraft,
          points: createPointsInput('margin', round.takerPoints, rules.thresholds[round.oudlers]),
        }
      : recordedDraft;
  });
  const [draft, setDraft] = useState(initialDraft);
  const haveRulesChanged = !isEqual(rules, getRoundRules(entry.game, round));
  return (
    <RoundForm
      entry={entry}
      context={createDraftContext(entry.game, getLineup(round), initialDraft.contract)}
      rawDraft={draft}
      onUpdateRawDraft={setDraft}
      hasUnsavedChanges={!isEqual(draft, initialDraft)}
      notice={haveRulesChanged && <Banner message={t('roundEntry.rulesChanged')} />}
    />
  );
}
