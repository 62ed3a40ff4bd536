import { useAtomValue, useSetAtom } from 'jotai';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { ButtonRow } from '@/components/list-row';
import { Text } from '@/components/primitives';
import { Section } from '@/components/section';
import { MAX_ACTIVE_PLAYER_COUNT } from '@/domain/limits';
import type { Player } from '@/domain/player';
import { joinNames } from '@/i18n/formatters';
import { latestGamePlayersAtom } from '@/state/game-list';
import { gameSetupAtom } from '@/state/game-setup';

import { NewPlayerSheet } from '../shared/new-player-sheet';
import { PlayerPicker } from '../shared/player-picker';

export function AddPlayersSection({ seatedPlayers }: { seatedPlayers: Player[] }): ReactElement {
  const { t } = useTranslation();
  const updateSetup = useSetAtom(gameSetupAtom);
  const latestGamePlayers = useAtomValue(latestGamePlayersAtom);
  const [isCreating, setIsCreating] = useState(false);
  const seatedPlayerIds = seatedPlayers.map(({ id }) => id);

  const seatPlayer = (player: Player): void => {
    const playerIds = [...seatedPlayerIds, player.id];
    updateSetup({ playerIds });
    if (playerIds.length === MAX_ACTIVE_PLAYER_COUNT) {
      setIsCreating(false);
    }
  };

  if (seatedPlayers.length === MAX_ACTIVE_PLAYER_COUNT) {
    return (
      <Text variant="caption" paddingLeft="xs">
        {t('seating.tableFull')}
      </Text>
    );
  }
  return (
    <>
      {seatedPlayers.length === 0 && latestGamePlayers.length > 0 && (
        <RowGroup>
          <ButtonRow
            title={t('seating.lastTable')}
            subtitle={joinNames(latestGamePlayers)}
            icon={Repeat}
            onPress={() => updateSetup({ playerIds: latestGamePlayers.map(({ id }) => id) })}
          />
        </RowGroup>
      )}
      <Section title={t('players.add')}>
        <PlayerPicker
          excludedPlayerIds={seatedPlayerIds}
          onPick={seatPlayer}
          onNewPlayer={() => setIsCreating(true)}
        />
      </Section>
      {isCreating && (
        <NewPlayerSheet
          caption={
            seatedPlayers.length > 0
              ? t('seating.seated', { names: joinNames(seatedPlayers) })
              : undefined
          }
          onCreated={seatPlayer}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
