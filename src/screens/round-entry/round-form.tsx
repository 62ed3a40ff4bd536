import { type ReactElement, type ReactNode, useState } from 'react';

import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { MISSING_POINTS_KINDS } from '@/domain/draft-resolution';
import { calculatePousseMultiplier } from '@/domain/pousse';
import {
  type DraftContext,
  getDraftLineup,
  reconcileDraft,
  type RoundDraft,
} from '@/domain/round-draft';

import { BonusView } from './bonus-view';
import { ContractSteps } from './contract-steps';
import { DraftFooter } from './draft-footer';
import { DraftHeader } from './draft-header';
import { previewDraft } from './draft-preview';
import { PassedNotice } from './passed-notice';
import type { RoundEntry, UpdateDraft } from './round-entry';
import { useRoundSubmission } from './use-round-submission';

interface RoundFormProps {
  entry: RoundEntry;
  context: DraftContext;
  /** Not yet reconciled with `context`. */
  rawDraft: RoundDraft;
  onUpdateRawDraft: UpdateDraft;
  hasUnsavedChanges: boolean;
  /** Shown above the steps. */
  notice?: ReactNode;
}

/** The form of a contract or all-passed round. */
export function RoundForm({
  entry,
  context,
  rawDraft,
  onUpdateRawDraft,
  hasUnsavedChanges,
  notice,
}: RoundFormProps): ReactElement {
  const submission = useRoundSubmission(entry, hasUnsavedChanges);
  const [view, setView] = useState<'steps' | 'bonuses' | 'breakdown'>('steps');
  const draft = reconcileDraft(rawDraft, context);
  const lineup = getDraftLineup(draft, context);
  const pousseMultiplier = calculatePousseMultiplier(
    entry.game.rounds,
    entry.roundIndex,
    context.rules,
  );
  const preview = previewDraft(draft, context, pousseMultiplier);
  const needsOnlyPoints =
    !preview.ok && preview.error.kind === MISSING_POINTS_KINDS[draft.points.mode];
  const openBonuses = (): void => setView('bonuses');
  const updateDraft: UpdateDraft = (getNextDraft) =>
    onUpdateRawDraft((current) => getNextDraft(reconcileDraft(current, context)));

  return (
    <Screen variant="modal">
      {view !== 'steps' ? (
        <BonusView
          entry={entry}
          lineup={lineup}
          rules={context.rules}
          bonuses={draft.bonuses}
          preview={preview.ok ? preview.value.contract : null}
          onUpdateDraft={updateDraft}
          revealsBreakdown={view === 'breakdown'}
          onClose={() => setView('steps')}
        />
      ) : (
        <>
          <DraftHeader
            entry={entry}
            lineup={lineup}
            defaultLineup={context.defaultLineup}
            isPassed={draft.isPassed}
            onUpdateDraft={updateDraft}
            onDeleteRound={submission.deleteRound}
          />
          <ScrollContent isDense revealsEnd={needsOnlyPoints && draft.points.mode !== 'cards'}>
            {notice}
            {draft.isPassed ? (
              <PassedNotice entry={entry} rules={context.rules} onUpdateDraft={updateDraft} />
            ) : (
              <ContractSteps
                draft={draft}
                lineup={lineup}
                context={context}
                getPlayer={entry.getPlayer}
                onUpdateDraft={updateDraft}
                onOpenBonuses={openBonuses}
              />
            )}
          </ScrollContent>
        </>
      )}
      <DraftFooter
        entry={entry}
        lineup={lineup}
        preview={preview}
        submission={submission}
        showsDetails={view !== 'steps'}
        onToggleDetails={() => setView(view === 'steps' ? 'breakdown' : 'steps')}
      />
      {submission.discardSheet}
    </Screen>
  );
}
