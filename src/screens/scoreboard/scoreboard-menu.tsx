import { useSetAtom } from 'jotai';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import Gavel from 'lucide-react-native/icons/gavel';
import ScrollText from 'lucide-react-native/icons/scroll-text';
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

import { GameDetailsSheet } from '../shared/game-details-sheet';
import { useSettings } from '../shared/use-settings';
import { GameDateSheet } from './game-date-sheet';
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
  const { navigateToRoute } = useScreenNavigation();
  const { settings, updateSettings } = useSettings();
  const showsDeltas = settings.scoreboardMode === 'deltas';
  const updateGame = useSetAtom(updateGameAtom);
  const [openSheet, setOpenSheet] = useState<'menu' | 'details' | 'date' | 'replacePlayer'>('menu');

  const items: MenuItem[] = [
    {
      title: t('scoreboard.summary'),
      icon: Trophy,
      onPress: () => navigateToRoute(`/game/${game.id}/summary`),
    },
    {
      title: t(showsDeltas ? 'scoreboard.showRunningTotals' : 'scoreboard.showDeltas'),
      icon: Sigma,
      onPress: () => updateSettings({ scoreboardMode: showsDeltas ? 'runningTotals' : 'deltas' }),
    },
    {
      title: t('scoreboard.addPenalty'),
      subtitle: t('scoreboard.penaltyHint'),
      icon: Gavel,
      onPress: () => navigateToRoute(`/game/${game.id}/round?mode=penalty`),
    },
    {
      title: t('reference.title'),
      icon: BookOpen,
      onPress: () => navigateToRoute(`/game/${game.id}/reference`),
    },
    {
      title: t('rules.gameRules'),
      icon: ScrollText,
      onPress: () => navigateToRoute(`/game/${game.id}/rules`),
    },
    {
      title: t('seating.details.title'),
      icon: Flag,
      opensSheet: true,
      onPress: () => setOpenSheet('details'),
    },
    {
      title: t('scoreboard.changeDate'),
      icon: Calendar,
      opensSheet: true,
      onPress: () => setOpenSheet('date'),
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
    case 'date':
      return <GameDateSheet game={game} onClose={onClose} />;
    case 'replacePlayer':
      return <ReplacePlayerSheet game={game} onClose={onClose} />;
  }
}
