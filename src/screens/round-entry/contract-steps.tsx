import type { ReactElement } from 'react';

import type { GetPlayer } from '@/domain/player-lookup';
import { hasPartnerStep, type Lineup } from '@/domain/round';
import type { DraftContext, RoundDraft } from '@/domain/round-draft';

import { BonusChips } from './bonus-chips';
import { ContractStep, OudlersStep, PartnerStep, TakerStep } from './declaration-steps';
import { PointsStep } from './points-step';
import type { UpdateDraft } from './round-entry';

interface ContractStepsProps {
  draft: RoundDraft;
  lineup: Lineup;
  context: DraftContext;
  getPlayer: GetPlayer;
  onUpdateDraft: UpdateDraft;
  onOpenBonuses: () => void;
}

/** Each step receives only its own fields, so a key press renders the points step alone. */
export function ContractSteps({
  draft,
  lineup,
  context,
  getPlayer,
  onUpdateDraft,
  onOpenBonuses,
}: ContractStepsProps): ReactElement {
  const players = lineup.dealtPlayerIds.map(getPlayer);
  const { rules } = context;
  return (
    <>
      <TakerStep players={players} takerId={draft.takerId} onUpdateDraft={onUpdateDraft} />
      <ContractStep context={context} contract={draft.contract} onUpdateDraft={onUpdateDraft} />
      {hasPartnerStep(lineup) && (
        <PartnerStep
          players={players}
          takerId={draft.takerId}
          call={draft.call}
          onUpdateDraft={onUpdateDraft}
        />
      )}
      {draft.points.mode !== 'cards' && (
        <OudlersStep rules={rules} oudlers={draft.oudlers} onUpdateDraft={onUpdateDraft} />
      )}
      <PointsStep
        rules={rules}
        oudlers={draft.oudlers}
        points={draft.points}
        onUpdateDraft={onUpdateDraft}
      />
      <BonusChips
        rules={rules}
        bonuses={draft.bonuses}
        getPlayer={getPlayer}
        onPress={onOpenBonuses}
      />
    </>
  );
}
