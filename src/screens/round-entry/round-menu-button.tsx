import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { IconButton } from '@/components/icon-button';
import { MenuSheet } from '@/components/menu-sheet';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import { getRoundRules } from '@/domain/game';
import type { RoundId } from '@/domain/round';
import { describeRound } from '@/i18n/descriptions';

import type { RoundEntry } from './round-entry';

interface RoundMenuButtonProps {
  entry: RoundEntry;
  onDeleteRound: (roundId: RoundId) => void;
}

/** The actions on a recorded round. Renders nothing for a new one. */
export function RoundMenuButton({
  entry,
  onDeleteRound,
}: RoundMenuButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { replaceRoute } = useScreenNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'deletion' | null>(null);
  const { game, target, roundIndex, getPlayer } = entry;
  const round = game.rounds[roundIndex];
  if (target.mode !== 'edit' || !round) {
    return null;
  }
  const roundNumber = roundIndex + 1;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={t('common.roundNumber', { roundNumber })}
          onClose={closeSheet}
          items={[
            {
              title: t('roundEntry.insertBefore'),
              icon: BetweenHorizontalStart,
              onPress: () => replaceRoute(`/game/${game.id}/round?mode=insert&roundId=${round.id}`),
            },
            {
              title: t('roundEntry.deleteRound'),
              icon: Trash,
              isDestructive: true,
              opensSheet: true,
              onPress: () => setOpenSheet('deletion'),
            },
          ]}
        />
      )}
      {openSheet === 'deletion' && (
        <ConfirmSheet
          title={t('roundEntry.deleteTitle', { roundNumber })}
          message={`${describeRound(t, round, getRoundRules(game, round), getPlayer)}.`}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => {
            closeSheet();
            onDeleteRound(round.id);
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
