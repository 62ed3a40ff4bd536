import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createPlayerOption, OptionGroup } from '@/components/option-group';
import type { PlayerWithInitials } from '@/domain/player-initials';
import { OUDLER_COUNTS } from '@/domain/round';
import {
  type DraftContext,
  getSelectableContracts,
  type RoundDraft,
  setDraftTaker,
} from '@/domain/round-draft';
import type { RuleSet } from '@/domain/rule-set';
import { describeContractValue } from '@/i18n/descriptions';
import { useFormatters } from '@/i18n/formatters';

import type { UpdateDraft } from './round-entry';

type StepProps<Field extends keyof RoundDraft> = Pick<RoundDraft, Field> & {
  onUpdateDraft: UpdateDraft;
};

export function TakerStep({
  players,
  takerId,
  onUpdateDraft,
}: StepProps<'takerId'> & { players: PlayerWithInitials[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionGroup
      label={t('tarot.taker')}
      options={players.map(createPlayerOption)}
      value={takerId}
      onChange={(playerId) => onUpdateDraft((draft) => setDraftTaker(draft, playerId))}
    />
  );
}

export function ContractStep({
  context,
  contract,
  onUpdateDraft,
}: StepProps<'contract'> & { context: DraftContext }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <OptionGroup
      label={t('tarot.contract')}
      options={getSelectableContracts(context).map((value) => ({
        value,
        label: t(`tarot.contracts.${value}`),
        shortLabel: t(`tarot.contractShortNames.${value}`),
        caption: describeContractValue(formatters, value, context.rules),
      }))}
      value={contract}
      onChange={(value) => onUpdateDraft((draft) => ({ ...draft, contract: value }))}
    />
  );
}

/** The taker's own option means playing alone. */
export function PartnerStep({
  players,
  takerId,
  call,
  onUpdateDraft,
}: StepProps<'takerId' | 'call'> & { players: PlayerWithInitials[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionGroup
      label={t('tarot.partner')}
      options={players.map((player) => ({
        ...createPlayerOption(player),
        caption: player.id === takerId ? t('roundEntry.alone') : undefined,
      }))}
      value={call && (call.partnerId ?? takerId)}
      onChange={(playerId) =>
        onUpdateDraft((draft) => ({
          ...draft,
          call: { partnerId: playerId === takerId ? null : playerId },
        }))
      }
    />
  );
}

export function OudlersStep({
  rules,
  oudlers,
  onUpdateDraft,
}: StepProps<'oudlers'> & { rules: RuleSet }): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionGroup
      label={t('roundEntry.attackOudlers')}
      options={OUDLER_COUNTS.map((value) => ({
        value,
        label: String(value),
        caption: t('roundEntry.threshold', { threshold: rules.thresholds[value] }),
      }))}
      value={oudlers}
      onChange={(value) => onUpdateDraft((draft) => ({ ...draft, oudlers: value }))}
    />
  );
}
