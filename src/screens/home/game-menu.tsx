import Play from 'lucide-react-native/icons/play';
import Table from 'lucide-react-native/icons/table';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/menu-sheet';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import { useFormatters } from '@/i18n/formatters';
import type { GameOverview } from '@/state/game-list';

import { DeleteGameSheet } from './delete-game-sheet';

export function GameMenu({
  game,
  onClose,
}: {
  game: GameOverview;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatGameName } = useFormatters();
  const { navigateToRoute } = useScreenNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  if (isConfirmingDeletion) {
    return <DeleteGameSheet game={game} onClose={onClose} />;
  }
  const isFinished = game.status === 'finished';
  return (
    <MenuSheet
      title={formatGameName(game)}
      onClose={onClose}
      items={[
        {
          title: t(isFinished ? 'home.open' : 'home.resume'),
          icon: isFinished ? Table : Play,
          onPress: () => navigateToRoute(`/game/${game.id}`),
        },
        {
          title: t('scoreboard.summary'),
          icon: Trophy,
          onPress: () => navigateToRoute(`/game/${game.id}/summary`),
        },
        {
          title: t('home.deleteGame'),
          icon: Trash,
          isDestructive: true,
          opensSheet: true,
          onPress: () => setIsConfirmingDeletion(true),
        },
      ]}
    />
  );
}
