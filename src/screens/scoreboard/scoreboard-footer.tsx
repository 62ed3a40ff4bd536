import { useSetAtom } from 'jotai';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonGroup } from '@/components/button';
import { Footer } from '@/components/footer';
import { useToast } from '@/components/toast';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import type { Game, GameId } from '@/domain/game';
import { getEndConditionProgress } from '@/domain/game-details';
import type { GetPlayer } from '@/domain/player-lookup';
import { getHasDraftAtom } from '@/state/drafts';
import { updateGameAtom } from '@/state/game-actions';

import { useFocusedAtomValue } from '../shared/use-focused-atom-value';
import { EndConditionStatus } from './end-condition-status';
import { FinishGameSheet } from './finish-game-sheet';
import { NextRoundStatus } from './next-round-status';

function FinishedGameButtons({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const { handleResult } = useToast();
  const { navigateToRoute } = useScreenNavigation();
  const updateGame = useSetAtom(updateGameAtom);
  return (
    <ButtonGroup>
      <Button
        label={t('scoreboard.resumeGame')}
        icon={Play}
        variant="secondary"
        flexGrow={1}
        onPress={() => handleResult(updateGame({ ...game, status: 'inProgress' }))}
      />
      <Button
        label={t('home.results')}
        icon={Trophy}
        flexGrow={4}
        onPress={() => navigateToRoute(`/game/${game.id}/summary`)}
      />
    </ButtonGroup>
  );
}

interface PlayButtonsProps {
  gameId: GameId;
  hasDraft: boolean;
  isEndReached: boolean;
  onFinish: () => void;
}

function PlayButtons({ gameId, hasDraft, isEndReached, onFinish }: PlayButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { navigateToRoute } = useScreenNavigation();
  return (
    <ButtonGroup>
      <Button
        label={t('scoreboard.finish')}
        icon={Flag}
        variant={isEndReached ? 'highlight' : 'secondary'}
        flexGrow={1}
        onPress={onFinish}
      />
      <Button
        label={t(hasDraft ? 'scoreboard.continueRound' : 'scoreboard.newRound')}
        icon={hasDraft ? Pencil : Plus}
        flexGrow={4}
        onPress={() => navigateToRoute(`/game/${gameId}/round`)}
      />
    </ButtonGroup>
  );
}

export function ScoreboardFooter({
  game,
  getPlayer,
}: {
  game: Game;
  getPlayer: GetPlayer;
}): ReactElement {
  const hasDraft = useFocusedAtomValue(getHasDraftAtom(game.id));
  const [isFinishing, setIsFinishing] = useState(false);
  const progress = game.status === 'inProgress' ? getEndConditionProgress(game) : null;
  const openFinishSheet = (): void => setIsFinishing(true);
  const playButtons = (
    <PlayButtons
      gameId={game.id}
      hasDraft={hasDraft}
      isEndReached={progress?.isReached ?? false}
      onFinish={openFinishSheet}
    />
  );
  return (
    <Footer>
      {progress && <EndConditionStatus progress={progress} />}
      <NextRoundStatus game={game} getPlayer={getPlayer} />
      {game.status === 'finished' ? <FinishedGameButtons game={game} /> : playButtons}
      {isFinishing && (
        <FinishGameSheet game={game} hasDraft={hasDraft} onClose={() => setIsFinishing(false)} />
      )}
    </Footer>
  );
}
