import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { getRoundRules } from '@/domain/game';
import { deleteRound, findRescoredRound } from '@/domain/game-rounds';
import { unwrapResult } from '@/domain/result';
import type { Round } from '@/domain/round';
import { describeRound } from '@/i18n/descriptions';

import { TotalsComparison } from '../shared/totals-comparison';
import type { RoundEntry } from './round-entry';

interface DeleteRoundSheetProps {
  entry: RoundEntry;
  round: Round;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteRoundSheet({
  entry: { game, roundIndex, roundNumber, getPlayer },
  round,
  onConfirm,
  onClose,
}: DeleteRoundSheetProps): ReactElement {
  const { t } = useTranslation();
  const gameAfter = unwrapResult(deleteRound(game, round.id));
  const rescoredRound = findRescoredRound(game, gameAfter, roundIndex);
  return (
    <ConfirmSheet
      title={
        round.kind === 'penalty'
          ? t('roundEntry.penalty.deleteTitle')
          : t('roundEntry.deleteTitle', { roundNumber })
      }
      message={`${describeRound(t, round, getRoundRules(game, round), getPlayer)}.`}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {rescoredRound && (
        <Banner
          message={t('roundEntry.pousseChange', { multiplier: rescoredRound.pousseMultiplier })}
        />
      )}
      {(round.kind !== 'passed' || rescoredRound) && (
        <TotalsComparison gameBefore={game} gameAfter={gameAfter} />
      )}
    </ConfirmSheet>
  );
}
