import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { playSuccessHaptic } from '@/components/haptics';
import { useToast } from '@/components/toast';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import type { Game } from '@/domain/game';
import { updateGameAtom } from '@/state/game-actions';

interface FinishGameSheetProps {
  game: Game;
  hasDraft: boolean;
  onClose: () => void;
}

export function FinishGameSheet({ game, hasDraft, onClose }: FinishGameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { handleResult } = useToast();
  const { navigateToRoute } = useScreenNavigation();
  const updateGame = useSetAtom(updateGameAtom);
  const finishGame = (): void =>
    handleResult(updateGame({ ...game, status: 'finished' }), () => {
      playSuccessHaptic();
      onClose();
      navigateToRoute(`/game/${game.id}/summary`);
    });
  return (
    <ConfirmSheet
      title={t('scoreboard.finishTitle')}
      message={t('scoreboard.finishMessage')}
      confirmLabel={t('scoreboard.finishGame')}
      cancelLabel={t('scoreboard.keepPlaying')}
      onConfirm={finishGame}
      onClose={onClose}
    >
      {hasDraft && <Banner message={t('scoreboard.finishDraftWarning')} />}
    </ConfirmSheet>
  );
}
