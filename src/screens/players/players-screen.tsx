import { partition } from 'es-toolkit/array';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { RowGroup } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Footer } from '@/components/footer';
import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/screen-header';
import { ScrollContent } from '@/components/scroll-content';
import { Section } from '@/components/section';
import type { Player } from '@/domain/player';
import { addInitials, type PlayerWithInitials } from '@/domain/player-initials';
import { gameCountByPlayerIdAtom, playersAtom } from '@/state/players';

import { useFocusedAtomValue } from '../shared/use-focused-atom-value';
import { PlayerEditorSheet } from './player-editor-sheet';
import { PlayerMenu } from './player-menu';
import { PlayerRow } from './player-row';

export function PlayersScreen(): ReactElement {
  const { t } = useTranslation();
  const players = addInitials(useAtomValue(playersAtom));
  const gameCountByPlayerId = useFocusedAtomValue(gameCountByPlayerIdAtom);
  const [isCreating, setIsCreating] = useState(false);
  const [menuPlayer, setMenuPlayer] = useState<Player | null>(null);
  const [archivedPlayers, currentPlayers] = partition(players, (player) => player.archived);

  const renderRow = (player: PlayerWithInitials): ReactElement => (
    <PlayerRow
      key={player.id}
      player={player}
      gameCount={gameCountByPlayerId[player.id] ?? 0}
      onOpenMenu={() => setMenuPlayer(player)}
    />
  );

  return (
    <Screen>
      <TabHeader title={t('common.tabs.players')} />
      <ScrollContent>
        {players.length === 0 && (
          <EmptyState
            icon={Users}
            title={t('players.emptyTitle')}
            message={t('players.emptyMessage')}
          />
        )}
        {currentPlayers.length > 0 && <RowGroup>{currentPlayers.map(renderRow)}</RowGroup>}
        {archivedPlayers.length > 0 && (
          <Section title={t('players.archived')}>
            <RowGroup>{archivedPlayers.map(renderRow)}</RowGroup>
          </Section>
        )}
      </ScrollContent>
      <Footer variant="tab">
        <Button label={t('players.newPlayer')} icon={Plus} onPress={() => setIsCreating(true)} />
      </Footer>
      {isCreating && <PlayerEditorSheet player={null} onClose={() => setIsCreating(false)} />}
      {menuPlayer && (
        <PlayerMenu
          player={menuPlayer}
          hasGames={menuPlayer.id in gameCountByPlayerId}
          onClose={() => setMenuPlayer(null)}
        />
      )}
    </Screen>
  );
}
