import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { MenuSheet } from '@/components/menu-sheet';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import type { RoundId } from '@/domain/round';
import { getRoundTitle } from '@/i18n/descriptions';

import { DeleteRoundSheet } from './delete-round-sheet';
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
  const { game, target, roundIndex, roundNumber } = entry;
  const round = game.rounds[roundIndex];
  if (target.mode !== 'edit' || !round) {
    return null;
  }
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
          title={getRoundTitle(t, round, roundNumber)}
          onClose={closeSheet}
          items={[
            {
              title: t('roundEntry.insertBefore'),
              icon: BetweenHorizontalStart,
              onPress: () => replaceRoute(`/game/${game.id}/round?mode=insert&roundId=${round.id}`),
            },
            {
              title: t(
                round.kind === 'penalty' ? 'roundEntry.penalty.delete' : 'roundEntry.deleteRound',
              ),
              icon: Trash,
              isDestructive: true,
              opensSheet: true,
              onPress: () => setOpenSheet('deletion'),
            },
          ]}
        />
      )}
      {openSheet === 'deletion' && (
        <DeleteRoundSheet
          entry={entry}
          round={round}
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
