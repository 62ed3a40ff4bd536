import { useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useToast } from '@/components/toast';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import type { RoundDraft } from '@/domain/round-draft';
import { updateGameAtom } from '@/state/game-actions';

import { type GameProps, GameRoute } from '../shared/game-route';
import { ManagedSeatList } from './managed-seat-list';
import { SeatChangesSheet } from './seat-changes-sheet';
import { useStagedGame } from './use-staged-game';

function ManagePlayers({ game }: GameProps): ReactElement {
  const { t } = useTranslation();
  const { handleResult } = useToast();
  const { runIfFocused } = useScreenNavigation();
  const updateGame = useSetAtom(updateGameAtom);
  const { stagedGame, hasChanges, error, stageTransition } = useStagedGame(game);
  const { discardSheet, goBackAfterSave } = useDiscardGuard(hasChanges);
  const [isConfirming, setIsConfirming] = useState(false);

  const saveChanges = (draft: RoundDraft | undefined): void =>
    handleResult(
      updateGame(stagedGame, { draft, undoableAction: { kind: 'seatsChanged' } }),
      goBackAfterSave,
    );

  return (
    <Screen>
      <ScreenHeader title={t('seating.manageTitle')} navigationKind="close" />
      <ManagedSeatList game={stagedGame} onTransition={stageTransition} />
      <Footer>
        <ErrorBanner error={error} />
        <Button
          label={t('seating.apply')}
          isDisabled={!hasChanges}
          onPress={() => setIsConfirming(true)}
        />
      </Footer>
      {isConfirming && (
        <SeatChangesSheet
          game={game}
          stagedGame={stagedGame}
          onConfirm={(draft) => runIfFocused(() => saveChanges(draft))}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

export function ManagePlayersScreen(): ReactElement {
  return <GameRoute component={ManagePlayers} />;
}
