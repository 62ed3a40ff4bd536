import { difference, intersection, xor } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { createPlayerOption, OptionGrid, OptionGroup } from '@/components/option-group';
import { Text } from '@/components/primitives';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { getCurrentRules } from '@/domain/game';
import { getOrderedParticipantIds } from '@/domain/game-rounds';
import type { PlayerId } from '@/domain/player';
import { getParticipantIds, hasValidDealtPlayerCount, type Lineup } from '@/domain/round';
import { createLineup, getSeatedPlayerIds, splitParticipants } from '@/domain/seating';

import type { RoundEntry } from './round-entry';

interface LineupSheetProps {
  entry: RoundEntry;
  initialLineup: Lineup;
  /** The round after this one is dealt by the player who follows the chosen dealer. */
  movesDeal?: boolean;
  onChange: (lineup: Lineup) => void;
  onClose: () => void;
}

export function LineupSheet({
  entry,
  initialLineup,
  movesDeal,
  onChange,
  onClose,
}: LineupSheetProps): ReactElement {
  const { t } = useTranslation();
  const [lineup, setLineup] = useState(initialLineup);
  const participantIds = getOrderedParticipantIds(entry.game, lineup);
  const seatedPlayerIds = getSeatedPlayerIds(entry.game.seats);
  const absentPlayerIds = difference(seatedPlayerIds, getParticipantIds(initialLineup));
  const options = participantIds.map(entry.getPlayer).map(createPlayerOption);
  const isValid = hasValidDealtPlayerCount(lineup);
  const hasChanges = !isEqual(lineup, initialLineup);

  const selectDealer = (dealerPlayerId: PlayerId): void =>
    setLineup(createLineup(participantIds, dealerPlayerId, lineup.dealtPlayerIds.length));
  const toggleDeadPlayer = (playerId: PlayerId): void =>
    setLineup(
      splitParticipants(
        participantIds,
        lineup.dealerPlayerId,
        xor(lineup.deadPlayerIds, [playerId]),
      ),
    );
  const toggleParticipant = (playerId: PlayerId): void => {
    const newParticipantIds = intersection(seatedPlayerIds, xor(participantIds, [playerId]));
    const { dealerPlayerId } = playerId === lineup.dealerPlayerId ? initialLineup : lineup;
    setLineup(
      createLineup(
        newParticipantIds,
        dealerPlayerId,
        getCurrentRules(entry.game).maxDealtPlayerCount,
      ),
    );
  };
  const applyLineup = (): void => {
    if (hasChanges) {
      onChange(lineup);
    }
    onClose();
  };

  return (
    <Sheet
      title={t('roundEntry.lineup.title')}
      hasUnsavedChanges={hasChanges}
      onClose={onClose}
      footer={<Button label={t('seating.apply')} isDisabled={!isValid} onPress={applyLineup} />}
    >
      {absentPlayerIds.length > 0 && (
        <Section title={t('roundEntry.lineup.absent')} isDense>
          <OptionGrid
            label={t('roundEntry.lineup.absent')}
            role="checkbox"
            options={absentPlayerIds.map(entry.getPlayer).map(createPlayerOption)}
            selectedValues={participantIds}
            onPress={toggleParticipant}
          />
        </Section>
      )}
      <OptionGroup
        label={t('tarot.dealer')}
        options={options}
        value={lineup.dealerPlayerId}
        onChange={selectDealer}
      />
      <Section title={t('roundEntry.lineup.dead')} isDense>
        <OptionGrid
          label={t('roundEntry.lineup.dead')}
          role="checkbox"
          options={options}
          selectedValues={lineup.deadPlayerIds}
          onPress={toggleDeadPlayer}
        />
        {isValid ? (
          <Text variant="caption" fontSize={12} paddingLeft="xs">
            {t(movesDeal ? 'roundEntry.lineup.rotationHint' : 'roundEntry.lineup.hint')}
          </Text>
        ) : (
          <FieldError message={t('errors.invalidDealtPlayerCount')} />
        )}
      </Section>
    </Sheet>
  );
}
