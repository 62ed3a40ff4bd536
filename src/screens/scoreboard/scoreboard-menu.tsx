import { useAtomValue, useSetAtom } from 'jotai';
import Flag from 'lucide-react-native/icons/flag';
import Gavel from 'lucide-react-native/icons/gavel';
import Sigma from 'lucide-react-native/icons/sigma';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPen from 'lucide-react-native/icons/user-pen';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type MenuItem, MenuSheet } from '@/components/menu-sheet';
import { useToast } from '@/components/toast';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import type { Game } from '@/domain/game';
import { useFormatters } from '@/i18n/formatters';
import { updateGameAtom } from '@/state/game-actions';
import { settingsAtom, updateSettingsAtom } from '@/state/settings';

import { GameDetailsSheet } from '../shared/game-details-sheet';
import { ReplacePlayerSheet } from './replace-player-sheet';

export function ScoreboardMenu({
  game,
  onClose,
}: {
  game: Game;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatGameName } = useFormatters();
  const { handleResult } = useToast();
  const { pushRoute } = useScreenNavigation();
  const showsDeltas = useAtomValue(settingsAtom).scoreboardMode === 'deltas';
  const updateSettings = useSetAtom(updateSettingsAtom);
  const updateGame = useSetAtom(updateGameAtom);
  const [openSheet, setOpenSheet] = useState<'menu' | 'details' | 'replacePlayer'>('menu');

  const items: MenuItem[] = [
    {
      title: t('scoreboard.summary'),
      icon: Trophy,
      onPress: () => pushRoute(`/game/${game.id}/summary`),
    },
    {
      title: t(showsDeltas ? 'scoreboard.showRunningTotals' : 'scoreboard.showDeltas'),
      icon: Sigma,
      onPress: () =>
        handleResult(updateSettings({ scoreboardMode: showsDeltas ? 'runningTotals' : 'deltas' })),
    },
    {
      title: t('scoreboard.addPenalty'),
      subtitle: t('scoreboard.penaltyHint'),
      icon: Gavel,
      onPress: () => pushRoute(`/game/${game.id}/round?mode=penalty`),
    },
    {
      title: t('seating.details.title'),
      icon: Flag,
      opensSheet: true,
      onPress: () => setOpenSheet('details'),
    },
    {
      title: t('seating.replace'),
      subtitle: t('seating.replaceHint'),
      icon: UserPen,
      opensSheet: true,
      onPress: () => setOpenSheet('replacePlayer'),
    },
  ];

  switch (openSheet) {
    case 'menu':
      return <MenuSheet title={formatGameName(game)} items={items} onClose={onClose} />;
    case 'details':
      return (
        <GameDetailsSheet
          details={game}
          onSave={(details) => handleResult(updateGame({ ...game, ...details }), onClose)}
          onClose={onClose}
        />
      );
    case 'replacePlayer':
      return <ReplacePlayerSheet game={game} onClose={onClose} />;
  }
}
