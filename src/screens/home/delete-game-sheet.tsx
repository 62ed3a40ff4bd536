import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { useToast } from '@/components/toast';
import { joinNames, useFormatters } from '@/i18n/formatters';
import { deleteGameAtom } from '@/state/game-actions';
import type { GameOverview } from '@/state/game-list';

export function DeleteGameSheet({
  game,
  onClose,
}: {
  game: GameOverview;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatGameName } = useFormatters();
  const { handleResult } = useToast();
  const deleteGame = useSetAtom(deleteGameAtom);
  return (
    <ConfirmSheet
      title={t('home.deleteTitle')}
      message={t('home.deleteMessage', {
        name: formatGameName(game),
        rounds: t('common.roundCount', { count: game.roundCount }),
        players: joinNames(game.players),
      })}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={() => handleResult(deleteGame(game.id), onClose)}
      onClose={onClose}
    />
  );
}
