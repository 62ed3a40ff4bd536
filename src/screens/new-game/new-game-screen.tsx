import { sample, without } from 'es-toolkit/array';
import { useAtom, useSetAtom } from 'jotai';
import Dices from 'lucide-react-native/icons/dices';
import Layers from 'lucide-react-native/icons/layers';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import type { MenuItem } from '@/components/menu-sheet';
import { Box, Text } from '@/components/primitives';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useToast } from '@/components/toast';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import { MIN_ACTIVE_PLAYER_COUNT } from '@/domain/limits';
import { createActiveSeats, moveItem } from '@/domain/seating';
import { gameSetupAtom, startGameAtom } from '@/state/game-setup';

import { SeatList } from '../shared/seat-list';
import type { SeatListItem } from '../shared/seat-row';
import { usePlayerLookup } from '../shared/use-player-lookup';
import { AddPlayersSection } from './add-players-section';
import { GameOptions } from './game-options';
import { TableDrawing } from './table-drawing';

export function NewGameScreen(): ReactElement {
  const { t } = useTranslation();
  const { handleResult } = useToast();
  const { replaceRoute } = useScreenNavigation();
  const [setup, updateSetup] = useAtom(gameSetupAtom);
  const startGame = useSetAtom(startGameAtom);
  const { playerIds, dealerPlayerId } = setup;
  const players = playerIds.map(usePlayerLookup(createActiveSeats(playerIds)));

  const getMenuItems = ({ player }: SeatListItem): MenuItem[] => [
    {
      title: t('seating.dealsFirst'),
      icon: Layers,
      isHidden: player.id === dealerPlayerId,
      onPress: () => updateSetup({ dealerPlayerId: player.id }),
    },
    {
      title: t('seating.remove'),
      icon: UserMinus,
      isDestructive: true,
      onPress: () => updateSetup({ playerIds: without(playerIds, player.id) }),
    },
  ];

  return (
    <Screen>
      <ScreenHeader title={t('home.newGame')} navigationKind="close" />
      <SeatList
        items={players.map((player) => ({
          player,
          status: 'active',
          badges:
            player.id === dealerPlayerId
              ? [{ label: t('seating.dealsFirst'), tone: 'accent' }]
              : [],
        }))}
        getMenuItems={getMenuItems}
        onMove={(fromIndex, toIndex) =>
          updateSetup({ playerIds: moveItem(playerIds, fromIndex, toIndex) })
        }
        header={
          <>
            <TableDrawing
              players={players}
              dealerPlayerId={dealerPlayerId}
              maxDealtPlayerCount={setup.rules.maxDealtPlayerCount}
            />
            {players.length > 0 && (
              <Box
                flexDirection="row"
                flexWrap="wrap"
                alignItems="center"
                justifyContent="space-between"
                paddingLeft="xs"
              >
                <Text role="heading" variant="sectionLabel" paddingVertical="s">
                  {t('seating.dealingOrder')}
                </Text>
                <Button
                  label={t('seating.randomDealer')}
                  icon={Dices}
                  variant="text"
                  isCompact
                  onPress={() => updateSetup({ dealerPlayerId: sample(playerIds) })}
                />
              </Box>
            )}
          </>
        }
        footer={
          <Box gap="m" paddingTop="m">
            <AddPlayersSection seatedPlayers={players} />
            <GameOptions />
          </Box>
        }
      />
      <Footer>
        <Button
          label={t('seating.start')}
          isDisabled={playerIds.length < MIN_ACTIVE_PLAYER_COUNT}
          onPress={() => handleResult(startGame(), (gameId) => replaceRoute(`/game/${gameId}`))}
        />
      </Footer>
    </Screen>
  );
}
