import { unionBy } from 'es-toolkit/array';
import Layers from 'lucide-react-native/icons/layers';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { RowGroup } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { type Game, getNextLineup } from '@/domain/game';
import type { PlayerId } from '@/domain/player';
import { getActivePlayerIds, type SeatState } from '@/domain/seating';
import { describeDeadPlayers } from '@/i18n/descriptions';
import { joinNames } from '@/i18n/formatters';

import { usePlayerLookup } from '../shared/use-player-lookup';

interface SeatChangesSheetProps {
  game: Game;
  stagedGame: Game;
  onConfirm: () => void;
  onClose: () => void;
}

function getSeatState(game: Game, playerId: PlayerId): SeatState {
  return game.seats.find((seat) => seat.playerId === playerId)?.state ?? 'removed';
}

function getChangeKind(
  oldState: SeatState,
  newState: SeatState,
): 'joined' | 'resumed' | 'paused' | 'removed' {
  if (newState !== 'active') {
    return newState;
  }
  return oldState === 'paused' ? 'resumed' : 'joined';
}

export function SeatChangesSheet({
  game,
  stagedGame,
  onConfirm,
  onClose,
}: SeatChangesSheetProps): ReactElement {
  const { t } = useTranslation();
  const allSeats = unionBy(stagedGame.seats, game.seats, (seat) => seat.playerId);
  const getPlayer = usePlayerLookup(allSeats);
  const lineup = getNextLineup(stagedGame);
  const changes = allSeats
    .map(({ playerId }) => ({
      player: getPlayer(playerId),
      oldState: getSeatState(game, playerId),
      newState: getSeatState(stagedGame, playerId),
    }))
    .filter(({ oldState, newState }) => oldState !== newState);
  return (
    <ConfirmSheet
      title={t('seating.confirmTitle')}
      confirmLabel={t('seating.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {changes.length > 0 && (
        <RowGroup>
          {changes.map(({ player, oldState, newState }) => (
            <ListRow
              key={player.id}
              title={player.name}
              leading={<Avatar player={player} />}
              value={t(`seating.changes.${getChangeKind(oldState, newState)}`)}
            />
          ))}
        </RowGroup>
      )}
      <Section title={t('common.roundNumber', { roundNumber: game.rounds.length + 1 })}>
        <RowGroup>
          <ListRow
            icon={Layers}
            title={t('tarot.dealerDeals', { name: getPlayer(lineup.dealerPlayerId).name })}
            subtitle={describeDeadPlayers(t, lineup.deadPlayerIds, getPlayer) ?? undefined}
          />
          <ListRow
            icon={ListOrdered}
            title={t('seating.dealingOrder')}
            subtitle={joinNames(getActivePlayerIds(stagedGame.seats).map(getPlayer))}
          />
        </RowGroup>
      </Section>
    </ConfirmSheet>
  );
}
