import { useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import type { Game } from '@/domain/game';
import { countOutdatedRounds, recomputeRounds } from '@/domain/game-rules';
import { updateGameAtom } from '@/state/game-actions';

import { TotalsComparison } from '../shared/totals-comparison';
import type { HandleSaveResult } from './rule-editor';

interface RecomputeButtonProps {
  /** Already has the edited rules as its current revision. */
  game: Game;
  onSaveResult: HandleSaveResult;
}

export function RecomputeButton({ game, onSaveResult }: RecomputeButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const updateGame = useSetAtom(updateGameAtom);
  const [recomputedGame, setRecomputedGame] = useState<Game | null>(null);
  if (countOutdatedRounds(game) === 0) {
    return null;
  }
  return (
    <>
      <Button
        label={t('rules.recompute')}
        variant="secondary"
        flexGrow={1}
        onPress={() => setRecomputedGame(recomputeRounds(game))}
      />
      {recomputedGame && (
        <ConfirmSheet
          title={t('rules.recomputeTitle')}
          message={t('rules.recomputeMessage')}
          confirmLabel={t('rules.recomputeConfirm')}
          onConfirm={() =>
            onSaveResult(
              updateGame(recomputedGame, { undoableAction: { kind: 'roundsRecomputed' } }),
            )
          }
          onClose={() => setRecomputedGame(null)}
        >
          <TotalsComparison gameBefore={game} gameAfter={recomputedGame} />
        </ConfirmSheet>
      )}
    </>
  );
}
