import { useSetAtom } from 'jotai';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { ButtonRow } from '@/components/list-row';
import { useToast } from '@/components/toast';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import type { Game } from '@/domain/game';
import { startRematchAtom } from '@/state/game-setup';

export function RematchRow({ game, dealerName }: { game: Game; dealerName: string }): ReactElement {
  const { t } = useTranslation();
  const { handleResult } = useToast();
  const { resetToHome, runIfFocused } = useScreenNavigation();
  const startRematch = useSetAtom(startRematchAtom);
  const openRematch = (): void =>
    handleResult(startRematch(game), (gameId) => resetToHome(`/game/${gameId}`));
  return (
    <RowGroup>
      <ButtonRow
        title={t('summary.rematch')}
        subtitle={t('summary.rematchHint', { name: dealerName })}
        icon={Repeat}
        hasStrongTitle
        onPress={() => runIfFocused(openRematch)}
      />
    </RowGroup>
  );
}
