import { useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { RowGroup } from '@/components/card';
import { Sheet } from '@/components/sheet';
import { useToast } from '@/components/toast';
import type { Game } from '@/domain/game';
import { changeGameDate } from '@/domain/game-corrections';
import { updateGameAtom } from '@/state/game-actions';

import { DateRow } from '../shared/date-row';

export function GameDateSheet({
  game,
  onClose,
}: {
  game: Game;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { handleResult } = useToast();
  const updateGame = useSetAtom(updateGameAtom);
  const [timestamp, setTimestamp] = useState(game.createdAt);
  return (
    <Sheet
      title={t('scoreboard.changeDate')}
      hasUnsavedChanges={timestamp !== game.createdAt}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          onPress={() => handleResult(updateGame(changeGameDate(game, timestamp)), onClose)}
        />
      }
    >
      <RowGroup>
        <DateRow label={t('transfer.preview.date')} value={timestamp} onChange={setTimestamp} />
      </RowGroup>
    </Sheet>
  );
}
