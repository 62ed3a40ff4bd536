import Download from 'lucide-react-native/icons/download';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonGroup } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { FeltHeader } from '@/components/felt-header';
import { Footer } from '@/components/footer';
import { FITTED_TEXT_PROPS, Text } from '@/components/primitives';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollContent } from '@/components/scroll-content';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import { calculateTotals, rankPlayers } from '@/domain/ranking';
import { describeRoundCount } from '@/i18n/descriptions';
import { useFormatters } from '@/i18n/formatters';

import { GameChartCard } from '../shared/game-chart-card';
import { type GameProps, GameRoute } from '../shared/game-route';
import { useGameSharing } from '../shared/use-game-sharing';
import { usePlayerLookup } from '../shared/use-player-lookup';
import { ContractsCard } from './contracts-card';
import { GameHighlights } from './game-highlights';
import { Podium, PODIUM_SIZE } from './podium';
import { RankingList } from './ranking-list';
import { RematchRow } from './rematch-row';
import { ScoreSheetRow } from './score-sheet-row';

function Summary({ game }: GameProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { navigateToRoute } = useScreenNavigation();
  const sharing = useGameSharing(game);
  const getPlayer = usePlayerLookup(game.seats);
  const ranking = rankPlayers(calculateTotals(game));
  const hasRounds = game.rounds.length > 0;
  const openImage = (): void => navigateToRoute(`/game/${game.id}/image`);
  const compactButtonProps = { variant: 'secondary', isCompact: true, flexGrow: 1 } as const;
  return (
    <Screen variant="felt">
      <FeltHeader isRounded={!hasRounds}>
        <ScreenHeader title={t(`summary.titles.${game.status}`)} isOnFelt>
          <Text
            variant="caption"
            color="onHeaderMuted"
            paddingRight="s"
            {...FITTED_TEXT_PROPS}
            maxFontSizeMultiplier={1.1}
          >
            {formatDate(game.createdAt, 'shortDate')} · {describeRoundCount(t, game)}
          </Text>
        </ScreenHeader>
      </FeltHeader>
      {hasRounds ? (
        <ScrollContent
          feltContent={
            <>
              {game.title !== null && (
                <Text
                  variant="score"
                  color="onHeader"
                  textAlign="center"
                  paddingHorizontal="l"
                  paddingBottom="xs"
                >
                  {game.title}
                </Text>
              )}
              <Podium ranking={ranking} getPlayer={getPlayer} />
            </>
          }
        >
          <RankingList ranking={ranking.slice(PODIUM_SIZE)} getPlayer={getPlayer} />
          <GameChartCard game={game} getPlayer={getPlayer} />
          <RematchRow game={game} dealerName={getPlayer(game.dealerPlayerId).name} />
          <ContractsCard game={game} getPlayer={getPlayer} />
          <GameHighlights game={game} getPlayer={getPlayer} />
          <ScoreSheetRow game={game} getPlayer={getPlayer} sharing={sharing} />
        </ScrollContent>
      ) : (
        <ScrollContent>
          <EmptyState title={t('summary.emptyTitle')} message={t('summary.emptyMessage')} />
        </ScrollContent>
      )}
      <Footer>
        {hasRounds && <Button label={t('summary.shareImage')} icon={Share} onPress={openImage} />}
        <ButtonGroup>
          {hasRounds && (
            <Button
              {...compactButtonProps}
              label={t('summary.image')}
              accessibilityLabel={t('summary.saveImage')}
              icon={Download}
              onPress={openImage}
            />
          )}
          <Button
            {...compactButtonProps}
            label={t('summary.qr')}
            accessibilityLabel={t('summary.shareQr')}
            icon={QrCode}
            onPress={() => navigateToRoute(`/game/${game.id}/code`)}
          />
          {hasRounds && (
            <Button {...sharing.csvButtonProps} {...compactButtonProps} label={t('summary.csv')} />
          )}
        </ButtonGroup>
      </Footer>
    </Screen>
  );
}

export function SummaryScreen(): ReactElement {
  return <GameRoute component={Summary} />;
}
