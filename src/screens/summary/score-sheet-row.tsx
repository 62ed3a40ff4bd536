import { useSetAtom } from 'jotai';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { ButtonRow } from '@/components/list-row';
import { Spinner } from '@/components/spinner';
import type { Game } from '@/domain/game';
import type { GetPlayer } from '@/domain/player-lookup';
import { shareScoreSheetAtom } from '@/state/sharing';

import type { GameSharing } from '../shared/use-game-sharing';
import { buildPrintableSheet } from './printable-sheet';

interface ScoreSheetRowProps {
  game: Game;
  getPlayer: GetPlayer;
  sharing: GameSharing;
}

export function ScoreSheetRow({ game, getPlayer, sharing }: ScoreSheetRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const shareScoreSheet = useSetAtom(shareScoreSheetAtom);
  return (
    <RowGroup>
      <ButtonRow
        title={t('summary.pdf')}
        subtitle={t('summary.pdfHint')}
        icon={Printer}
        trailing={sharing.runningShareKind === 'pdf' && <Spinner />}
        onPress={() =>
          sharing.runShare('pdf', () =>
            shareScoreSheet(game, buildPrintableSheet(t, i18n.language, game, getPlayer)),
          )
        }
      />
    </RowGroup>
  );
}
