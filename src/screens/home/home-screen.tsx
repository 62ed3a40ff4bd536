import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Footer } from '@/components/footer';
import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/screen-header';
import { ScrollContent } from '@/components/scroll-content';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import { gameListAtom } from '@/state/game-list';

import { UndoSnackbar, useRecentUndoSnapshot } from '../shared/undo-snackbar';
import { useFocusedAtomValue } from '../shared/use-focused-atom-value';
import { GameList } from './game-list';

function DeletedGameSnackbar(): ReactElement | null {
  const snapshot = useRecentUndoSnapshot();
  return snapshot?.action.kind === 'gameDeleted' ? <UndoSnackbar action={snapshot.action} /> : null;
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigateToRoute } = useScreenNavigation();
  const { games, isFiltered } = useFocusedAtomValue(gameListAtom);
  const hasGames = games.length > 0 || isFiltered;
  const openImport = (): void => navigateToRoute('/import');
  const newGameButton = (
    <Button label={t('home.newGame')} icon={Plus} onPress={() => navigateToRoute('/new-game')} />
  );
  return (
    <Screen>
      <TabHeader title={t('home.title')}>
        {hasGames && (
          <Button
            label={t('home.import')}
            accessibilityLabel={t('home.importByQr')}
            icon={ScanLine}
            variant="text"
            isCompact
            onPress={openImport}
          />
        )}
      </TabHeader>
      {hasGames ? (
        <GameList games={games} isFiltered={isFiltered} />
      ) : (
        <ScrollContent>
          <EmptyState title={t('home.emptyTitle')} message={t('home.emptyMessage')}>
            {newGameButton}
            <Button
              label={t('home.importByQr')}
              icon={ScanLine}
              variant="secondary"
              onPress={openImport}
            />
          </EmptyState>
        </ScrollContent>
      )}
      <Footer variant="tab">
        <DeletedGameSnackbar />
        {hasGames && newGameButton}
      </Footer>
    </Screen>
  );
}
