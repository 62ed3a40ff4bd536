import { useAtomValue } from 'jotai';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { RowGroup } from '@/components/card';
import { ChoiceSheet } from '@/components/choice-list';
import { FigureRow } from '@/components/figure-row';
import { Text } from '@/components/primitives';
import { Section } from '@/components/section';
import type { GameTransfer, IncomingPlayer } from '@/domain/game-transfer';
import { addInitials } from '@/domain/player-initials';
import {
  getResolvedProfile,
  type ProfileMapping,
  reassignProfile,
} from '@/domain/profile-matching';
import { calculateTotals } from '@/domain/ranking';
import type { ImportPlan } from '@/state/game-import';
import { playersAtom } from '@/state/players';

interface PlayerMappingListProps {
  transfer: GameTransfer;
  plan: ImportPlan;
  onChange: (mapping: ProfileMapping) => void;
}

export function PlayerMappingList({
  transfer,
  plan: { mapping, profiles },
  onChange,
}: PlayerMappingListProps): ReactElement {
  const { t } = useTranslation();
  const localPlayers = addInitials(useAtomValue(playersAtom));
  const [editedPlayer, setEditedPlayer] = useState<IncomingPlayer | null>(null);
  const totals = calculateTotals(transfer.game);
  return (
    <Section title={t('transfer.preview.players')}>
      <RowGroup>
        {addInitials(transfer.players).map((player, seatIndex) => {
          const profile = getResolvedProfile(profiles, player.id);
          return (
            <FigureRow
              key={player.id}
              title={player.name}
              subtitle={
                mapping[player.id]
                  ? t('transfer.preview.mappedProfile', { name: profile.name })
                  : t('transfer.preview.newProfile')
              }
              leading={<Avatar player={{ initials: player.initials, color: profile.color }} />}
              figure={{ score: totals[seatIndex]?.total ?? 0 }}
              hasStrongTitle
              onPress={() => setEditedPlayer(player)}
            />
          );
        })}
      </RowGroup>
      <Text variant="caption" paddingHorizontal="xs">
        {t('transfer.preview.playersHint')}
      </Text>
      {editedPlayer && (
        <ChoiceSheet
          title={t('transfer.preview.mappingTitle', { name: editedPlayer.name })}
          choices={[
            { value: null, title: t('transfer.preview.newProfile'), icon: UserPlus },
            ...localPlayers.map((player) => ({
              value: player.id,
              title: player.name,
              leading: <Avatar player={player} size={36} />,
            })),
          ]}
          value={mapping[editedPlayer.id]}
          onChange={(profileId) => onChange(reassignProfile(mapping, editedPlayer.id, profileId))}
          onClose={() => setEditedPlayer(null)}
        />
      )}
    </Section>
  );
}
