import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ComponentType, ReactElement } from 'react';

import type { Game } from '@/domain/game';
import { getGameAtom } from '@/state/games';

import { NotFoundScreen } from './not-found-screen';

export interface GameProps {
  game: Game;
}

/** Renders `component` with the game of the route's `gameId`, if that game exists. */
export function GameRoute({
  component: Content,
}: {
  component: ComponentType<GameProps>;
}): ReactElement {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  const game = useAtomValue(getGameAtom(gameId));
  return game ? <Content key={game.id} game={game} /> : <NotFoundScreen reason="missingGame" />;
}
