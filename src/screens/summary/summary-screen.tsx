import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeltHeader, Screen, ScrollContent } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { calculateTotals, rankPlayers } from '@/domain/ranking';

import { type GameProps, GameRoute } from '../shared/game-route';
import { usePlayerLookup } from '../shared/use-player-lookup';
import { Podium, PODIUM_SIZE } from './podium';
import { RankingList } from './ranking-list';

function Summary({ game }: GameProps): ReactElement {
  const { t } = useTranslation();
  const getPlayer = usePlayerLookup(game.seats);
  const ranking = rankPlayers(calculateTotals(game));
  return (
    <Screen variant="felt">
      <FeltHeader isRounded={false}>
        <ScreenHeader title={t('home.results')} isOnFelt />
      </FeltHeader>
      <ScrollContent feltContent={<Podium ranking={ranking} getPlayer={getPlayer} isAnimated />}>
        <RankingList ranking={ranking.slice(PODIUM_SIZE)} getPlayer={getPlayer} />
      </ScrollContent>
    </Screen>
  );
}

export function SummaryScreen(): ReactElement {
  return <GameRoute component={Summary} />;
}
